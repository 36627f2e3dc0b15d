import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Icon, type IconGlyph} from '@/components/Icon';
import {Text} from '@/components/Text';

interface SettingsRowProps {
  glyph: IconGlyph;
  label: string;
  value?: string;
  disabled?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  glyph,
  label,
  value,
  disabled,
  onPress,
}: SettingsRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 border-b border-divider px-gutter py-2 active:opacity-50">
      <Icon glyph={glyph} color="textSecondary" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text color={disabled ? 'textSecondary' : 'text'} className="shrink">
          {label}
        </Text>
        {value !== undefined && (
          <Text size="label" color="textSecondary">
            {value}
          </Text>
        )}
      </View>
      {!disabled && <Icon glyph={ChevronRight} color="iconMuted" size={18} />}
    </Pressable>
  );
}
