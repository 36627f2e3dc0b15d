import type {ReactElement} from 'react';

import {findCity} from '@/catalog/cities';
import {findFacility} from '@/catalog/rows';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import type {StackScreenProps} from '@/models/routes';

import {DriverCard} from './components/DriverCard';

export function DriverCardScreen({
  route,
}: StackScreenProps<'DriverCard'>): ReactElement {
  const facility = findFacility(route.params.facilityId);
  const city = facility && findCity(facility.cityId);
  return facility && city ? (
    <DriverCard facility={facility} city={city} />
  ) : (
    <NotFoundScreen title="Hospital or hotel not found" />
  );
}
