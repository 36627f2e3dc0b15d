import dayjs from 'dayjs';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Note} from '@/components/Note';
import {Text} from '@/components/Text';
import {TextButton} from '@/components/TextButton';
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
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          aria-live="polite"
          size="caption"
          color="textSecondary"
          className="py-3">
          {isRefreshing
            ? 'Updating…'
            : `Saved ${dayjs(fetchedAt).format('D MMM YYYY')}`}
        </Text>
        <Pressable
          role="link"
          onPress={() => openWebPage(OPENSTREETMAP_COPYRIGHT_URL)}
          className="min-h-touch shrink justify-center active:opacity-50">
          <Text size="caption" color="accent">
            © OpenStreetMap contributors
          </Text>
        </Pressable>
      </View>
      {hasRefreshFailed && (
        <View
          role="alert"
          className="mb-3 flex-row items-center gap-2 rounded-card bg-surface px-3">
          <Note
            glyph={CloudOff}
            text="Couldn't update this list."
            className="flex-1 py-2"
          />
          <TextButton label="Retry" onPress={onRetry} className="items-end" />
        </View>
      )}
    </>
  );
}
