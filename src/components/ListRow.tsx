import {clsx} from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Text} from './Text';

interface ListRowProps {
  /** A `FlagBadge` or an `IconBadge`. */
  badge?: ReactNode;
  title: ReactNode;
  subtitle?: ReactNode;
  /** Follows the title inside the pressable area, and wraps below it in large text. */
  detail?: ReactNode;
  /** A control of its own at the trailing edge, outside the pressable area. */
  action?: ReactNode;
  onPress: () => void;
}

export function ListRow({
  badge,
  title,
  subtitle,
  detail,
  action,
  onPress,
}: ListRowProps): ReactElement {
  return (
    <View
      className={clsx(
        'flex-row items-center border-b border-divider',
        action && 'pr-2.5',
      )}>
      <Pressable
        role="button"
        onPress={onPress}
        className={clsx(
          'min-h-row flex-1 flex-row items-center gap-3 py-2.5 pl-gutter active:opacity-50',
          !action && 'pr-gutter',
        )}>
        {badge}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <View className="min-w-[61%] shrink grow basis-0">
              <Text weight="semibold">{title}</Text>
              {subtitle !== undefined && (
                <Text size="caption" color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </View>
            {detail}
          </View>
        </View>
      </Pressable>
      {action}
    </View>
  );
}
