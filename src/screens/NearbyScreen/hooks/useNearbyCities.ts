import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {AppState} from 'react-native';

import {type NearbyCity, findNearestCities} from '@/catalog/findNearestCities';
import {useServices} from '@/hooks/useServices';

type NearbyResult =
  {status: 'found'; cities: NearbyCity[]} | {status: 'denied' | 'unavailable'};

interface NearbyCitiesState {
  /** Null until the first request ends. It stays while a later one runs. */
  result: NearbyResult | null;
  isLocating: boolean;
  refreshCities: () => void;
}

/** While `isEnabled`, locates the phone whenever the screen comes into view. The position itself is not kept. */
export function useNearbyCities(isEnabled: boolean): NearbyCitiesState {
  const {location} = useServices();
  const [result, setResult] = useState<NearbyResult | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  const requestPhase = useRef<'initial' | 'running' | 'finished'>('initial');

  const locateCities = useCallback(
    async (canPrompt: boolean) => {
      // Closing the permission dialog brings the app to the foreground during the request.
      if (requestPhase.current === 'running') {
        return;
      }
      requestPhase.current = 'running';
      setIsLocating(true);
      const locationResult = await location.findPosition({canPrompt});
      setResult(
        locationResult.status === 'found'
          ? {
              status: 'found',
              cities: findNearestCities(locationResult.position),
            }
          : locationResult,
      );
      setIsLocating(false);
      requestPhase.current = 'finished';
    },
    [location],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return;
      }
      locateCities(requestPhase.current === 'initial');
      // The user may have changed the permission in the system settings.
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          locateCities(false);
        }
      });
      return () => subscription.remove();
    }, [isEnabled, locateCities]),
  );

  return {result, isLocating, refreshCities: () => locateCities(true)};
}
