import {atom} from 'jotai';
import {atomWithDefault} from 'jotai/utils';
import * as v from 'valibot';

import {findCity} from '@/catalog/cities';

import {readConversation, saveConversationAtom} from './conversations';
import {servicesAtom} from './services';
import {readStoredValue, writeStoredValue} from './storedValue';

const ACTIVE_ID_KEY = 'activeConversationId';

/** Stored, so that the chat resumes after a launch without reading every conversation. */
const activeIdAtom = atomWithDefault<string | null>(
  get =>
    readStoredValue(get(servicesAtom).appStore, ACTIVE_ID_KEY, v.string()) ??
    null,
);

/** The city of a conversation that has no question yet, and so is not stored. */
const pendingCityIdAtom = atom<string | null>(null);

/** The conversation that the chat shows. Null until the first question of a new one. */
export const activeConversationAtom = atom(get => {
  const id = get(activeIdAtom);
  return id === null ? null : readConversation(get, id);
});

/** An `id` of null starts a new conversation. */
export const openConversationAtom = atom(
  null,
  (get, set, id: string | null) => {
    set(pendingCityIdAtom, null);
    if (id !== get(activeIdAtom)) {
      set(activeIdAtom, id);
      writeStoredValue(get(servicesAtom).appStore, ACTIVE_ID_KEY, id);
    }
  },
);

export const attachedCityAtom = atom(get => {
  const conversation = get(activeConversationAtom);
  const cityId = conversation ? conversation.cityId : get(pendingCityIdAtom);
  return cityId === null ? undefined : findCity(cityId);
});

/** Starts a new conversation, unless the active one is already about the city. Ignores an unknown `cityId`. */
export const attachCityAtom = atom(null, (get, set, cityId: string) => {
  if (findCity(cityId) && get(attachedCityAtom)?.id !== cityId) {
    set(openConversationAtom, null);
    set(pendingCityIdAtom, cityId);
  }
});

export const detachCityAtom = atom(null, (get, set) => {
  const conversation = get(activeConversationAtom);
  set(pendingCityIdAtom, null);
  if (conversation) {
    set(saveConversationAtom, {...conversation, cityId: null});
  }
});
