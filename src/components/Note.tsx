import {clsx} from 'clsx';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, type IconGlyph} from './Icon';
import {Text} from './Text';

interface NoteProps {
  text: string;
  glyph?: IconGlyph;
  color?: 'textSecondary' | 'danger';
  className?: string;
}

/** Small print beside an icon. */
export function Note({
  text,
  glyph = Info,
  color = 'textSecondary',
  className,
}: NoteProps): ReactElement {
  return (
    <View className={clsx('flex-row gap-2', className)}>
      <View className="pt-px">
        <Icon glyph={glyph} color={color} size={16} />
      </View>
      <Text size="caption" color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}
