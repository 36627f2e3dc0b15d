import type {Coordinates} from '@/utils/distance';

export type LocationResult =
  | {status: 'found'; position: Coordinates}
  | {status: 'denied'}
  | {status: 'unavailable'};

export const LOCATION_TIMEOUT_MS = 15_000;

export interface LocationService {
  /**
   * Resolves to the coarse position, or to `unavailable` after `LOCATION_TIMEOUT_MS`. Never rejects.
   * With `canPrompt` false, a user who has refused is not asked again.
   */
  findPosition(options: {canPrompt: boolean}): Promise<LocationResult>;
}
