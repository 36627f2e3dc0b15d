import {atom, createStore} from 'jotai';

import type {Services} from '@/services/Services';

export type AtomStore = ReturnType<typeof createStore>;

const injectedServicesAtom = atom<Services | null>(null);

export const servicesAtom = atom<Services>(get => {
  const services = get(injectedServicesAtom);
  if (!services) {
    throw new Error(
      'servicesAtom was read outside a store from createAtomStore',
    );
  }
  return services;
});

export function createAtomStore(services: Services): AtomStore {
  const store = createStore();
  store.set(injectedServicesAtom, services);
  return store;
}
