import type {StationClient} from '@/api/overpass/StationClient';

export function createPreviewStationClient(): StationClient {
  return {};
}
