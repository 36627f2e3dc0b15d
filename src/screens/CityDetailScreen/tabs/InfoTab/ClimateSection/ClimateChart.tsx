import {type ReactElement, useRef} from 'react';
import {type GestureResponderEvent, View} from 'react-native';

import {
  MONTH_NAMES,
  type MonthClimate,
  formatRainfall,
  formatTemperature,
  getMonthClimate,
} from '@/catalog/climate';
import type {ClimateNormals} from '@/models/city';
import type {TemperatureUnit} from '@/models/settings';

import {MonthColumn} from './MonthColumn';
import {calculateMonthBars} from './chartScale';

interface ClimateChartProps {
  normals: ClimateNormals;
  unit: TemperatureUnit;
  monthIndex: number;
  currentMonthIndex: number;
  onSelect: (monthIndex: number) => void;
}

function describeMonth(month: MonthClimate, unit: TemperatureUnit): string {
  const high = formatTemperature(month.highC, unit);
  const low = formatTemperature(month.lowC, unit);
  return `${month.monthName}: high ${high}, low ${low}, rainfall ${formatRainfall(month.precipitationMm)}.`;
}

/** A column is too narrow to be a touch target, so the whole chart is one and picks the month under the finger. */
export function ClimateChart({
  normals,
  unit,
  monthIndex,
  currentMonthIndex,
  onSelect,
}: ClimateChartProps): ReactElement {
  const chartWidth = useRef(1);
  const months = MONTH_NAMES.map((_, index) => getMonthClimate(normals, index));

  function selectNearestMonth({nativeEvent}: GestureResponderEvent): void {
    const index = Math.floor(
      (nativeEvent.locationX / chartWidth.current) * months.length,
    );
    onSelect(Math.min(Math.max(index, 0), months.length - 1));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Climate by month. ${months.map(month => describeMonth(month, unit)).join(' ')}`}
      onLayout={event => {
        chartWidth.current = event.nativeEvent.layout.width;
      }}
      // Selecting on release leaves a scroll that starts on the chart without effect.
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectNearestMonth}
      className="-mx-2">
      {/* `locationX` is relative to the touched view, which must therefore be the chart. */}
      <View aria-hidden className="pointer-events-none flex-row">
        {months.map((month, index) => (
          <MonthColumn
            key={month.monthName}
            month={month}
            bars={calculateMonthBars(normals, month)}
            unit={unit}
            isSelected={index === monthIndex}
            isCurrent={index === currentMonthIndex}
          />
        ))}
      </View>
    </View>
  );
}
