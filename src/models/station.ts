import * as v from 'valibot';

export const STATION_RADIUS_KM = 15;

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const stationSchema = v.object({
  id: v.string(),
  /** In English where OpenStreetMap has an English name. */
  name: v.string(),
  /** Null when it equals `name`. */
  localName: v.nullable(v.string()),
  type: v.picklist(['metro', 'train']),
  lat: v.number(),
  lon: v.number(),
  /** From the city centre. */
  distanceKm: v.number(),
});

export const stationCacheSchema = v.object({
  cityId: v.string(),
  fetchedAt: v.pipe(v.string(), v.isoTimestamp()),
  stations: v.array(stationSchema),
});

export type Station = v.InferOutput<typeof stationSchema>;
export type StationType = Station['type'];
export type StationCache = v.InferOutput<typeof stationCacheSchema>;

export const STATION_TYPE_LABELS: Record<StationType, string> = {
  metro: 'Metro',
  train: 'Train',
};

/** A negative age means that the clock was set back, so the true age is unknown. */
export function isCacheFresh(cache: StationCache, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(cache.fetchedAt);
  return ageMs >= 0 && ageMs < CACHE_LIFETIME_MS;
}
