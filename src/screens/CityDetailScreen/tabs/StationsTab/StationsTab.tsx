import TrainFront from 'lucide-react-native/icons/train-front';
import type {ReactElement} from 'react';

import {Button} from '@/components/Button';
import {LoadingMessage} from '@/components/LoadingMessage';
import {StatusMessage} from '@/components/StatusMessage';
import {useSetting} from '@/hooks/useSetting';
import {useStations} from '@/hooks/useStations';
import type {City} from '@/models/city';
import {STATION_RADIUS_KM} from '@/models/station';
import {formatDistance} from '@/utils/distance';

import {StationFailure} from './StationFailure';
import {StationList} from './StationList';
import {StationListStatus} from './StationListStatus';

interface StationsTabProps {
  city: City;
}

export function StationsTab({city}: StationsTabProps): ReactElement {
  const {cache, error, isFetching, refetchStations} = useStations(city);
  const [unit] = useSetting('unit');

  if (cache && cache.stations.length > 0) {
    return (
      <StationList stations={cache.stations}>
        <StationListStatus
          fetchedAt={cache.fetchedAt}
          isRefreshing={isFetching}
          hasRefreshFailed={error !== null}
          onRetry={refetchStations}
        />
      </StationList>
    );
  }
  if (error) {
    return <StationFailure errorKind={error.kind} onRetry={refetchStations} />;
  }
  if (isFetching) {
    return <LoadingMessage message="Loading stations…" />;
  }
  return (
    <StatusMessage
      glyph={TrainFront}
      title="No stations found"
      help={`OpenStreetMap lists none within ${formatDistance(STATION_RADIUS_KM, unit)} of the centre of ${city.name}.`}>
      <Button label="Check again" variant="tinted" onPress={refetchStations} />
    </StatusMessage>
  );
}
