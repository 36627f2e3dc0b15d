import type {Coordinates} from '@/utils/distance';

export type MapsTarget = {address: string} | (Coordinates & {label: string});

export interface LinkService {
  /** Resolves to false when the device has no telephony. */
  openDialler(phone: string): Promise<boolean>;
  /** Resolves to false when the device has no maps app. */
  openMaps(target: MapsTarget): Promise<boolean>;
  /** Resolves to false when no browser opens `url`. */
  openWebPage(url: string): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
