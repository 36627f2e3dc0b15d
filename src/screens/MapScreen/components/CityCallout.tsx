import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {LocalTime} from '@/components/LocalTime';
import {Text} from '@/components/Text';
import {FLOATING_SHADOW} from '@/constants/colors';
import type {City} from '@/models/city';

/** The card above a selected pin, on both maps. */
export function CityCallout({city}: {city: City}): ReactElement {
  return (
    <View
      className="flex-row items-center justify-between gap-2 rounded-card border border-divider bg-background py-2 pl-3.5 pr-2"
      style={FLOATING_SHADOW}>
      <View className="shrink">
        <Text weight="semibold">{city.name}</Text>
        <Text size="caption" color="textSecondary">
          {`${city.country} · `}
          <LocalTime
            timeZone={city.timeZone}
            size="caption"
            color="textSecondary"
          />
        </Text>
      </View>
      <Icon glyph={ChevronRight} color="textSecondary" />
    </View>
  );
}
