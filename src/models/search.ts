import type {City} from './city';
import type {CityTab} from './routes';

/** In the order of groups whose best matches are equally good. */
export const SEARCH_KINDS = [
  'City',
  'Postal',
  'Bank',
  'Currency',
  'ISO',
  'Exchange',
  'Hospital',
  'Hotel',
] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number];

/** The ids of the Info tab's rows that a search result can highlight. An airport's row has its IATA code as id. */
export const INFO_ROW_IDS = {
  currency: 'currency',
  exchanges: 'exchanges',
  iso: 'iso',
  otherCurrencies: 'other-currencies',
};

/** One thing that a search can find. */
export interface SearchEntry {
  kind: SearchKind;
  city: City;
  title: string;
  /** Shown before the city. */
  detail?: string;
  warning?: string;
  tab: CityTab;
  /** The row to highlight on `tab`. */
  rowId?: string;
  /** Matched anywhere. */
  names: string[];
  /** Matched from their start only. */
  codes: string[];
}

export interface SearchResult {
  entry: SearchEntry;
  /** The name or code of `entry` that matched. */
  matchedText: string;
  /** The normalised part of the query that `matchedText` contains; empty when nothing is to be highlighted. */
  matchedQuery: string;
}

export interface SearchGroup {
  kind: SearchKind;
  results: SearchResult[];
}
