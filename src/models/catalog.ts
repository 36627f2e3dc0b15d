import type {City} from './city';

export interface Source {
  title: string;
  publisher: string;
  sourceReference: string | null;
  /** Free text that holds the years, such as "2021-2023" or "2024 or earlier". */
  dataYear: string | null;
  licence: string | null;
}

export interface CatalogRow {
  id: string;
  cityId: string;
  /** A key of data/sources.json. */
  source: string;
  /** `published`: read in the named source. `corroborated`: two independent listings agree. */
  verificationLevel: 'published' | 'corroborated';
}

export interface PostalEntry extends CatalogRow {
  /** Null in a city whose addresses use no code. */
  code: string | null;
  district: string;
  /** `area`: the district's code. `prefix`: the start of its codes. `example`: one of many. */
  scope: 'area' | 'prefix' | 'example' | null;
}

export interface Bank extends CatalogRow {
  name: string;
  swift: string;
  /** Present when transfers to the code fail or are prohibited. */
  restriction?: {note: string; source: string};
  displayNote?: string;
}

export type FacilityKind = 'hospital' | 'hotel';

export interface Facility extends CatalogRow {
  kind: FacilityKind;
  name: string;
  /** Without the city and the country. */
  address: string;
  /** E.164. */
  phone: string;
  /** `phone` grouped for reading; stored so that the app ships no numbering metadata. */
  phoneDisplay: string;
  displayNote?: string;
}

export interface Catalog {
  cities: City[];
  postalEntries: PostalEntry[];
  banks: Bank[];
  facilities: Facility[];
}
