import Plug from 'lucide-react-native/icons/plug';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';

import {formatVoltage, hasVoltageMismatch} from '@/catalog/plugs';

import type {CityPair} from '../CityPair';
import {describeAdapterNeed} from '../describeAdapterNeed';
import {CityValues} from './CityValues';
import {Section} from './Section';
import {SummaryRow} from './SummaryRow';

export function PlugComparison(cities: CityPair): ReactElement {
  const {first, second} = cities;
  return (
    <Section title="Plugs" caption={`From ${first.name} to ${second.name}`}>
      <SummaryRow glyph={Plug} {...describeAdapterNeed(cities)} />
      {hasVoltageMismatch(first, second) && (
        <SummaryRow
          glyph={Zap}
          title="Check the voltage"
          detail={`${second.name} runs on ${formatVoltage(second.voltage)}. Use only devices whose label covers that: an adapter doesn't change the voltage.`}
        />
      )}
      <CityValues
        {...cities}
        getValue={({plugTypes, voltage}) => ({
          value: `Type ${plugTypes.join(', ')}`,
          details: [formatVoltage(voltage)],
        })}
      />
    </Section>
  );
}
