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

type OverpassElement = v.InferOutput<typeof elementSchema>;

function parseElements(body: unknown): OverpassElement[] {
  const response = v.safeParse(responseSchema, body);
  if (!response.success) {
    throw new StationError('invalidResponse');
  }
  // A query that runs out of time or memory still has status 200, with some or none of its elements.
  if (response.output.remark) {
    throw new StationError('busy');
  }
  if (response.output.elements.length > MAX_ELEMENT_COUNT) {
    throw new StationError('tooManyElements');
  }
  const elements = v.safeParse(
    v.array(elementSchema),
    response.output.elements,
    {abortEarly: true},
  );
  if (!elements.success) {
    throw new StationError('invalidResponse');
  }
  return elements.output;
}

function convertToStation(
  element: OverpassElement,
  centre: Coordinates,
): Station | null {
  const position = element.type === 'node' ? element : element.center;
  const names = getStationNames(element.tags);
  if (!position || !names || !isOpenStation(element.tags)) {
    return null;
  }
  return {
    // An OpenStreetMap id is unique only within its element type.
    id: `${element.type}/${element.id}`,
    name: names.name,
    localName: names.localName,
    type: getStationType(element.tags),
    lat: position.lat,
    lon: position.lon,
    distanceKm: calculateDistanceKm(centre, position),
  };
}

/** Converts the JSON `body` of an Overpass response to stations, nearest to `centre` first. Throws a `StationError`. */
export function parseStations(body: unknown, centre: Coordinates): Station[] {
  const stations = parseElements(body)
    .map(element => convertToStation(element, centre))
    .filter(station => station !== null)
    .filter(station => station.distanceKm <= STATION_RADIUS_KM);
  return mergeDuplicateStations(stations, centre).sort(
    (first, second) => first.distanceKm - second.distanceKm,
  );
}
