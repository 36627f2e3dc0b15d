import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';

const HOUR_LABELS = ['00', '06', '12', '18', '24'];

export function HourAxis(): ReactElement {
  return (
    // The margin is half a label's width, which centres each label on its hour.
    <View aria-hidden className="-mx-5 flex-row justify-between">
      {HOUR_LABELS.map(label => (
        <Text
          key={label}
          size="caption"
          color="textSecondary"
          hasLimitedScale
          className="w-10 text-center">
          {label}
        </Text>
      ))}
    </View>
  );
}
