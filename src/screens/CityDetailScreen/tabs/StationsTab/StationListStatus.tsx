import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Text} from '@/components/Text';
import {OPENSTREETMAP_COPYRIGHT_URL} from '@/constants/credits';
import {useLinkActions} from '@/hooks/useLinkActions';

interface StationListStatusProps {
  fetchedAt: string;
  isRefreshing: boolean;
  hasRefreshFailed: boolean;
  onRetry: () => void;
}

/** The list's age and credit. They precede the rows, because a footer can be 500 rows away. */
export function StationListStatus({
  fetchedAt,
  isRefreshing,
  hasRefreshFailed,
  onRetry,
}: StationListStatusProps): ReactElement {
  const {openWebPage} = useLinkActions();
  const savedDate = (
    <Text size="caption" color="textSecondary">
      {`Saved ${dayjs(fetchedAt).format('D MMM YYYY')}`}
    </Text>
  );
  // The refresh state is a second line within the row's minimum height, so the list does not move.
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 py-1">
      <View aria-live="polite" className="min-h-touch shrink justify-center">
        {hasRefreshFailed ? (
          <Pressable
            role="button"
            onPress={onRetry}
            className="min-h-touch justify-center active:opacity-50">
            {savedDate}
            <Text size="caption" color="danger">
              {"Couldn't update. "}
              <Text size="caption" weight="semibold" color="accent">
                Retry
              </Text>
            </Text>
          </Pressable>
        ) : (
          savedDate
        )}
        {isRefreshing && (
          <Text size="caption" color="textSecondary">
            Updating…
          </Text>
        )}
      </View>
      <Pressable
        role="link"
        onPress={() => openWebPage(OPENSTREETMAP_COPYRIGHT_URL)}
        className="min-h-touch min-w-[45%] shrink grow basis-0 justify-center active:opacity-50">
        <Text size="caption" color="accent" className="text-right">
          © OpenStreetMap contributors
        </Text>
      </Pressable>
    </View>
  );
}
