import dayjs from 'dayjs';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {minuteStartMsAtom} from '@/atoms/clock';
import {Text} from '@/components/Text';
import {
  formatShortTimeDifference,
  getUtcOffsetMinutes,
  getWallClock,
} from '@/utils/time';

interface CityClockProps {
  timeZone: string;
}

/** The city's time and weekday, and the difference from the phone's time. */
export function CityClock({timeZone}: CityClockProps): ReactElement {
  const minuteStartMs = useAtomValue(minuteStartMsAtom);
  const wallClock = getWallClock(timeZone, minuteStartMs);
  const differenceMinutes =
    getUtcOffsetMinutes(timeZone, minuteStartMs) -
    dayjs(minuteStartMs).utcOffset();

  return (
    <View accessible className="max-w-[36%] items-end">
      <Text size="title" weight="bold" color="white" hasLimitedScale>
        {wallClock.format('HH:mm')}
      </Text>
      <Text
        size="caption"
        color="headerTextSecondary"
        className="text-right"
        hasLimitedScale>
        {`${wallClock.format('ddd')} · ${formatShortTimeDifference(differenceMinutes)}`}
      </Text>
    </View>
  );
}
