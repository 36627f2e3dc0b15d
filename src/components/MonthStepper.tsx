import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';

import {MONTH_NAMES} from '@/catalog/climate';

import {IconButton} from './IconButton';
import {Text} from './Text';

interface MonthStepperProps {
  monthIndex: number;
  currentMonthIndex: number;
  onSelect: (monthIndex: number) => void;
}

export function MonthStepper({
  monthIndex,
  currentMonthIndex,
  onSelect,
}: MonthStepperProps): ReactElement {
  function stepMonth(step: 1 | -1): void {
    const nextIndex =
      (monthIndex + step + MONTH_NAMES.length) % MONTH_NAMES.length;
    onSelect(nextIndex);
    AccessibilityInfo.announceForAccessibility(MONTH_NAMES[nextIndex]!);
  }

  return (
    <View className="flex-row items-center rounded-card bg-surface">
      <IconButton
        glyph={ChevronLeft}
        label="Previous month"
        color="accent"
        size={22}
        onPress={() => stepMonth(-1)}
      />
      <View className="flex-1 flex-row flex-wrap items-baseline justify-center gap-x-2 py-1">
        <Text weight="semibold">{MONTH_NAMES[monthIndex]}</Text>
        {monthIndex === currentMonthIndex && (
          <Text size="caption" weight="medium" color="accent">
            This month
          </Text>
        )}
      </View>
      <IconButton
        glyph={ChevronRight}
        label="Next month"
        color="accent"
        size={22}
        onPress={() => stepMonth(1)}
      />
    </View>
  );
}
