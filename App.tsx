import './global.css';

import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {Provider as AtomProvider} from 'jotai';
import {type ReactElement, useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {RootSiblingParent} from 'react-native-root-siblings';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {isOnlineAtom} from '@/atoms/connectivity';
import {createAtomStore} from '@/atoms/services';
import {CrashScreen} from '@/components/CrashScreen';
import {RootNavigator} from '@/navigation/RootNavigator';
import type {Services} from '@/services/Services';

interface AppProps {
  services: Services;
  /** Called once the first screen, or the crash screen, has rendered. */
  onReady?: () => void;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Nothing is requested unasked, and an offline request fails instead of pausing.
      queries: {
        retry: false,
        networkMode: 'always',
        refetchOnWindowFocus: false,
        gcTime: Infinity,
      },
    },
  });
}

export function App({services, onReady}: AppProps): ReactElement {
  const [atomStore] = useState(() => createAtomStore(services));
  const [queryClient] = useState(createQueryClient);
  const [hasRestarted, setHasRestarted] = useState(false);

  useEffect(
    () =>
      services.connectivity.subscribe(isOnline =>
        atomStore.set(isOnlineAtom, isOnline),
      ),
    [services, atomStore],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AtomProvider store={atomStore}>
            <QueryClientProvider client={queryClient}>
              <RootSiblingParent>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={onReady}
                  onReset={() => setHasRestarted(true)}>
                  <RootNavigator
                    ignoresLaunchLink={hasRestarted}
                    onReady={onReady}
                  />
                </ErrorBoundary>
              </RootSiblingParent>
            </QueryClientProvider>
          </AtomProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
