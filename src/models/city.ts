import type {Coordinates} from '@/utils/distance';

export const CONTINENTS = [
  'Africa',
  'Antarctica',
  'Asia',
  'Europe',
  'North America',
  'Oceania',
  'South America',
] as const;

export type Continent = (typeof CONTINENTS)[number];

/** Each array has twelve values, January first. */
export interface ClimateNormals {
  /** `reanalysis` values are modelled, and are labelled as estimates. */
  kind: 'station' | 'reanalysis';
  station: string | null;
  period: string;
  highC: number[];
  lowC: number[];
  precipitationMm: number[];
}

/** Short numbers that work only inside the country. A service has two where sources disagree. */
export interface EmergencyNumbers {
  ambulance: string[];
  police: string[];
  fire: string[];
  general: string | null;
}

export interface Airport {
  iata: string;
  name: string;
  distanceKm: number;
}

export interface StockExchange {
  name: string;
  mic: string;
}

export interface City extends Coordinates {
  id: string;
  name: string;
  localName: string;
  aliases: string[];
  country: string;
  countryIso2: string;
  countryIso3: string;
  flagEmoji: string;
  continent: Continent;
  timeZone: string;
  /** Of the UN's urban centre, as is `areaKm2`. */
  population: number;
  populationYear: number;
  areaKm2: number | null;
  metroPopulation: {value: number; year: number | null; scope: string} | null;
  gdpUsdBillions: number | null;
  gdpYear: number | null;
  elevationM: number | null;
  climate: string | null;
  climateNormals: ClimateNormals | null;
  currencyCode: string;
  currencyName: string;
  otherCurrencyCodes: string[];
  dialCode: string;
  languages: string[];
  plugTypes: string[];
  voltage: number[];
  drivingSide: 'left' | 'right';
  airports: Airport[];
  emergencyNumbers: EmergencyNumbers;
  stockExchanges: StockExchange[];
  hasPostalCodes: boolean;
  /** Source ids, by field name. */
  sources: Record<string, string[]>;
}
