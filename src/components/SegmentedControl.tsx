import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {FLOATING_SHADOW} from '@/constants/colors';

import {Text} from './Text';

const VARIANTS = {
  inset: {track: 'bg-surface', thumb: 'bg-raised', selectedColor: 'text'},
  floating: {
    track: 'bg-background',
    thumb: 'bg-accentTint',
    selectedColor: 'accent',
  },
} as const;

interface SegmentedControlProps<Value extends string> {
  /** What a screen reader announces for the group. */
  label: string;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** `floating` is for use above a map. */
  variant?: keyof typeof VARIANTS;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  variant = 'inset',
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const {track, thumb, selectedColor} = VARIANTS[variant];
  const values = Object.keys(options) as Value[];
  // A minimum rather than a fixed share, so that segments wrap in large text.
  const equalShareStyle = {
    minWidth: `${Math.floor(100 / values.length)}%`,
  } as const;
  return (
    <View className={className}>
      <View
        role="radiogroup"
        aria-label={label}
        className={clsx('flex-row flex-wrap rounded-card', track)}
        style={variant === 'floating' && FLOATING_SHADOW}>
        {values.map(value => {
          const isSelected = value === selectedValue;
          return (
            <Pressable
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={variant === 'inset' && equalShareStyle}
              className="min-h-touch min-w-touch grow p-1 active:opacity-60">
              <View
                className={clsx(
                  'grow items-center justify-center rounded-code px-1.5 py-1',
                  isSelected && thumb,
                )}
                style={isSelected && variant === 'inset' && FLOATING_SHADOW}>
                <Text
                  size="label"
                  weight="semibold"
                  color={isSelected ? selectedColor : 'textSecondary'}>
                  {options[value]}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
