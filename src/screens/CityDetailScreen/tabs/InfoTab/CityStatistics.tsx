import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import type {City} from '@/models/city';

import {FactRow} from './FactRow';
import {listStatistics} from './listStatistics';

interface CityStatisticsProps {
  city: City;
}

/** Shows the figures as pairs of tiles, and an odd one as a row. */
export function CityStatistics({city}: CityStatisticsProps): ReactElement {
  const statistics = listStatistics(city);
  const tileCount = statistics.length - (statistics.length % 2);
  return (
    <>
      <View className="px-gutter pb-2 pt-4">
        <View className="flex-row flex-wrap gap-2">
          {statistics.slice(0, tileCount).map(({glyph, label, value}) => (
            <View
              key={label}
              accessible
              className="min-w-[48.5%] max-w-full grow rounded-card bg-surface pl-3 pr-1 py-2.5">
              <View className="flex-row items-center gap-2">
                <Icon glyph={glyph} color="accent" size={18} />
                <Text weight="bold">{value}</Text>
              </View>
              <Text size="caption" color="textSecondary">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {statistics.slice(tileCount).map(({label, value}) => (
        <FactRow key={label} label={label} value={value} />
      ))}
    </>
  );
}
