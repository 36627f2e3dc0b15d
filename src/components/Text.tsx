import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {TEXT_SIZES} from '@/constants/typography';

const LIMITED_FONT_SCALE = 1.3;

// Tailwind finds class names by scanning the source, so each is written in full.
const SIZE_CLASSES = {
  display: 'text-display',
  title: 'text-title',
  heading: 'text-heading',
  body: 'text-body',
  secondary: 'text-secondary',
  label: 'text-label',
  caption: 'text-caption',
};

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const COLOR_CLASSES = {
  text: 'text-text',
  textSecondary: 'text-textSecondary',
  accent: 'text-accent',
  danger: 'text-danger',
  white: 'text-white',
  headerTextSecondary: 'text-headerTextSecondary',
};

export type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZE_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
  /** Limits growth with the user's font size, for text in a header that never scrolls away. */
  hasLimitedScale?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  hasLimitedScale,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={clsx(
        SIZE_CLASSES[size],
        WEIGHT_CLASSES[weight],
        COLOR_CLASSES[color],
        className,
      )}
      // A size in dp also exempts the text from the preview's font scale, which works through rem.
      style={hasLimitedScale ? [TEXT_SIZES[size], style] : style}
      maxFontSizeMultiplier={hasLimitedScale ? LIMITED_FONT_SCALE : undefined}
      {...props}
    />
  );
}
