import {type WritableAtom, atom} from 'jotai';
import {atomWithDefault, unwrap} from 'jotai/utils';

import {AI_FAILURE_MESSAGES} from '@/models/aiFailure';
import {getApiKeySecretName} from '@/models/apiKey';
import type {AiProvider} from '@/models/settings';

import {servicesAtom} from './services';

type HasApiKeyAtom = WritableAtom<boolean | undefined, [boolean], void>;

function createHasApiKeyAtom(provider: AiProvider): HasApiKeyAtom {
  return unwrap(
    atomWithDefault<boolean | Promise<boolean>>(get =>
      get(servicesAtom)
        .secureStore.getSecret(getApiKeySecretName(provider))
        // An unreadable key counts as absent, so the user is asked for it again.
        .catch(() => null)
        .then(key => key !== null),
    ),
  );
}

/** Each is undefined until the secure store answers. No atom holds a key. */
export const hasApiKeyAtoms: Record<AiProvider, HasApiKeyAtom> = {
  primary: createHasApiKeyAtom('primary'),
  alternate: createHasApiKeyAtom('alternate'),
};

/** Stores `key` only if its test call succeeds. Resolves to a message for the user, or to null on success. */
export const saveApiKeyAtom = atom(
  null,
  async (
    get,
    set,
    provider: AiProvider,
    key: string,
  ): Promise<string | null> => {
    const {aiClients, secureStore} = get(servicesAtom);
    const failure = await aiClients[provider].validateKey(key);
    if (failure) {
      return AI_FAILURE_MESSAGES[failure];
    }
    try {
      await secureStore.setSecret(getApiKeySecretName(provider), key);
    } catch {
      return "Your key works, but your phone couldn't store it. Try again.";
    }
    set(hasApiKeyAtoms[provider], true);
    return null;
  },
);

/** Resolves to false when the secure store fails, and the key then stays. */
export const removeApiKeyAtom = atom(
  null,
  async (get, set, provider: AiProvider): Promise<boolean> => {
    const {secureStore} = get(servicesAtom);
    try {
      await secureStore.removeSecret(getApiKeySecretName(provider));
    } catch {
      return false;
    }
    set(hasApiKeyAtoms[provider], false);
    return true;
  },
);
