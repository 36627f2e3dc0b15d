import {type ReactElement, type ReactNode, useMemo, useState} from 'react';
import {View} from 'react-native';

import {BottomInset} from '@/components/BottomInset';
import {Note} from '@/components/Note';
import {RowList} from '@/components/RowList';
import {SegmentedControl} from '@/components/SegmentedControl';
import {useSetting} from '@/hooks/useSetting';
import {
  STATION_RADIUS_KM,
  STATION_TYPE_LABELS,
  type Station,
} from '@/models/station';
import {formatDistance} from '@/utils/distance';
import {formatCount} from '@/utils/format';

import {StationRow} from './StationRow';

const FILTER_LABELS = {all: 'All', ...STATION_TYPE_LABELS};

type StationFilter = keyof typeof FILTER_LABELS;

interface StationListProps {
  stations: Station[];
  /** Sits between the filter and the first row. */
  children: ReactNode;
}

function formatStationCount(count: number, filter: StationFilter): string {
  const noun = filter === 'all' ? 'station' : `${filter} station`;
  return count === 0 ? `No ${noun}s` : formatCount(count, noun, `${noun}s`);
}

export function StationList({
  stations,
  children,
}: StationListProps): ReactElement {
  const [filter, setFilter] = useState<StationFilter>('all');
  const [unit] = useSetting('unit');
  const filteredStations = useMemo(
    () => stations.filter(({type}) => filter === 'all' || type === filter),
    [stations, filter],
  );

  return (
    <RowList
      data={filteredStations}
      keyExtractor={station => station.id}
      renderItem={({item}) => <StationRow station={item} unit={unit} />}
      ListHeaderComponent={
        <View className="border-b border-divider px-gutter pt-4">
          <SegmentedControl
            label="Station type"
            options={FILTER_LABELS}
            selectedValue={filter}
            onSelect={setFilter}
          />
          {children}
        </View>
      }
      ListFooterComponent={
        <>
          <Note
            text={`${formatStationCount(filteredStations.length, filter)} within ${formatDistance(STATION_RADIUS_KM, unit)} of the city centre.`}
            className="px-gutter py-4"
          />
          <BottomInset />
        </>
      }
    />
  );
}
