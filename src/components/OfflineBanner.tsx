import {clsx} from 'clsx';
import {useAtomValue} from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {isOnlineAtom} from '@/atoms/connectivity';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import {Icon} from './Icon';
import {Text} from './Text';

interface OfflineBannerProps {
  message: string;
  className?: string;
}

/** Renders nothing while the phone is online. */
export function OfflineBanner({
  message,
  className,
}: OfflineBannerProps): ReactElement | null {
  const isOnline = useAtomValue(isOnlineAtom);
  useAnnouncement(isOnline ? null : message);
  if (isOnline) {
    return null;
  }
  return (
    <View
      role="alert"

      className={clsx(
        'mx-gutter flex-row items-center gap-2 self-center rounded-sheet bg-overlay px-3.5 py-1.5',
        className,
      )}>
      <Icon glyph={WifiOff} color="white" size={16} />
      <Text size="caption" weight="medium" color="white" className="shrink">
        {message}
      </Text>
    </View>
  );
}
