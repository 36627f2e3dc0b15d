import type {ReactElement} from 'react';

import {Text, type TextProps} from '@/components/Text';

export const CHART_LABEL_HEIGHT = 16;

// Wider than a column, so that "−11°" never wraps.
const LABEL_STYLE = {
  width: 32,
  fontSize: 11,
  lineHeight: CHART_LABEL_HEIGHT,
  textAlign: 'center',
} as const;

/** Twelve columns leave no room to scale. The selected month's figures below the chart do scale. */
export function ChartLabel(props: TextProps): ReactElement {
  return <Text allowFontScaling={false} style={LABEL_STYLE} {...props} />;
}
