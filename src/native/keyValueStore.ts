import {createMMKV} from 'react-native-mmkv';

import type {ErasableStore} from '@/services/stores';

/** The largest memory page on iOS and Android. */
const MAX_PAGE_SIZE_BYTES = 16_384;

export function createKeyValueStore(id: string): ErasableStore {
  // By default, MMKV discards the whole store after a checksum error.
  const mmkv = createMMKV({id, recoveryStrategy: 'recover-on-error'});

  return {
    getString: key => mmkv.getString(key),
    getAllKeys: () => mmkv.getAllKeys(),
    set: (key, value) => mmkv.set(key, value),
    remove(key) {
      // MMKV appends a record of the removal, and returns false when it cannot.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(`Could not remove key "${key}" from store "${id}"`);
      }
    },
    // `deleteMMKV` is unsafe: it frees the native instance, which the library's
    // AppState listener calls the next time the app becomes active.
    eraseAll() {
      // `clearAll` truncates the file to one page, but leaves that page's bytes.
      mmkv.clearAll();
      mmkv.set('padding', ' '.repeat(MAX_PAGE_SIZE_BYTES));
      mmkv.clearAll();
    },
  };
}
