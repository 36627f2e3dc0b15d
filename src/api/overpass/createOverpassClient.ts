import {STATION_RADIUS_KM} from '@/models/station';
import type {Coordinates} from '@/utils/distance';

import {type TransportError, postWithDeadline} from '../postWithDeadline';
import {type StationClient, StationError} from './StationClient';
import {MAX_ELEMENT_COUNT, parseStations} from './parseStations';

const REQUEST_TIMEOUT_MS = 20_000;
const BUSY_STATUSES = [429, 503, 504];

interface OverpassClientOptions {
  /** The full address of the interpreter, ending in `/api/interpreter`. */
  url: string;
  /** The public server answers 406 to a stock User-Agent. Browsers forbid setting one. */
  userAgent?: string;
}

function buildQuery({lat, lon}: Coordinates): string {
  const area = `(around:${STATION_RADIUS_KM * 1000},${lat},${lon})`;
  return [
    `[out:json][timeout:${REQUEST_TIMEOUT_MS / 1000}];`,
    `(nwr["railway"="station"]${area};nwr["station"="subway"]${area};);`,
    // One element past the limit bounds the download and still shows that the limit was exceeded.
    `out tags center ${MAX_ELEMENT_COUNT + 1};`,
  ].join('');
}

export function createOverpassClient({
  url,
  userAgent,
}: OverpassClientOptions): StationClient {
  const headers = {
    'Content-Type': 'application/x-www-form-urlencoded',
    ...(userAgent && {'User-Agent': userAgent}),
  };
  return {
    async fetchStations(center) {
      const {status, body} = await postWithDeadline({
        url,
        body: `data=${encodeURIComponent(buildQuery(center))}`,
        headers,
        timeoutMs: REQUEST_TIMEOUT_MS,
      }).catch((error: TransportError) => {
        throw new StationError(error.kind);
      });
      if (status !== 200) {
        throw new StationError(
          BUSY_STATUSES.includes(status) ? 'busy' : 'invalidResponse',
        );
      }
      return parseStations(body, center);
    },
  };
}
