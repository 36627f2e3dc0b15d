import {act, screen} from '@testing-library/react-native';
import {inspect} from 'node:util';

import {createAiClients} from '@/api/ai/createAiClients';

import {TEST_API_KEYS} from '../dev/testKeys';
import {
  NO_KEY_PROMPT,
  createServicesWithKey,
  pressButtonTwice,
  sendQuestion,
  submitKey,
  typeText,
} from './aiSteps';
import {createFakeServices} from './createFakeServices';
import {pressButton, pressControl, renderApp} from './renderApp';
import {startStubServer} from './startStubServer';

const KEY = TEST_API_KEYS.primary;
const REFUSAL_MESSAGE = 'Your key was refused — check it in Settings';
const KEYSTORE_ERROR = new Error('Keystore failure');

let services;

beforeEach(() => {
  services = createFakeServices();
});

function getStoredSecrets() {
  return Object.fromEntries(services.secureStore.values);
}

describe.each([
  ['Groq', TEST_API_KEYS.primary],
  ['Gemini', TEST_API_KEYS.alternate],
])('with the %s client over HTTP', (providerName, key) => {
  let server;
  let scenario;

  beforeEach(async () => {
    server = await startStubServer();
    services.aiClients = createAiClients({
      secureStore: services.secureStore,
      getBaseUrl: () => server.getUrl('ai', scenario),
    });
  });

  afterEach(() => {
    jest.restoreAllMocks();
    return server.close();
  });

  async function submitProviderKey() {
    await pressControl('radio', providerName);
    await submitKey(key, providerName);
  }

  describe('acceptance check 12: AI key rules', () => {
    it('prompts for a key, then refuses an invalid one without saving it', async () => {
      scenario = '401';
      await renderApp('ai', services);
      expect(await screen.findByText(NO_KEY_PROMPT)).toBeOnTheScreen();

      await pressButton('Open Settings');
      await submitProviderKey();

      expect(await screen.findByText(REFUSAL_MESSAGE)).toBeOnTheScreen();
      expect(server.requests).toHaveLength(1);
      expect(getStoredSecrets()).toEqual({});
    });
  });

  it('does not blame the key for a dropped connection', async () => {
    scenario = 'offline';
    await renderApp('settings', services);

    await submitProviderKey();

    expect(
      await screen.findByText(/Couldn't reach the AI service/),
    ).toBeOnTheScreen();
  });

  it('puts the key in no plain store, URL, body, log or screen', async () => {
    const logSpies = ['log', 'info', 'debug', 'warn', 'error'].map(method =>
      jest.spyOn(console, method),
    );
    scenario = 'ok';
    await renderApp('settings', services);
    await submitProviderKey();
    await pressButton('Open the AI guide');
    scenario = 'offline';
    await sendQuestion('Where?');
    await screen.findByText(/Couldn't reach the AI service/);
    scenario = 'ok';
    await pressButton('Retry');
    await screen.findByText('Sample answer');

    const outputs = [
      services.appStore.set.mock.calls,
      services.conversationStore.set.mock.calls,
      server.requests.map(({path, body}) => [path, body]),
      logSpies.map(spy => spy.mock.calls),
    ];
    expect(
      inspect(outputs, {depth: null, maxStringLength: null}),
    ).not.toContain(key);
    expect(
      screen.queryByDisplayValue(key, {includeHiddenElements: true}),
    ).toBeNull();
  });
});

describe('without a saved key', () => {
  let client;

  beforeEach(() => {
    client = services.aiClients.primary;
    return renderApp('settings', services);
  });

  it('saves a pasted key without its surrounding whitespace', async () => {
    await submitKey(` ${KEY}\n`);

    expect(getStoredSecrets()).toEqual({'aiKey.primary': KEY});
    expect(screen.getByText('Groq key saved')).toBeOnTheScreen();
  });

  it('masks the key until it is revealed', async () => {
    await typeText('Groq key', KEY);
    expect(screen.getByLabelText('Groq key')).toHaveProp(
      'secureTextEntry',
      true,
    );

    await pressButton('Show key');

    expect(screen.getByLabelText('Groq key')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });

  it('names the rule that a key fails and makes no test call', async () => {
    await submitKey('short');

    expect(
      screen.getByText('A key has at least 20 characters'),
    ).toBeOnTheScreen();
    expect(client.validateKey).not.toHaveBeenCalled();
  });

  it('makes one test call on a double tap of Save', async () => {
    await typeText('Groq key', KEY);

    await pressButtonTwice('Save');

    expect(client.validateKey).toHaveBeenCalledTimes(1);
  });

  it('asks for a connection while offline', async () => {
    act(() => services.connectivity.setOnline(false));

    await submitKey(KEY);

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(client.validateKey).not.toHaveBeenCalled();
  });

  it('reports a failed secure store write and keeps the typed key', async () => {
    services.secureStore.setSecret.mockRejectedValue(KEYSTORE_ERROR);

    await submitKey(KEY);

    expect(screen.getByText(/couldn't store it/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Groq key')).toHaveDisplayValue(KEY);
  });

  it('saves a key for the provider that checked it, despite a switch', async () => {
    client.setOutcome('hang');
    await submitKey(KEY);
    await pressControl('radio', 'Gemini');

    await act(async () => client.resolvePendingCalls());

    expect(getStoredSecrets()).toEqual({'aiKey.primary': KEY});
  });

  it('states the recipient, its use of questions and the age limit', async () => {
    await pressControl('radio', 'Gemini');

    expect(
      screen.getByText(
        /18 or over.*send Google your questions.*Google may train/,
      ),
    ).toBeOnTheScreen();
  });

  it("links to the selected provider's key page", async () => {
    await pressControl('radio', 'Gemini');

    await pressControl('link', 'Get a free key');

    expect(services.links.openWebPage).toHaveBeenCalledWith(
      'https://aistudio.google.com/apikey',
    );
  });
});

describe('with a saved key', () => {
  beforeEach(() => {
    services = createServicesWithKey();
    return renderApp('settings', services);
  });

  async function removeKey() {
    await pressButton('Remove');
    await pressButton('Remove key');
  }

  it('replaces it with an accepted key', async () => {
    await submitKey(`${KEY}-new`);

    expect(getStoredSecrets()).toEqual({'aiKey.primary': `${KEY}-new`});
    expect(screen.getByText('Key replaced')).toBeOnTheScreen();
  });

  it('keeps it when its replacement is refused', async () => {
    services.aiClients.primary.setOutcome('invalidApiKey');

    await submitKey(`${KEY}-refused`);

    expect(getStoredSecrets()).toEqual({'aiKey.primary': KEY});
  });

  it('keeps it when the other provider gets a key', async () => {
    await pressControl('radio', 'Gemini');

    await submitKey(TEST_API_KEYS.alternate, 'Gemini');

    expect(getStoredSecrets()).toEqual({
      'aiKey.primary': KEY,
      'aiKey.alternate': TEST_API_KEYS.alternate,
    });
  });

  it('deletes it from the secure store on Remove', async () => {
    await removeKey();

    expect(getStoredSecrets()).toEqual({});
  });

  it('reports a failed removal and still shows the key as saved', async () => {
    services.secureStore.removeSecret.mockRejectedValue(KEYSTORE_ERROR);

    await removeKey();

    expect(
      screen.getByText("Couldn't remove your key. Try again."),
    ).toBeOnTheScreen();
    expect(screen.getByText('Groq key saved')).toBeOnTheScreen();
  });

  it('keeps the draft while the key is removed and added again', async () => {
    await pressButton('AI');
    await typeText('Question', 'Where?');
    await pressButton('Settings');
    await removeKey();
    await submitKey(KEY);

    await pressButton('Open the AI guide');

    expect(screen.getByLabelText('Question')).toHaveDisplayValue('Where?');
  });
});

it('keeps the attached city while the first key is added', async () => {
  await renderApp('ai?cityId=tokyo', services);
  await pressButton('Open Settings');
  await submitKey(KEY);

  await pressButton('Open the AI guide');

  expect(screen.getByRole('button', {name: 'Detach Tokyo'})).toBeOnTheScreen();
});

it('prompts for a key when the secure store cannot be read', async () => {
  services.secureStore.getSecret.mockRejectedValue(KEYSTORE_ERROR);

  await renderApp('ai', services);

  expect(await screen.findByText(NO_KEY_PROMPT)).toBeOnTheScreen();
});
