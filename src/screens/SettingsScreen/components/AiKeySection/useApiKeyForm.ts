import {useAtomValue, useSetAtom} from 'jotai';
import {useRef, useState} from 'react';
import {AccessibilityInfo, Keyboard} from 'react-native';
import * as v from 'valibot';

import {hasApiKeyAtoms, saveApiKeyAtom} from '@/atoms/apiKeys';
import {isOnlineAtom} from '@/atoms/connectivity';
import {apiKeySchema} from '@/models/apiKey';
import type {AiProvider} from '@/models/settings';
import {showToast} from '@/utils/showToast';

interface ApiKeyForm {
  keyText: string;
  errorMessage: string | null;
  isSaving: boolean;
  changeKeyText: (text: string) => void;
  submitKey: () => Promise<void>;
}

interface ProviderError {
  provider: AiProvider;
  message: string;
}

/** The text survives a change of `provider`, for a key pasted under the wrong one. An error shows only under its own. */
export function useApiKeyForm(provider: AiProvider): ApiKeyForm {
  const isOnline = useAtomValue(isOnlineAtom);
  const hasApiKey = useAtomValue(hasApiKeyAtoms[provider]);
  const saveApiKey = useSetAtom(saveApiKeyAtom);
  const [keyText, setKeyText] = useState('');
  const [error, setError] = useState<ProviderError | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  // The second tap of a double tap can arrive before `isSaving` renders.
  const isRequestPending = useRef(false);

  function showError(message: string): void {
    setError({provider, message});
    AccessibilityInfo.announceForAccessibility(message);
  }

  function changeKeyText(text: string): void {
    setKeyText(text);
    setError(null);
  }

  async function submitKey(): Promise<void> {
    if (isRequestPending.current) {
      return;
    }
    const key = v.safeParse(apiKeySchema, keyText);
    if (!key.success) {
      showError(key.issues[0].message);
      return;
    }
    if (!isOnline) {
      showError("You're offline. Connect to check and save your key.");
      return;
    }

    Keyboard.dismiss();
    setError(null);
    setIsSaving(true);
    isRequestPending.current = true;
    const failureMessage = await saveApiKey(provider, key.output);
    isRequestPending.current = false;
    setIsSaving(false);

    if (failureMessage) {
      showError(failureMessage);
      return;
    }
    setKeyText('');
    if (hasApiKey) {
      showToast('Key replaced');
    } else {
      // The card that appears confirms a first key; a toast would cover the chat's input on return.
      AccessibilityInfo.announceForAccessibility('Key saved');
    }
  }

  return {
    keyText,
    errorMessage: error?.provider === provider ? error.message : null,
    isSaving,
    changeKeyText,
    submitKey,
  };
}
