import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import type {ColorName} from '@/constants/colors';

import {Icon, type IconGlyph} from './Icon';

interface IconButtonProps {
  glyph: IconGlyph;
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  label,
  onPress,
  size = 24,
  disabled,
  className,
  ...iconProps
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full active:opacity-50',
        disabled && 'opacity-40',
        className,
      )}>
      <Icon size={size} {...iconProps} />
    </Pressable>
  );
}
