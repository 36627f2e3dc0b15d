import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {minuteStartMsAtom} from '@/atoms/clock';
import {Text} from '@/components/Text';
import {getWallClock} from '@/utils/time';

interface CityClockProps {
  timeZone: string;
}

export function CityClock({timeZone}: CityClockProps): ReactElement {
  const wallClock = getWallClock(timeZone, useAtomValue(minuteStartMsAtom));
  return (
    <View accessible>
      <Text size="display" weight="bold" color="white" hasLimitedScale>
        {wallClock.format('HH:mm')}
      </Text>
      <Text size="label" color="headerTextSecondary" hasLimitedScale>
        {wallClock.format('ddd D MMM')}
      </Text>
    </View>
  );
}
