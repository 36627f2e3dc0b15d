import {atom} from 'jotai';
import {atomWithDefault} from 'jotai/utils';

import {
  DEFAULT_SETTINGS,
  type Settings,
  settingsSchema,
} from '@/models/settings';

import {servicesAtom} from './services';
import {readStoredValue, writeStoredValue} from './storedValue';

const SETTINGS_KEY = 'settings';

const currentSettingsAtom = atomWithDefault<Settings>(
  get =>
    readStoredValue(get(servicesAtom).appStore, SETTINGS_KEY, settingsSchema) ??
    DEFAULT_SETTINGS,
);

/** A change applies until the app closes even when its write fails, so that a full disk blocks no screen. */
export const settingsAtom = atom(
  get => get(currentSettingsAtom),
  (get, set, changes: Partial<Settings>) => {
    const settings = {...get(currentSettingsAtom), ...changes};
    set(currentSettingsAtom, settings);
    writeStoredValue(get(servicesAtom).appStore, SETTINGS_KEY, settings);
  },
);
