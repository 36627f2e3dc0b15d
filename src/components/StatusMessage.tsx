import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';

import {Icon, type IconGlyph} from './Icon';
import {Text} from './Text';

interface StatusMessageProps {
  glyph: IconGlyph;
  title: string;
  help?: string;
  /** The action that leads out of the state. */
  children?: ReactNode;
}

/** Fills the space of an empty, denied or failed list. */
export function StatusMessage({
  glyph,
  title,
  help,
  children,
}: StatusMessageProps): ReactElement {
  useAnnouncement(title);
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow px-9 py-6"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}>
      <View className="grow-[2]" />
      <View className="h-[88px] w-[88px] items-center justify-center self-center rounded-full bg-accentTint">
        <Icon glyph={glyph} color="accent" size={36} />
      </View>
      <Text
        role="heading"

        size="heading"
        weight="bold"
        className="-mx-4 mt-5 text-center">
        {title}
      </Text>
      {help !== undefined && (
        <Text
          size="secondary"
          color="textSecondary"
          className="mt-2 text-center">
          {help}
        </Text>
      )}
      <View className="mt-6 gap-2">{children}</View>
      <View className="grow-[5]" />
    </ScrollView>
  );
}
