import type {ReactElement} from 'react';
import {View} from 'react-native';

import {TypingDot} from './TypingDot';

const DOT_DELAYS_MS = [0, 150, 300];

export function TypingIndicator(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="The guide is typing"
      className="mt-3 h-touch flex-row items-center gap-1.5 self-start rounded-sheet rounded-bl-sm bg-surface px-4">
      {DOT_DELAYS_MS.map(delayMs => (
        <TypingDot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}
