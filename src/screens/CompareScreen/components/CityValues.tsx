import type {ReactElement} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {Text} from '@/components/Text';
import type {City} from '@/models/city';

import type {CityPair} from '../CityPair';
import {Column} from './Column';

/** Fits half of a 320 dp screen, so that a long detail wraps instead of stacking the columns. */
const MAX_DETAIL_WIDTH = 134;

export interface CityValue {
  value: string;
  details?: string[];
}

interface CityValuesProps extends CityPair {
  getValue: (city: City) => CityValue;
}

/** One fact of both cities, side by side. */
export function CityValues({
  first,
  second,
  getValue,
}: CityValuesProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {[first, second].map(city => {
        const {value, details = []} = getValue(city);
        return (
          <Column key={city.id} accessible>
            <Text size="caption" color="textSecondary">
              {city.name}
            </Text>
            <Text weight="semibold">{value}</Text>
            {details.map(detail => (
              <Text
                key={detail}
                size="caption"
                style={{maxWidth: MAX_DETAIL_WIDTH * fontScale}}>
                {detail}
              </Text>
            ))}
          </Column>
        );
      })}
    </View>
  );
}
