import {atomWithLazy} from 'jotai/utils';
import {AppState} from 'react-native';

import {MINUTE_MS} from '@/utils/time';

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The start of the current minute, in epoch milliseconds. One timer serves every clock. */
export const minuteStartMsAtom = atomWithLazy(getMinuteStartMs);

minuteStartMsAtom.onMount = setMinute => {
  let timer: ReturnType<typeof setTimeout>;

  function updateMinute(): void {
    clearTimeout(timer);
    setMinute(getMinuteStartMs());
    timer = setTimeout(updateMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  updateMinute();
  // Timers are suspended while the app is in the background.
  const subscription = AppState.addEventListener('change', updateMinute);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};
