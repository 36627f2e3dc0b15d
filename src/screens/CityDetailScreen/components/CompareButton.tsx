import type {City} from '@/models/city';

export function CompareButton(_props: {city: City}): null {
  return null;
}
