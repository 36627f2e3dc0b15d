import {
  LOCATION_TIMEOUT_MS,
  type LocationService,
} from '@/services/LocationService';

import {getScenario} from '../scenario';

export function createPreviewLocation(): LocationService {
  return {
    async findPosition() {
      const scenario = getScenario('location');
      if (scenario === 'denied') {
        return {status: 'denied'};
      }
      if (scenario === 'timeout') {
        await new Promise(resolve => setTimeout(resolve, LOCATION_TIMEOUT_MS));
        return {status: 'unavailable'};
      }
      const [lat = NaN, lon = NaN] = scenario.split(',').map(parseFloat);
      return Math.abs(lat) <= 90 && Math.abs(lon) <= 180
        ? {status: 'found', position: {lat, lon}}
        : {status: 'unavailable'};
    },
  };
}
