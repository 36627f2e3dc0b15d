import {OPENSTREETMAP_COPYRIGHT_URL} from '@/constants/credits';
import type {Catalog, FacilityKind, Source} from '@/models/catalog';

export interface SourceGroup {
  label: string;
  sources: Source[];
}

const APP_SOURCES: Source[] = [
  {
    title: 'OpenStreetMap stations',
    publisher: '© OpenStreetMap contributors',
    sourceReference: OPENSTREETMAP_COPYRIGHT_URL,
    dataYear: null,
    licence: 'ODbL 1.0',
  },
  {
    title: 'Natural Earth coastlines',
    publisher: 'Natural Earth',
    sourceReference: 'https://www.naturalearthdata.com',
    dataYear: null,
    licence: 'Public domain',
  },
  {
    title: 'NASA Blue Marble imagery',
    publisher: 'NASA Earth Observatory',
    sourceReference: 'https://earthobservatory.nasa.gov',
    dataYear: null,
    licence: 'Public domain',
  },
  {
    title: 'Pretendard typeface',
    publisher: 'Kil Hyung-jin',
    sourceReference: 'github.com/orioncactus/pretendard',
    dataYear: null,
    licence: 'SIL Open Font License 1.1',
  },
  {
    title: 'Lucide icons',
    publisher: 'Lucide contributors, and Cole Bemis (Feather)',
    sourceReference: 'github.com/lucide-icons/lucide',
    dataYear: null,
    licence: 'ISC; MIT',
  },
];

function getSourceIdsByLabel(catalog: Catalog): Record<string, string[]> {
  function getFacilitySourceIds(kind: FacilityKind): string[] {
    return catalog.facilities
      .filter(facility => facility.kind === kind)
      .map(facility => facility.source);
  }

  return {
    'Emergency numbers': catalog.cities.flatMap(
      city => city.sources.emergencyNumbers ?? [],
    ),
    Hospitals: getFacilitySourceIds('hospital'),
    Hotels: getFacilitySourceIds('hotel'),
    Banks: catalog.banks.flatMap(({source, restriction}) =>
      restriction ? [source, restriction.source] : [source],
    ),
    'Postal codes': catalog.postalEntries.map(entry => entry.source),
    'City facts': catalog.cities.flatMap(city =>
      Object.entries(city.sources).flatMap(([field, sourceIds]) =>
        field === 'emergencyNumbers' ? [] : sourceIds,
      ),
    ),
  };
}

/** Lists each of `sourcesById` under everything that it supplies to `catalog`, after the app's own credits. */
export function groupSources(
  sourcesById: Record<string, Source>,
  catalog: Catalog,
): SourceGroup[] {
  const idsByLabel = getSourceIdsByLabel(catalog);
  const citedIds = new Set(Object.values(idsByLabel).flat());
  const uncitedIds = Object.keys(sourcesById).filter(id => !citedIds.has(id));
  const catalogGroups = Object.entries({
    ...idsByLabel,
    'Other references': uncitedIds,
  }).map(([label, ids]) => ({
    label,
    sources: [...new Set(ids)].sort().flatMap(id => sourcesById[id] ?? []),
  }));
  return [
    {label: 'Stations, map and design', sources: APP_SOURCES},
    ...catalogGroups.filter(group => group.sources.length > 0),
  ];
}
