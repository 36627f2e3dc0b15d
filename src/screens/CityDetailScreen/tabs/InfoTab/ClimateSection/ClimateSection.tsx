import type {City} from '@/models/city';

export function ClimateSection(_props: {city: City}): null {
  return null;
}
