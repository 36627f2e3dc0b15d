import {clsx} from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FocusedStatusBar} from './FocusedStatusBar';

interface ScreenProps {
  children: ReactNode;
  /** Paints the status bar area navy, with light status icons in both themes. */
  hasDarkHeader?: boolean;
}

/** Keeps content below the status bar. The bottom inset belongs to the tab bar or to a `BottomInset`. */
export function Screen({
  children,
  hasDarkHeader = false,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={clsx('flex-1', hasDarkHeader ? 'bg-header' : 'bg-background')}
      style={{paddingTop: insets.top}}>
      <FocusedStatusBar isOverDarkHeader={hasDarkHeader} />
      {children}
    </View>
  );
}
