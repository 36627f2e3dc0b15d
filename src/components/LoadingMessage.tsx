import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useThemeColors} from '@/hooks/useThemeColors';

import {Text} from './Text';

interface LoadingMessageProps {
  message: string;
}

/** Fills the space of a list that is loading. */
export function LoadingMessage({message}: LoadingMessageProps): ReactElement {
  const colors = useThemeColors();
  useAnnouncement(message);
  return (
    <View className="flex-1 items-center px-9">
      <View className="grow-[2]" />
      <ActivityIndicator size="large" color={colors.accent} aria-hidden />
      <Text size="secondary" color="textSecondary" className="mt-4 text-center">
        {message}
      </Text>
      <View className="grow-[3]" />
    </View>
  );
}
