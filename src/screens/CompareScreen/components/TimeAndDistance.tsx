import {useAtomValue} from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import Plane from 'lucide-react-native/icons/plane';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {minuteStartMsAtom} from '@/atoms/clock';
import {useSetting} from '@/hooks/useSetting';
import {calculateDistanceKm, formatDistance} from '@/utils/distance';
import {
  formatTimeDifference,
  formatUtcOffset,
  getUtcOffsetMinutes,
} from '@/utils/time';

import type {CityPair} from '../CityPair';
import {SummaryRow} from './SummaryRow';

export function TimeAndDistance({first, second}: CityPair): ReactElement {
  const [unit] = useSetting('unit');
  const minuteStartMs = useAtomValue(minuteStartMsAtom);
  const firstOffset = getUtcOffsetMinutes(first.timeZone, minuteStartMs);
  const secondOffset = getUtcOffsetMinutes(second.timeZone, minuteStartMs);
  return (
    <View className="gap-3 pb-4 pt-5">
      {firstOffset === secondOffset ? (
        <SummaryRow
          glyph={Clock}
          title="No time difference"
          detail={`Both are on ${formatUtcOffset(firstOffset)}`}
        />
      ) : (
        <SummaryRow
          glyph={Clock}
          title={`${second.name} is ${formatTimeDifference(secondOffset - firstOffset)}`}
          detail={`From ${formatUtcOffset(firstOffset)} to ${formatUtcOffset(secondOffset)}`}
        />
      )}
      <SummaryRow
        glyph={Plane}
        title={`${formatDistance(calculateDistanceKm(first, second), unit)} apart`}
        detail="In a straight line"
      />
    </View>
  );
}
