import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, type IconGlyph} from './Icon';

interface IconBadgeProps {
  glyph: IconGlyph;
}

export function IconBadge({glyph}: IconBadgeProps): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-card bg-surface">
      <Icon glyph={glyph} color="textSecondary" />
    </View>
  );
}
