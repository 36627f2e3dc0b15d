import type {ReactElement} from 'react';

import type {City} from '@/models/city';
import {formatPopulation} from '@/utils/format';

import type {CityPair} from '../CityPair';
import {type CityValue, CityValues} from './CityValues';
import {Section} from './Section';

function describePopulation(city: City): CityValue {
  const details = [`Urban centre, ${city.populationYear}`];
  if (city.metroPopulation) {
    const {value, year} = city.metroPopulation;
    details.push(`Metro ${formatPopulation(value)}${year ? `, ${year}` : ''}`);
  }
  return {value: formatPopulation(city.population), details};
}

function describeCurrency(city: City): CityValue {
  return {
    value: city.currencyCode,
    details: [
      city.currencyName,
      ...city.otherCurrencyCodes.map(code => `Also ${code}`),
    ],
  };
}

function describeLanguages(city: City): CityValue {
  return {value: city.languages.join('\n')};
}

export function FactsComparison(cities: CityPair): ReactElement {
  return (
    <>
      <Section title="Population">
        <CityValues {...cities} getValue={describePopulation} />
      </Section>
      <Section title="Currency">
        <CityValues {...cities} getValue={describeCurrency} />
      </Section>
      <Section title="Languages">
        <CityValues {...cities} getValue={describeLanguages} />
      </Section>
    </>
  );
}
