import * as v from 'valibot';

import {DISTANCE_UNITS} from '@/utils/distance';

const MAP_STYLES = ['dark', 'standard', 'satellite'] as const;
const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;
export const AI_PROVIDERS = ['primary', 'alternate'] as const;

export type MapStyle = (typeof MAP_STYLES)[number];
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];
export type AiProvider = (typeof AI_PROVIDERS)[number];

/** Each field falls back to its default alone, so one bad value resets no other. */
export const settingsSchema = v.object({
  mapStyle: v.fallback(v.picklist(MAP_STYLES), 'standard'),
  unit: v.fallback(v.picklist(DISTANCE_UNITS), 'km'),
  temperatureUnit: v.fallback(v.picklist(TEMPERATURE_UNITS), 'celsius'),
  aiProvider: v.fallback(v.picklist(AI_PROVIDERS), 'primary'),
  locationRationaleSeen: v.fallback(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});

export const MAP_STYLE_LABELS: Record<MapStyle, string> = {
  dark: 'Dark',
  standard: 'Standard',
  satellite: 'Satellite',
};
