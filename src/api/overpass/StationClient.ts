import type {Station} from '@/models/station';
import type {Coordinates} from '@/utils/distance';

export type StationErrorKind =
  'network' | 'timeout' | 'busy' | 'invalidResponse' | 'tooManyElements';

export class StationError extends Error {
  readonly kind: StationErrorKind;

  constructor(kind: StationErrorKind) {
    super(`Station request failed (kind: ${kind})`);
    this.name = 'StationError';
    this.kind = kind;
  }
}

export interface StationClient {
  /** Resolves to the stations around `center`, nearest first. Rejects with a `StationError`. */
  fetchStations(center: Coordinates): Promise<Station[]>;
}
