import type {
  Bank,
  Catalog,
  Facility,
  FacilityKind,
  PostalEntry,
} from '@/models/catalog';

import bankRecords from '../../data/banks.json';
import facilityRecords from '../../data/facilities.json';
import postalRecords from '../../data/postal.json';
import {CITIES} from './cities';

/** The catalog tests validate the records, so the app does not at start. */
export const CATALOG: Catalog = {
  cities: CITIES,
  postalEntries: postalRecords as PostalEntry[],
  banks: bankRecords as Bank[],
  facilities: facilityRecords as Facility[],
};

export function getPostalEntries(cityId: string): PostalEntry[] {
  return CATALOG.postalEntries.filter(entry => entry.cityId === cityId);
}

export function getBanks(cityId: string): Bank[] {
  return CATALOG.banks.filter(bank => bank.cityId === cityId);
}

export function getFacilities(cityId: string, kind: FacilityKind): Facility[] {
  return CATALOG.facilities.filter(
    facility => facility.cityId === cityId && facility.kind === kind,
  );
}

export function findFacility(facilityId: string): Facility | undefined {
  return CATALOG.facilities.find(facility => facility.id === facilityId);
}
