import {type ReactElement, useState} from 'react';

import {
  TEMPERATURE_SYMBOLS,
  formatDegrees,
  formatNormalsBasis,
  formatRainfall,
  getMonthClimate,
} from '@/catalog/climate';
import {MonthStepper} from '@/components/MonthStepper';
import {useCurrentMonthIndex} from '@/hooks/useCurrentMonthIndex';
import {useSetting} from '@/hooks/useSetting';
import type {City} from '@/models/city';

import type {CityPair} from '../CityPair';
import {type CityValue, CityValues} from './CityValues';
import {Section} from './Section';

export function ClimateComparison(cities: CityPair): ReactElement {
  const [unit] = useSetting('temperatureUnit');
  const currentMonthIndex = useCurrentMonthIndex(cities.first.timeZone);
  const [monthIndex, setMonthIndex] = useState(currentMonthIndex);

  function describeClimate({climateNormals}: City): CityValue {
    if (!climateNormals) {
      return {value: 'No figures'};
    }
    const month = getMonthClimate(climateNormals, monthIndex);
    return {
      value: `${formatDegrees(month.highC, unit)} / ${formatDegrees(month.lowC, unit)}`,
      details: [
        `Rainfall ${formatRainfall(month.precipitationMm)}`,
        formatNormalsBasis(climateNormals),
      ],
    };
  }

  return (
    <Section
      title="Climate"
      caption={`High / low, °${TEMPERATURE_SYMBOLS[unit]}`}>
      <MonthStepper
        monthIndex={monthIndex}
        currentMonthIndex={currentMonthIndex}
        onSelect={setMonthIndex}
      />
      <CityValues {...cities} getValue={describeClimate} />
    </Section>
  );
}
