import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';

import {DARK_COLORS} from '@/constants/colors';
import {FONT_FAMILIES} from '@/constants/typography';
import {useThemeColors} from '@/hooks/useThemeColors';

// A weight on top of a single-weight family makes Android fall back to the system font.
const FONTS: Theme['fonts'] = {
  regular: {fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal'},
  medium: {fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal'},
  bold: {fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal'},
  heavy: {fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal'},
};

export function useNavigationTheme(): Theme {
  const colors = useThemeColors();
  return useMemo(
    () => ({
      dark: colors === DARK_COLORS,
      fonts: FONTS,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.divider,
      },
    }),
    [colors],
  );
}
