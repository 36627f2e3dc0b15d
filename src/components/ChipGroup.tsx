import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {useScrollToSelection} from '@/hooks/useScrollToSelection';

import {Chip} from './Chip';

interface ChipGroupProps<Value extends string> {
  /** What a screen reader announces for the group. */
  label: string;
  /** Each value is also its chip's label. */
  values: readonly Value[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function ChipGroup<Value extends string>({
  label,
  values,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  const {scrollViewProps, recordItemLayout} =
    useScrollToSelection(selectedValue);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-gutter"
      {...scrollViewProps}>
      {values.map(value => (
        <Chip
          key={value}
          label={value}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          onLayout={event => recordItemLayout(value, event)}
        />
      ))}
    </ScrollView>
  );
}
