import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {useThemeColors} from '@/hooks/useThemeColors';

interface RefreshButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function RefreshButton({
  isBusy,
  onPress,
}: RefreshButtonProps): ReactElement {
  const colors = useThemeColors();
  return isBusy ? (
    <View className="h-touch w-touch items-center justify-center">
      <ActivityIndicator color={colors.text} aria-label="Updating location" />
    </View>
  ) : (
    <IconButton
      glyph={RotateCw}
      label="Update location"
      size={22}
      onPress={onPress}
    />
  );
}
