import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';

import {Text} from '@/components/Text';
import {
  MINUTES_PER_DAY,
  type MinuteRange,
  formatMinuteRange,
} from '@/utils/workingHours';

interface WorkingHoursStripProps {
  cityName: string;
  ranges: MinuteRange[];
  overlap: MinuteRange | null;
  currentMinuteOfDay: number;
}

function convertToPercentage(minutes: number): `${number}%` {
  return `${(minutes / MINUTES_PER_DAY) * 100}%`;
}

function getRangeStyle({start, end}: MinuteRange): ViewStyle {
  return {
    left: convertToPercentage(start),
    width: convertToPercentage(end - start),
  };
}

/** One city's working hours across 24 hours, as text and as a bar. */
export function WorkingHoursStrip({
  cityName,
  ranges,
  overlap,
  currentMinuteOfDay,
}: WorkingHoursStripProps): ReactElement {
  return (
    <View accessible className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="caption" color="textSecondary">
          {cityName}
        </Text>
        <Text size="caption" weight="medium" className="shrink">
          {ranges.map(formatMinuteRange).join(', ')}
        </Text>
      </View>
      <View>
        <View className="h-5 overflow-hidden rounded-sm bg-surface">
          {ranges.map(range => (
            <View
              key={range.start}
              className="absolute h-full bg-iconMuted"
              style={getRangeStyle(range)}
            />
          ))}
          {overlap && (
            <View
              className="absolute h-full bg-accent"
              style={getRangeStyle(overlap)}
            />
          )}
        </View>
        <View
          className="absolute -top-0.5 -ml-px h-6 w-0.5 rounded-full bg-text"
          style={{left: convertToPercentage(currentMinuteOfDay)}}
        />
      </View>
    </View>
  );
}
