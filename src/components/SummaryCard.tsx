import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, type IconGlyph} from './Icon';
import {Text} from './Text';

interface SummaryCardProps {
  glyph: IconGlyph;
  title: string;
  text: string;
}

/** States the main point of a long page, at its top. */
export function SummaryCard({
  glyph,
  title,
  text,
}: SummaryCardProps): ReactElement {
  return (
    <View className="mx-gutter mb-1 gap-1 rounded-card bg-accentTint p-4">
      <View className="flex-row items-center gap-2">
        <Icon glyph={glyph} color="accent" />
        <Text role="heading" weight="bold" className="shrink">
          {title}
        </Text>
      </View>
      <Text size="label">{text}</Text>
    </View>
  );
}
