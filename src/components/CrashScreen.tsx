import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {StatusBar, useColorScheme} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Button} from './Button';
import {StatusMessage} from './StatusMessage';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <SafeAreaView className="flex-1 bg-background">
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <StatusMessage
        glyph={TriangleAlert}
        title="Something went wrong"
        help="Your favourites and conversations are still on your phone.">
        <Button label="Restart" onPress={() => resetErrorBoundary()} />
      </StatusMessage>
    </SafeAreaView>
  );
}
