import type {City} from '@/models/city';

/** The comparison is from `first` to `second`: its clock, its plugs, its current month. */
export interface CityPair {
  first: City;
  second: City;
}
