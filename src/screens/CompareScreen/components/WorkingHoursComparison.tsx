import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {minuteStartMsAtom} from '@/atoms/clock';
import {Note} from '@/components/Note';
import {Text} from '@/components/Text';
import {formatDuration, formatLocalTime, getWallClock} from '@/utils/time';
import {type TimeInterval, compareWorkingHours} from '@/utils/workingHours';

import type {CityPair} from '../CityPair';
import {type CityValue, CityValues} from './CityValues';
import {HourAxis} from './HourAxis';
import {Section} from './Section';
import {WorkingHoursStrip} from './WorkingHoursStrip';

function describeInterval(
  timeZone: string,
  {startMs, endMs}: TimeInterval,
): CityValue {
  return {
    value: `${formatLocalTime(timeZone, startMs)}–${formatLocalTime(timeZone, endMs)}`,
    details: [getWallClock(timeZone, startMs).format('dddd')],
  };
}

export function WorkingHoursComparison(cities: CityPair): ReactElement {
  const {first, second} = cities;
  const {firstRanges, secondRanges, overlap, currentMinuteOfDay} =
    compareWorkingHours(
      first.timeZone,
      second.timeZone,
      useAtomValue(minuteStartMsAtom),
    );
  return (
    <Section title="Working hours" caption={`Today, ${first.name} time`}>
      <View className="gap-2">
        <WorkingHoursStrip
          cityName={first.name}
          ranges={firstRanges}
          overlap={overlap}
          currentMinuteOfDay={currentMinuteOfDay}
        />
        <WorkingHoursStrip
          cityName={second.name}
          ranges={secondRanges}
          overlap={overlap}
          currentMinuteOfDay={currentMinuteOfDay}
        />
        <HourAxis />
      </View>
      {overlap ? (
        <>
          <Text weight="semibold" color="accent">
            {formatDuration(overlap.end - overlap.start)} overlap
          </Text>
          <CityValues
            {...cities}
            getValue={city => describeInterval(city.timeZone, overlap)}
          />
        </>
      ) : (
        <Text weight="semibold">No overlap</Text>
      )}
      <Note text="Counts 09:00 to 17:00 in each city, even on weekends and holidays. The line marks the time now." />
    </Section>
  );
}
