import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {Text, type TextColor} from './Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** `link` when a press leaves the app. */
  role?: 'button' | 'link';
  color?: TextColor;
  disabled?: boolean;
  className?: string;
}

export function TextButton({
  label,
  role = 'button',
  color = 'accent',
  className,
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      role={role}
      className={clsx(
        'min-h-touch min-w-touch justify-center active:opacity-50',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}>
      <Text size="label" weight="semibold" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
