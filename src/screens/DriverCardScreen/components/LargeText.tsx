import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {Text, type TextProps} from '@/components/Text';
import {GUTTER} from '@/constants/layout';

/** A character's width as a share of the font size, in bold, rounded up. */
const CHARACTER_WIDTH_RATIO = 0.6;
const LINE_HEIGHT_RATIO = 1.2;
/** The width at which text reaches `maxFontSize`. Narrower phones scale it down. */
const REFERENCE_WIDTH = 390;

interface LargeTextProps extends Pick<TextProps, 'weight' | 'color'> {
  text: string;
  maxFontSize: number;
}

/** Text to be read at arm's length. The screen's width sets its size, so that no word is split across lines. */
export function LargeText({
  text,
  maxFontSize,
  ...textProps
}: LargeTextProps): ReactElement {
  const width = Math.min(useWindowDimensions().width, REFERENCE_WIDTH);
  const maxWordLength = Math.max(
    ...text.split(/[ -]/).map(word => word.length),
  );
  const fontSize = Math.min(
    (maxFontSize * width) / REFERENCE_WIDTH,
    (width - 2 * GUTTER) / (maxWordLength * CHARACTER_WIDTH_RATIO),
  );
  return (
    <Text
      allowFontScaling={false}
      // Without it, a line that starts in Arabic or Hebrew aligns to the right.
      className="text-left"
      style={{fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO}}
      {...textProps}>
      {text}
    </Text>
  );
}
