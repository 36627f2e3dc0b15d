import {atom, useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {minuteStartMsAtom} from '@/atoms/clock';
import {getWallClock} from '@/utils/time';

/** The month in `timeZone`, 0 for January. Clock ticks within a month cause no render. */
export function useCurrentMonthIndex(timeZone: string): number {
  return useAtomValue(
    useMemo(
      () => atom(get => getWallClock(timeZone, get(minuteStartMsAtom)).month()),
      [timeZone],
    ),
  );
}
