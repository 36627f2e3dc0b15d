import type {ReactElement} from 'react';
import {View} from 'react-native';

import {TEMPERATURE_SYMBOLS} from '@/catalog/climate';
import {Text} from '@/components/Text';
import type {TemperatureUnit} from '@/models/settings';

interface ChartLegendProps {
  unit: TemperatureUnit;
}

export function ChartLegend({unit}: ChartLegendProps): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
      <View className="flex-row items-center gap-1.5">
        <View className="h-3 w-1.5 rounded-full bg-hot" />
        <Text size="caption" color="textSecondary">
          {`High and low, °${TEMPERATURE_SYMBOLS[unit]}`}
        </Text>
      </View>
      <View className="flex-row items-center gap-1.5">
        <View className="h-3 w-3 rounded-t-sm bg-accent opacity-40" />
        <Text size="caption" color="textSecondary">
          Rainfall, mm
        </Text>
      </View>
    </View>
  );
}
