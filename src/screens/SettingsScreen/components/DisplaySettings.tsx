import type {ReactElement} from 'react';
import {View} from 'react-native';

import {MAP_STYLE_LABELS, type TemperatureUnit} from '@/models/settings';
import type {DistanceUnit} from '@/utils/distance';

import {SettingControl} from './SettingControl';

const DISTANCE_UNIT_LABELS: Record<DistanceUnit, string> = {km: 'km', mi: 'mi'};
const TEMPERATURE_UNIT_LABELS: Record<TemperatureUnit, string> = {
  celsius: '°C',
  fahrenheit: '°F',
};

export function DisplaySettings(): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3 px-gutter">
      <SettingControl
        name="mapStyle"
        label="Map style"
        options={MAP_STYLE_LABELS}
        className="w-full"
      />
      <SettingControl
        name="unit"
        label="Distance unit"
        options={DISTANCE_UNIT_LABELS}
        className="min-w-[45%] grow"
      />
      <SettingControl
        name="temperatureUnit"
        label="Temperature"
        options={TEMPERATURE_UNIT_LABELS}
        className="min-w-[45%] grow"
      />
    </View>
  );
}
