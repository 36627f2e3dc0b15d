import * as v from 'valibot';

import {STATION_RADIUS_KM, type Station} from '@/models/station';
import {type Coordinates, calculateDistanceKm} from '@/utils/distance';

import {StationError} from './StationClient';
import {mergeDuplicateStations} from './mergeDuplicateStations';
import {getStationNames, getStationType, isOpenStation} from './stationTags';

export const MAX_ELEMENT_COUNT = 20_000;

const responseSchema = v.object({
  elements: v.array(v.unknown()),
  remark: v.optional(v.string()),
});

const coordinateEntries = {
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
};

const commonEntries = {
  id: v.number(),
  tags: v.optional(v.record(v.string(), v.string()), {}),
};

const elementSchema = v.variant('type', [
  v.object({type: v.literal('node'), ...commonEntries, ...coordinateEntries}),
  v.object({
    type: v.picklist(['way', 'relation']),
    ...commonEntries,
    // A relation whose members have no geometry has no centre.
    center: v.optional(v.object(coordinateEntries)),
  }),
]);

function getElements(body: unknown): unknown[] {
  const response = v.safeParse(responseSchema, body);
  if (!response.success) {
    throw new StationError('invalidResponse');
  }
  const {elements, remark} = response.output;
  // A query that runs out of time or memory still has status 200, with some or none of its elements.
  if (remark) {
    throw new StationError('busy');
  }
  if (elements.length > MAX_ELEMENT_COUNT) {
    throw new StationError('tooManyElements');
  }
  return elements;
}

/** Returns null for a valid element that is not a usable station. */
function parseElement(input: unknown, center: Coordinates): Station | null {
  const result = v.safeParse(elementSchema, input);
  // Skipping it could cache a broken response as a short or empty list.
  if (!result.success) {
    throw new StationError('invalidResponse');
  }
  const element = result.output;
  const position = element.type === 'node' ? element : element.center;
  const names = getStationNames(element.tags);
  const type = getStationType(element.tags);
  if (!position || !names || !type || !isOpenStation(element.tags)) {
    return null;
  }
  return {
    // An OpenStreetMap id is unique only within its element type.
    id: `${element.type}/${element.id}`,
    name: names.name,
    localName: names.localName,
    type,
    lat: position.lat,
    lon: position.lon,
    distanceKm: calculateDistanceKm(center, position),
  };
}

/** Converts the JSON `body` of an Overpass response to stations, nearest to `center` first. Throws a `StationError`. */
export function parseStations(body: unknown, center: Coordinates): Station[] {
  const stations = getElements(body)
    .map(element => parseElement(element, center))
    .filter(station => station !== null)
    .filter(station => station.distanceKm <= STATION_RADIUS_KM);
  return mergeDuplicateStations(stations, center).sort(
    (first, second) => first.distanceKm - second.distanceKm,
  );
}
