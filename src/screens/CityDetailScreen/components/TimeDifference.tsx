import dayjs from 'dayjs';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {minuteStartMsAtom} from '@/atoms/clock';
import {Text} from '@/components/Text';
import {
  formatShortTimeDifference,
  getUtcOffsetMinutes,
  getWallClock,
} from '@/utils/time';

interface TimeDifferenceProps {
  timeZone: string;
}

/** The weekday in `timeZone`, and the difference from the phone's time. */
export function TimeDifference({timeZone}: TimeDifferenceProps): ReactElement {
  const minuteStartMs = useAtomValue(minuteStartMsAtom);
  const weekday = getWallClock(timeZone, minuteStartMs).format('ddd');
  const differenceMinutes =
    getUtcOffsetMinutes(timeZone, minuteStartMs) -
    dayjs(minuteStartMs).utcOffset();

  return (
    <Text size="caption" color="headerTextSecondary" hasLimitedScale>
      {`${weekday} · ${formatShortTimeDifference(differenceMinutes)}`}
    </Text>
  );
}
