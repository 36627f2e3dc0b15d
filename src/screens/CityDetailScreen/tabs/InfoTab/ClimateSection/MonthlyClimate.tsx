import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {
  formatNormalsBasis,
  formatRainfall,
  formatTemperature,
  getMonthClimate,
} from '@/catalog/climate';
import {MonthStepper} from '@/components/MonthStepper';
import {Note} from '@/components/Note';
import {Text} from '@/components/Text';
import {useCurrentMonthIndex} from '@/hooks/useCurrentMonthIndex';
import {useSetting} from '@/hooks/useSetting';
import type {ClimateNormals} from '@/models/city';

import {ChartLegend} from './ChartLegend';
import {ClimateChart} from './ClimateChart';

interface MonthlyClimateProps {
  normals: ClimateNormals;
  timeZone: string;
}

function describeNormals(normals: ClimateNormals): string {
  const origin =
    normals.kind === 'station' ? 'a weather station' : 'a weather model';
  const snowNote =
    Math.min(...normals.lowC) < 0 ? ' Rainfall includes snow.' : '';
  return `${formatNormalsBasis(normals)}, from ${origin}.${snowNote}`;
}

export function MonthlyClimate({
  normals,
  timeZone,
}: MonthlyClimateProps): ReactElement {
  const [unit] = useSetting('temperatureUnit');
  const currentMonthIndex = useCurrentMonthIndex(timeZone);
  const [monthIndex, setMonthIndex] = useState(currentMonthIndex);
  const selection = {monthIndex, currentMonthIndex, onSelect: setMonthIndex};
  const month = getMonthClimate(normals, monthIndex);
  const figures = {
    High: formatTemperature(month.highC, unit),
    Low: formatTemperature(month.lowC, unit),
    Rainfall: formatRainfall(month.precipitationMm),
  };
  return (
    <>
      <ClimateChart normals={normals} unit={unit} {...selection} />
      <ChartLegend unit={unit} />
      <View className="rounded-card bg-surface">
        <MonthStepper {...selection} />
        <View className="flex-row flex-wrap justify-center gap-y-2 pb-3">
          {Object.entries(figures).map(([label, value]) => (
            <View
              key={label}
              accessible
              className="min-w-[33%] items-center px-1">
              <Text size="heading" weight="bold">
                {value}
              </Text>
              <Text size="caption" color="textSecondary">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <Note text={describeNormals(normals)} />
    </>
  );
}
