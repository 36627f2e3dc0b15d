import type {ReactElement} from 'react';
import {match} from 'ts-pattern';

import {LoadingMessage} from '@/components/LoadingMessage';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useSetting} from '@/hooks/useSetting';

import {LocationDenied} from './components/LocationDenied';
import {LocationRationale} from './components/LocationRationale';
import {LocationUnavailable} from './components/LocationUnavailable';
import {NearbyCityList} from './components/NearbyCityList';
import {RefreshButton} from './components/RefreshButton';
import {useNearbyCities} from './hooks/useNearbyCities';

export function NearbyScreen(): ReactElement {
  const [isRationaleSeen, setIsRationaleSeen] = useSetting(
    'locationRationaleSeen',
  );
  const {result, isLocating, refreshCities} = useNearbyCities(isRationaleSeen);

  return (
    <Screen>
      <ScreenHeader title="Nearby">
        {result?.status === 'found' && (
          <RefreshButton isBusy={isLocating} onPress={refreshCities} />
        )}
      </ScreenHeader>
      {isRationaleSeen ? (
        match(result)
          .with(null, () => <LoadingMessage message="Finding your location…" />)
          .with({status: 'found'}, ({cities}) => (
            <NearbyCityList cities={cities} />
          ))
          .with({status: 'denied'}, () => (
            <LocationDenied isRetrying={isLocating} onRetry={refreshCities} />
          ))
          .with({status: 'unavailable'}, () => (
            <LocationUnavailable
              isRetrying={isLocating}
              onRetry={refreshCities}
            />
          ))
          .exhaustive()
      ) : (
        <LocationRationale onContinue={() => setIsRationaleSeen(true)} />
      )}
    </Screen>
  );
}
