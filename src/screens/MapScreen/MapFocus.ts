import type {Continent} from '@/models/city';

/** What the camera shows. Each request is a new object, so that repeating one moves the camera again. */
export interface MapFocus {
  /** `custom` is wherever a gesture has left the camera. */
  area: 'world' | Continent | 'custom';
}
