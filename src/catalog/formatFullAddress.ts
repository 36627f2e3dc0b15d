import type {Facility} from '@/models/catalog';
import type {City} from '@/models/city';

export function formatFullAddress(facility: Facility, city: City): string {
  // In a city state, the city and the country have one name.
  return [...new Set([facility.address, city.name, city.country])].join(', ');
}
