import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';

interface SectionProps {
  title: string;
  /** Small print at the trailing edge of the title. */
  caption?: string;
  children: ReactNode;
}

export function Section({
  title,
  caption,
  children,
}: SectionProps): ReactElement {
  return (
    <View className="gap-3 border-t border-divider py-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" weight="bold">
          {title}
        </Text>
        {caption !== undefined && (
          <Text size="caption" color="textSecondary" className="shrink">
            {caption}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
