import type {LocationService} from '@/services/LocationService';

export function createPreviewLocation(): LocationService {
  return {};
}
