import type {ReactElement} from 'react';
import {View} from 'react-native';

import {FlagBadge} from '@/components/FlagBadge';
import {FLOATING_SHADOW} from '@/constants/colors';
import {PIN_DIAMETER} from '@/constants/map';
import type {City} from '@/models/city';

export function FlagPin({city}: {city: City}): ReactElement {
  return (
    <View className="rounded-full" style={FLOATING_SHADOW}>
      <FlagBadge
        flagEmoji={city.flagEmoji}
        size={PIN_DIAMETER}
        className="bg-white"
      />
    </View>
  );
}
