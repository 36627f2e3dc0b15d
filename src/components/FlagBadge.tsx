import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Text, View} from 'react-native';

import {FLOATING_SHADOW} from '@/constants/colors';

interface FlagBadgeProps {
  flagEmoji: string;
  /** The diameter. */
  size?: number;
  /** The background class. */
  className?: string;
  hasShadow?: boolean;
}

const FLAG_TO_DIAMETER_RATIO = 0.58;

export function FlagBadge({
  flagEmoji,
  size = 40,
  className = 'bg-surface',
  hasShadow,
}: FlagBadgeProps): ReactElement {
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center rounded-full', className)}
      style={[{width: size, height: size}, hasShadow && FLOATING_SHADOW]}>
      {/* Android draws emoji with the alpha of the text colour, and its default is translucent. */}
      <Text
        allowFontScaling={false}
        className="text-text"
        style={{fontSize: size * FLAG_TO_DIAMETER_RATIO}}>
        {flagEmoji}
      </Text>
    </View>
  );
}
