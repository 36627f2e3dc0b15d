import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {IconGlyph} from '@/components/Icon';
import {IconBadge} from '@/components/IconBadge';
import {Text} from '@/components/Text';

interface SummaryRowProps {
  glyph: IconGlyph;
  title: string;
  detail: string;
}

export function SummaryRow({
  glyph,
  title,
  detail,
}: SummaryRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-start gap-3">
      <IconBadge glyph={glyph} />
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text size="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}
