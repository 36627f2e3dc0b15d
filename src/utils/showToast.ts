import {
  AccessibilityInfo,
  Appearance,
  Dimensions,
  Keyboard,
} from 'react-native';
import Toast from 'react-native-root-toast';

import {getThemeColors} from '@/constants/colors';
import {GUTTER} from '@/constants/layout';
import {FONT_FAMILIES, TEXT_SIZES} from '@/constants/typography';

const DURATION_MS = 2500;
const BOTTOM_OFFSET = 56;
const MAX_WIDTH = 390;

let visibleToast: unknown;

/** Shows and announces `message`, replacing any visible toast. */
export function showToast(message: string): void {
  if (visibleToast) {
    Toast.hide(visibleToast);
  }
  const colors = getThemeColors(Appearance.getColorScheme());
  visibleToast = Toast.show(message, {
    duration: DURATION_MS,
    // The library keeps a toast above the keyboard on iOS only.
    position: Keyboard.isVisible() ? Toast.positions.TOP : -BOTTOM_OFFSET,
    backgroundColor: colors.overlay,
    opacity: 1,
    shadow: false,
    containerStyle: {
      width: Math.min(Dimensions.get('window').width - 2 * GUTTER, MAX_WIDTH),
      marginHorizontal: 0,
      padding: 12,
      borderRadius: 8,
    },
    textStyle: {...TEXT_SIZES.secondary, fontFamily: FONT_FAMILIES.regular},
  });
  AccessibilityInfo.announceForAccessibility(message);
}
