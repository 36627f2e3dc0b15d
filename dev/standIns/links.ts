import type {LinkService} from '@/services/LinkService';

import {getScenario} from '../scenario';

const NOTICE_DURATION_MS = 4000;

let noticeTimer: number | undefined;

/** Shows what a phone would hand to another app. */
function showNotice(text: string): void {
  const notice = document.getElementById('notice')!;
  notice.textContent = `A phone would ${text}`;
  window.clearTimeout(noticeTimer);
  noticeTimer = window.setTimeout(
    () => notice.replaceChildren(),
    NOTICE_DURATION_MS,
  );
}

async function showNoticeIfSupported(text: string): Promise<boolean> {
  const isSupported = getScenario('links') !== 'unsupported';
  if (isSupported) {
    showNotice(text);
  }
  return isSupported;
}

export function createPreviewLinks(): LinkService {
  return {
    openDialler: phone => showNoticeIfSupported(`dial ${phone}`),
    openMaps: target =>
      showNoticeIfSupported(
        `open maps at ${'address' in target ? target.address : `${target.label} (${target.lat}, ${target.lon})`}`,
      ),
    async openWebPage(url) {
      window.open(url, '_blank', 'noopener');
      return true;
    },
    openSystemSettings: async () => showNotice('open its settings'),
    shareText: async text => showNotice(`share:\n${text}`),
  };
}
