import {act, fireEvent, screen} from '@testing-library/react-native';

import {getApiKeySecretName} from '@/models/apiKey';

import {TEST_API_KEYS} from '../dev/testKeys';
import {createFakeServices} from './createFakeServices';
import {pressButton} from './renderApp';

export const NO_KEY_PROMPT =
  'Add your free key in Settings to use the AI guide';

/** Fake services whose secure store holds a Groq key. */
export function createServicesWithKey(overrides) {
  const services = createFakeServices(overrides);
  services.secureStore.values.set(
    getApiKeySecretName('primary'),
    TEST_API_KEYS.primary,
  );
  return services;
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function sendQuestion(question) {
  await typeText('Question', question);
  await pressButton('Send');
}

export async function submitKey(key, providerName = 'Groq') {
  await typeText(`${providerName} key`, key);
  await pressButton('Save');
}

/** Both presses arrive before the next render. */
export async function pressButtonTwice(name) {
  const button = await screen.findByRole('button', {name});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
