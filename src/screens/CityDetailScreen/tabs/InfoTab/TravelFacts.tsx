import type {ReactElement} from 'react';
import {View} from 'react-native';

import {formatVoltage} from '@/catalog/plugs';
import {CodeChip} from '@/components/CodeChip';
import {Text} from '@/components/Text';
import {useSetting} from '@/hooks/useSetting';
import type {City} from '@/models/city';
import {formatDistance} from '@/utils/distance';

import {DetailRow} from '../../components/DetailRow';
import {FactRow} from './FactRow';

interface TravelFactsProps {
  city: City;
}

export function TravelFacts({city}: TravelFactsProps): ReactElement {
  const [unit] = useSetting('unit');
  return (
    <>
      <Text
        role="heading"
        size="heading"
        weight="bold"
        className="px-gutter pb-1 pt-6">
        Getting there and around
      </Text>
      <FactRow label="Plug types" value={city.plugTypes.join(', ')} />
      <FactRow label="Voltage" value={formatVoltage(city.voltage)} />
      <FactRow
        label="Driving side"
        value={city.drivingSide === 'left' ? 'Left' : 'Right'}
      />
      {city.airports.map(({iata, name, distanceKm}) => (
        <DetailRow
          key={iata}
          id={iata}
          className="min-h-row flex-row items-center gap-3 py-2">
          <View className="flex-1">
            <Text size="secondary" weight="medium">
              {name}
            </Text>
            <Text size="caption" color="textSecondary">
              {`${formatDistance(distanceKm, unit)} from the centre`}
            </Text>
          </View>
          <CodeChip code={iata} />
        </DetailRow>
      ))}
    </>
  );
}
