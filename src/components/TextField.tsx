import {clsx} from 'clsx';
import type {ReactElement, ReactNode, Ref} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import {useThemeColors} from '@/hooks/useThemeColors';

import {Icon, type IconGlyph} from './Icon';

interface TextFieldProps extends TextInputProps {
  /** What a screen reader announces. */
  label: string;
  glyph?: IconGlyph;
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  glyph,
  action,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 rounded-card bg-surface pl-3',
        !action && 'pr-3',
        className,
      )}>
      {glyph && <Icon glyph={glyph} color="textSecondary" size={18} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        // A line height would push single-line text off centre on iOS.
        className="min-h-touch min-w-0 flex-1 px-0 py-2.5 font-regular text-[1rem] text-text"
        {...inputProps}
      />
      {action}
    </View>
  );
}
