import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_HEIGHT = 12;

/** Keeps the content above it clear of the home bar, on screens without the tab bar. */
export function BottomInset(): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={{height: Math.max(insets.bottom, MIN_HEIGHT)}} />;
}
