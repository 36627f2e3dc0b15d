import Building2 from 'lucide-react-native/icons/building-2';
import Mountain from 'lucide-react-native/icons/mountain';
import Scan from 'lucide-react-native/icons/scan';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';

import type {IconGlyph} from '@/components/Icon';
import type {City} from '@/models/city';
import {formatNumber, formatPopulation} from '@/utils/format';

export interface Statistic {
  glyph: IconGlyph;
  label: string;
  value: string;
}

function appendYear(label: string, year: number | null): string {
  return year === null ? label : `${label}, ${year}`;
}

/** Leaves out each figure that the catalog lacks. */
export function listStatistics(city: City): Statistic[] {
  const {metroPopulation, gdpUsdBillions, areaKm2, elevationM} = city;
  return [
    {
      glyph: Users,
      label: appendYear('Urban pop.', city.populationYear),
      value: formatPopulation(city.population),
    },
    metroPopulation !== null && {
      glyph: Building2,
      label: appendYear('Metro pop.', metroPopulation.year),
      value: formatPopulation(metroPopulation.value),
    },
    areaKm2 !== null && {
      glyph: Scan,
      label: 'Urban area',
      value: `${formatNumber(areaKm2)} km²`,
    },
    gdpUsdBillions !== null && {
      glyph: TrendingUp,
      label: appendYear('GDP est.', city.gdpYear),
      value: `US$${formatNumber(gdpUsdBillions)}B`,
    },
    elevationM !== null && {
      glyph: Mountain,
      label: 'Elevation',
      value: `${formatNumber(elevationM)} m`,
    },
  ].filter(statistic => statistic !== false);
}
