import * as v from 'valibot';

import type {KeyValueStore} from '@/services/stores';
import {showToast} from '@/utils/showToast';

/** Changing it requires a migration: every earlier version must still open. */
const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({version: v.literal(FORMAT_VERSION), value: v.unknown()}),
);

/** Returns undefined when the value at `key` is absent or fails `schema`. */
export function readStoredValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Value | undefined {
  const envelope = v.safeParse(envelopeSchema, store.getString(key));
  if (!envelope.success) {
    return undefined;
  }
  const result = v.safeParse(schema, envelope.output.value);
  return result.success ? result.output : undefined;
}

/** Returns the valid values whose keys start with `keyPrefix`. */
export function readStoredValues<Value>(
  store: KeyValueStore,
  keyPrefix: string,
  schema: v.GenericSchema<unknown, Value>,
): Value[] {
  return store
    .getAllKeys()
    .filter(key => key.startsWith(keyPrefix))
    .map(key => readStoredValue(store, key, schema))
    .filter(value => value !== undefined);
}

/** Runs a change to a store. If it throws, tells the user and returns false. */
export function attemptStoreChange(changeStore: () => void): boolean {
  try {
    changeStore();
    return true;
  } catch {
    showToast("Couldn't save that. Check your phone's free space.");
    return false;
  }
}

export function writeStoredValue(
  store: KeyValueStore,
  key: string,
  value: unknown,
): boolean {
  return attemptStoreChange(() =>
    store.set(key, JSON.stringify({version: FORMAT_VERSION, value})),
  );
}

export function removeStoredValue(store: KeyValueStore, key: string): boolean {
  return attemptStoreChange(() => store.remove(key));
}
