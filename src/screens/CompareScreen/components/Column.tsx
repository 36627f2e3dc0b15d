import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

/**
 * Half of a wrapping row. Large text widens it, which stacks the two halves.
 * Two widths of exactly 50% can wrap through rounding.
 */
export function Column(props: ViewProps): ReactElement {
  return <View className="min-w-[49.5%] max-w-full pr-1" {...props} />;
}
