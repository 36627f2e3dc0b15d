import {useMemo} from 'react';

import type {MapsTarget} from '@/services/LinkService';
import {showToast} from '@/utils/showToast';

import {useServices} from './useServices';

export interface LinkActions {
  copyText(text: string): void;
  callPhone(phone: string): Promise<void>;
  openInMaps(target: MapsTarget): Promise<void>;
  openWebPage(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** Each action that needs another app copies its text instead when that app is missing. */
export function useLinkActions(): LinkActions {
  const {clipboard, links} = useServices();

  return useMemo(() => {
    function copyWithToast(text: string, message: string): void {
      clipboard.setText(text);
      showToast(message);
    }

    return {
      copyText: text => copyWithToast(text, 'Copied'),
      async callPhone(phone) {
        if (!(await links.openDialler(phone))) {
          copyWithToast(phone, 'Calling not available — number copied');
        }
      },
      async openInMaps(target) {
        if (await links.openMaps(target)) {
          return;
        }
        if ('address' in target) {
          copyWithToast(target.address, 'No maps app — address copied');
        } else {
          copyWithToast(
            `${target.lat}, ${target.lon}`,
            'No maps app — coordinates copied',
          );
        }
      },
      async openWebPage(url) {
        if (!(await links.openWebPage(url))) {
          copyWithToast(url, "Couldn't open the page — link copied");
        }
      },
      shareText: text =>
        links
          .shareText(text)
          .catch(() => copyWithToast(text, "Couldn't share — details copied")),
    };
  }, [clipboard, links]);
}
