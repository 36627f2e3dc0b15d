import {useCallback, useMemo} from 'react';
import {useDebouncedCallback} from 'use-debounce';

import type {MapsTarget} from '@/services/LinkService';
import {showToast} from '@/utils/showToast';

import {useServices} from './useServices';

const DOUBLE_TAP_MS = 400;

export interface LinkActions {
  copyText(text: string): void;
  callPhone(phone: string): void;
  openInMaps(target: MapsTarget): void;
  openWebPage(url: string): void;
  shareText(text: string): void;
}

/** Each action that needs another app copies its text instead when that app is missing. */
export function useLinkActions(): LinkActions {
  const {clipboard, links} = useServices();

  const copyWithToast = useCallback(
    (text: string, message: string) => {
      clipboard.setText(text);
      showToast(message);
    },
    [clipboard],
  );

  // Only the first tap of a double tap opens the other app.
  const openOrCopy = useDebouncedCallback(
    async (openApp: () => Promise<boolean>, text: string, message: string) => {
      if (!(await openApp().catch(() => false))) {
        copyWithToast(text, message);
      }
    },
    DOUBLE_TAP_MS,
    {leading: true, trailing: false},
  );

  return useMemo(
    () => ({
      copyText: text => copyWithToast(text, 'Copied'),
      callPhone: phone =>
        openOrCopy(
          () => links.openDialler(phone),
          phone,
          'Calling not available — number copied',
        ),
      openInMaps(target) {
        const [text, noun] =
          'address' in target
            ? [target.address, 'address']
            : [`${target.lat}, ${target.lon}`, 'coordinates'];
        openOrCopy(
          () => links.openMaps(target),
          text,
          `No maps app — ${noun} copied`,
        );
      },
      openWebPage: url =>
        openOrCopy(
          () => links.openWebPage(url),
          url,
          "Couldn't open the page — link copied",
        ),
      shareText: text =>
        openOrCopy(
          () => links.shareText(text).then(() => true),
          text,
          "Couldn't share — details copied",
        ),
    }),
    [copyWithToast, openOrCopy, links],
  );
}
