import type {ErasableStore, SecureStore} from '@/services/stores';

export function createBrowserStore(namespace: string): ErasableStore {
  const prefix = `${namespace}/`;
  const store: ErasableStore = {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    eraseAll: () => store.getAllKeys().forEach(store.remove),
  };
  return store;
}

/** Not secure. It uses sessionStorage, so a key survives a reload but not the tab. */
export function createBrowserSecureStore(): SecureStore {
  return {
    getSecret: async name => sessionStorage.getItem(name),
    setSecret: async (name, value) => sessionStorage.setItem(name, value),
    removeSecret: async name => sessionStorage.removeItem(name),
  };
}
