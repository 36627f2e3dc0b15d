import type {ReactElement} from 'react';

import {formatVoltage} from '@/catalog/plugs';
import {Text} from '@/components/Text';
import {useSetting} from '@/hooks/useSetting';
import type {City} from '@/models/city';
import {formatDistance} from '@/utils/distance';

import {CodeRow} from '../../components/CodeRow';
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
        <CodeRow
          key={iata}
          id={iata}
          title={name}
          caption={`${formatDistance(distanceKm, unit)} from the centre`}
          code={iata}
        />
      ))}
    </>
  );
}
