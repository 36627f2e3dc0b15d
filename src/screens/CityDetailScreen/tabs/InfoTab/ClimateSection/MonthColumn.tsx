import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {type MonthClimate, formatDegrees} from '@/catalog/climate';
import type {TemperatureUnit} from '@/models/settings';
import {formatNumber} from '@/utils/format';

import {CHART_LABEL_HEIGHT, ChartLabel} from './ChartLabel';
import {
  type MonthBars,
  RAINFALL_HEIGHT,
  TEMPERATURE_HEIGHT,
} from './chartScale';

const MIN_MILD_HIGH_C = 18;
const MIN_HOT_HIGH_C = 26;

interface MonthColumnProps {
  month: MonthClimate;
  bars: MonthBars;
  unit: TemperatureUnit;
  isSelected: boolean;
  isCurrent: boolean;
}

function getBarClass(highC: number): string {
  const roundedHighC = Math.round(highC);
  if (roundedHighC >= MIN_HOT_HIGH_C) {
    return 'bg-hot';
  }
  return roundedHighC >= MIN_MILD_HIGH_C ? 'bg-mild' : 'bg-cold';
}

export function MonthColumn({
  month,
  bars,
  unit,
  isSelected,
  isCurrent,
}: MonthColumnProps): ReactElement {
  return (
    <View
      className={clsx(
        'flex-1 items-center gap-1.5 rounded-code py-1',
        isSelected && 'bg-accentTint',
      )}>
      <View
        className="items-center"
        style={{
          height: TEMPERATURE_HEIGHT + 2 * CHART_LABEL_HEIGHT,
          paddingTop: bars.temperatureTop,
        }}>
        <ChartLabel weight="semibold">
          {formatDegrees(month.highC, unit)}
        </ChartLabel>
        <View
          className={clsx('w-2 rounded-full', getBarClass(month.highC))}
          style={{height: bars.temperatureHeight}}
        />
        <ChartLabel color="textSecondary">
          {formatDegrees(month.lowC, unit)}
        </ChartLabel>
      </View>
      <View
        className="items-center justify-end"
        style={{height: RAINFALL_HEIGHT + CHART_LABEL_HEIGHT}}>
        <ChartLabel color="accent">
          {formatNumber(month.precipitationMm)}
        </ChartLabel>
        <View
          className="min-h-px w-4 rounded-t-sm bg-accent opacity-40"
          style={{height: bars.rainfallHeight}}
        />
      </View>
      <View
        className={clsx(
          'h-5 w-5 items-center justify-center rounded-full',
          isCurrent && 'bg-accentFill',
        )}>
        <ChartLabel
          weight="semibold"
          color={isCurrent ? 'white' : 'textSecondary'}>
          {month.monthName.charAt(0)}
        </ChartLabel>
      </View>
    </View>
  );
}
