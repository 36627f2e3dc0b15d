import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';

import {useThemeColors} from '@/hooks/useThemeColors';

import {Icon, type IconGlyph} from './Icon';
import {Text} from './Text';

const VARIANTS = {
  primary: {background: 'bg-accentFill', color: 'white'},
  tinted: {background: 'bg-accentTint', color: 'accent'},
  neutral: {background: 'bg-surface', color: 'text'},
  destructive: {background: 'bg-dangerFill', color: 'white'},
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  glyph?: IconGlyph;
  /** Matches the height of a field. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  glyph,
  isCompact,
  isBusy,
  disabled,
  className,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const {background, color} = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-card px-4 py-2 active:opacity-70',
        isCompact ? 'min-h-touch' : 'min-h-button',
        background,
        disabled && 'opacity-40',
        className,
      )}>
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {glyph && !isBusy && <Icon glyph={glyph} color={color} />}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
