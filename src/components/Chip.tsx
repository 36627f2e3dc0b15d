import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable, View, type ViewProps} from 'react-native';

import {Text} from './Text';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  onPress: () => void;
  /** When given, the chip is one choice of a `ChipGroup`. */
  isSelected?: boolean;
}

export function Chip({label, isSelected, ...props}: ChipProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      className="min-h-touch max-w-full justify-center py-1 active:opacity-60"
      {...props}>
      <View
        className={clsx(
          'rounded-full border px-3.5 py-[7px]',
          isSelected
            ? 'border-accentFill bg-accentFill'
            : 'border-divider bg-background',
        )}>
        <Text
          size="label"
          weight="semibold"
          color={isSelected ? 'white' : 'text'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
