import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar, useColorScheme} from 'react-native';

interface FocusedStatusBarProps {
  isOverDarkHeader: boolean;
}

/** Screens stay mounted under others, so only the focused one may set the status bar. */
export function FocusedStatusBar({
  isOverDarkHeader,
}: FocusedStatusBarProps): ReactElement | null {
  const isFocused = useIsFocused();
  const isDark = useColorScheme() === 'dark' || isOverDarkHeader;
  return isFocused ? (
    <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
  ) : null;
}
