import type {ComponentType, ReactElement} from 'react';
import type {SvgProps} from 'react-native-svg';

import type {ColorName} from '@/constants/colors';
import {useThemeColors} from '@/hooks/useThemeColors';

/** The default export of a `lucide-react-native/icons/<name>` module. */
export type IconGlyph = ComponentType<SvgProps & {size?: number}>;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
}

const FIXED_SIZE_STYLE = {flexShrink: 0};

export function Icon({
  glyph: Glyph,
  color = 'text',
  fill,
  size = 20,
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Glyph
      size={size}
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      style={FIXED_SIZE_STYLE}
      aria-hidden
    />
  );
}
