import type {ReactElement} from 'react';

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
    <>
      <SettingControl
        name="mapStyle"
        label="Map style"
        options={MAP_STYLE_LABELS}
      />
      <SettingControl
        name="unit"
        label="Distance unit"
        options={DISTANCE_UNIT_LABELS}
      />
      <SettingControl
        name="temperatureUnit"
        label="Temperature"
        options={TEMPERATURE_UNIT_LABELS}
      />
    </>
  );
}
