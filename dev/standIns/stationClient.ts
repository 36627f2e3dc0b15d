import type {StationClient} from '@/api/overpass/StationClient';
import {createOverpassClient} from '@/api/overpass/createOverpassClient';

import {getStubUrl} from '../scenario';

export function createPreviewStationClient(): StationClient {
  return {
    // The controls can change the scenario, and so the address, between requests.
    fetchStations: center =>
      createOverpassClient({
        url: `${getStubUrl('stations')}/api/interpreter`,
      }).fetchStations(center),
  };
}
