import dayjs from 'dayjs';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {currentMinuteAtom} from '@/atoms/clock';
import {Text} from '@/components/Text';
import {
  formatTimeDifference,
  getUtcOffsetMinutes,
  getWallClock,
} from '@/utils/time';

interface CityClockProps {
  timeZone: string;
}

/** The city's time and weekday, and the difference from the phone's time. */
export function CityClock({timeZone}: CityClockProps): ReactElement {
  const currentMinute = useAtomValue(currentMinuteAtom);
  const wallClock = getWallClock(timeZone, currentMinute);
  const differenceMinutes =
    getUtcOffsetMinutes(timeZone, currentMinute) -
    dayjs(currentMinute).utcOffset();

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
        {`${wallClock.format('ddd')} · ${formatTimeDifference(differenceMinutes)}`}
      </Text>
    </View>
  );
}
