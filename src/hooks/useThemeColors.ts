import {useColorScheme} from 'react-native';

import {type ThemeColors, getThemeColors} from '@/constants/colors';

/** For props that take a colour value. Views and text use the classes of the same names. */
export function useThemeColors(): ThemeColors {
  return getThemeColors(useColorScheme());
}
