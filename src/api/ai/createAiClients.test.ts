import {getApiKeySecretName} from '@/models/apiKey';

import {SAMPLE_REPLY} from '../../../dev/stubs/aiSampleReply';
import {TEST_API_KEYS} from '../../../dev/testKeys';
import {createMemorySecureStore} from '../../../test/fakes/stores';
import {startStubServer} from '../../../test/startStubServer';
import {createAiClients} from './createAiClients';

const INSTRUCTION =
  'You are the guide in a travel reference app. Answer questions about cities, postal codes, banks, travel plans and local culture. ' +
  'Be brief, answer in the language of the question, and use simple Markdown without HTML or images. ' +
  'Never guess a phone number, address, postal code or bank code: say when you are unsure, and advise checking such details with their source.';
const TOKYO = {name: 'Tokyo', country: 'Japan'};
const TOKYO_INSTRUCTION = `${INSTRUCTION}\n\nThe questions are about Tokyo, Japan.`;
const QUESTION = {role: 'user', text: 'Do I need cash?'};
const MESSAGES = [
  {role: 'user', text: 'Where should I go?'},
  {role: 'assistant', text: 'Asakusa'},
  QUESTION,
];

let server;
let secureStore;

beforeEach(async () => {
  server = await startStubServer();
  secureStore = createMemorySecureStore();
  for (const [provider, key] of Object.entries(TEST_API_KEYS)) {
    secureStore.values.set(getApiKeySecretName(provider), key);
  }
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  return server.close();
});

/** Request n meets scenario n, and the last scenario repeats. */
function createClient(provider, ...scenarios) {
  const getBaseUrl = () =>
    server.getUrl('ai', scenarios[server.requests.length] ?? scenarios.at(-1));
  return createAiClients({secureStore, getBaseUrl})[provider];
}

function getRequestBodies() {
  return server.requests.map(request => JSON.parse(request.body));
}

async function waitForRequestCount(requestCount) {
  while (server.requests.length < requestCount) {
    await new Promise(setImmediate);
  }
}

function useFakeDeadlineTimers() {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
}

describe('Groq', () => {
  it('sends the instruction, the city, the messages and nothing else', async () => {
    await createClient('primary', 'ok').ask(MESSAGES, TOKYO);

    expect(getRequestBodies()).toEqual([
      {
        model: 'openai/gpt-oss-120b',
        messages: [
          {role: 'system', content: TOKYO_INSTRUCTION},
          {role: 'user', content: 'Where should I go?'},
          {role: 'assistant', content: 'Asakusa'},
          {role: 'user', content: 'Do I need cash?'},
        ],
        max_completion_tokens: 1500,
        reasoning_effort: 'low',
        include_reasoning: false,
      },
    ]);
  });

  it('sends the fixed instruction alone when no city is attached', async () => {
    await createClient('primary', 'ok').ask([QUESTION], null);

    expect(getRequestBodies()[0].messages[0].content).toBe(INSTRUCTION);
  });

  it('sends the question with the last 10 messages of a longer conversation', async () => {
    const messages = Array.from({length: 21}, (_, index) => ({
      role: index % 2 === 0 ? 'user' : 'assistant',
      text: String(index),
    }));

    await createClient('primary', 'ok').ask(messages, null);

    const [, ...sentMessages] = getRequestBodies()[0].messages;
    expect(sentMessages.map(({content}) => Number(content))).toEqual([
      10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20,
    ]);
  });

  it('sends its own key as a bearer token', async () => {
    await createClient('primary', 'ok').ask([QUESTION], null);

    expect(server.requests[0]).toMatchObject({
      path: '/chat/completions',
      headers: {authorization: `Bearer ${TEST_API_KEYS.primary}`},
    });
  });

  it('validates the given key with one small request', async () => {
    await createClient('primary', 'ok').validateKey('candidate');

    expect(server.requests[0].headers.authorization).toBe('Bearer candidate');
    expect(getRequestBodies()).toMatchObject([
      {messages: [{role: 'user', content: 'Hello'}], max_completion_tokens: 16},
    ]);
  });

  it('tries its models in order', async () => {
    await createClient('primary', 'modelUnavailable').ask([QUESTION], null);

    expect(getRequestBodies().map(body => body.model)).toEqual([
      'openai/gpt-oss-120b',
      'openai/gpt-oss-20b',
    ]);
  });

  it.each([
    ['413', 'rateLimited'],
    ['modelDecommissioned', 'modelUnavailable'],
  ])('reports the %s response as %s', async (scenario, failure) => {
    const result = await createClient('primary', scenario).ask(
      [QUESTION],
      null,
    );

    expect(result).toEqual({failure});
  });
});

describe('Gemini', () => {
  it('sends the instruction, the city, the messages and nothing else', async () => {
    await createClient('alternate', 'ok').ask(MESSAGES, TOKYO);

    expect(getRequestBodies()).toEqual([
      {
        systemInstruction: {parts: [{text: TOKYO_INSTRUCTION}]},
        contents: [
          {role: 'user', parts: [{text: 'Where should I go?'}]},
          {role: 'model', parts: [{text: 'Asakusa'}]},
          {role: 'user', parts: [{text: 'Do I need cash?'}]},
        ],
        generationConfig: {maxOutputTokens: 4096},
      },
    ]);
  });

  it('merges adjacent messages of one role', async () => {
    await createClient('alternate', 'ok').ask([MESSAGES[0], QUESTION], null);

    expect(getRequestBodies()[0].contents).toEqual([
      {
        role: 'user',
        parts: [{text: 'Where should I go?'}, {text: 'Do I need cash?'}],
      },
    ]);
  });

  it('sends its own key in the x-goog-api-key header', async () => {
    await createClient('alternate', 'ok').ask([QUESTION], null);

    expect(server.requests[0].headers['x-goog-api-key']).toBe(
      TEST_API_KEYS.alternate,
    );
  });

  it('validates the given key with one small request', async () => {
    await createClient('alternate', 'ok').validateKey('candidate');

    expect(server.requests[0].headers['x-goog-api-key']).toBe('candidate');
    expect(getRequestBodies()).toEqual([
      {
        contents: [{role: 'user', parts: [{text: 'Hello'}]}],
        generationConfig: {maxOutputTokens: 16},
      },
    ]);
  });

  it('tries its models in order', async () => {
    await createClient('alternate', 'modelUnavailable').ask([QUESTION], null);

    expect(server.requests.map(request => request.path)).toEqual([
      '/models/gemini-flash-lite-latest:generateContent',
      '/models/gemini-3.5-flash-lite:generateContent',
    ]);
  });

  it.each([
    ['unauthenticated', 'invalidApiKey'],
    ['permissionDenied', 'invalidApiKey'],
    ['dailyLimit', 'dailyLimitReached'],
    ['noCandidates', 'emptyReply'],
    ['blockedPrompt', 'blockedReply'],
    ['blockedReply', 'blockedReply'],
  ])('reports the %s response as %s', async (scenario, failure) => {
    const result = await createClient('alternate', scenario).ask(
      [QUESTION],
      null,
    );

    expect(result).toEqual({failure});
  });
});

describe.each(['primary', 'alternate'])('the %s client', provider => {
  function askQuestion(...scenarios) {
    return createClient(provider, ...scenarios).ask([QUESTION], null);
  }

  it('returns the text of the reply alone', async () => {
    expect(await askQuestion('ok')).toEqual({
      text: SAMPLE_REPLY,
      isTruncated: false,
    });
  });

  it('marks a reply that reached the output limit', async () => {
    expect(await askQuestion('truncated')).toMatchObject({isTruncated: true});
  });

  it('gets the reply from the next model when the first is unavailable', async () => {
    expect(await askQuestion('modelUnavailable', 'ok')).toMatchObject({
      text: SAMPLE_REPLY,
    });
  });

  it.each([
    ['400', 'unexpectedResponse'],
    ['401', 'invalidApiKey'],
    ['429', 'rateLimited'],
    ['503', 'overloaded'],
    ['regionBlocked', 'regionBlocked'],
    ['html403', 'regionBlocked'],
    ['modelUnavailable', 'modelUnavailable'],
    ['empty', 'emptyReply'],
    ['html', 'unexpectedResponse'],
    ['offline', 'network'],
  ])('reports the %s response as %s', async (scenario, failure) => {
    expect(await askQuestion(scenario)).toEqual({failure});
  });

  it('does not repeat a failed request', async () => {
    await askQuestion('503');

    expect(server.requests).toHaveLength(1);
  });

  it('times out after 30 s', async () => {
    useFakeDeadlineTimers();
    const onResult = jest.fn();
    const request = askQuestion('hang').then(onResult);
    await waitForRequestCount(1);

    await jest.advanceTimersByTimeAsync(29_999);
    expect(onResult).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    await request;

    expect(onResult).toHaveBeenCalledWith({failure: 'timeout'});
  });

  it('shares the 30 s between its models', async () => {
    useFakeDeadlineTimers();
    const request = askQuestion('modelUnavailable', 'hang');
    await waitForRequestCount(1);
    jest.advanceTimersByTime(20_000);
    await waitForRequestCount(2);

    jest.advanceTimersByTime(10_000);

    expect(await request).toEqual({failure: 'timeout'});
  });

  it('sends nothing when no key is stored', async () => {
    secureStore.values.delete(getApiKeySecretName(provider));

    expect(await askQuestion('ok')).toEqual({failure: 'missingApiKey'});
    expect(server.requests).toEqual([]);
  });

  it('reports a missing key when the secure store fails', async () => {
    secureStore.getSecret.mockRejectedValue(new Error('Keystore failure'));

    expect(await askQuestion('ok')).toEqual({failure: 'missingApiKey'});
  });

  it.each([
    ['ok', null],
    ['empty', null],
    ['401', 'invalidApiKey'],
    ['429', 'rateLimited'],
    ['html', 'unexpectedResponse'],
    ['offline', 'network'],
  ])('validates a key on the %s response as %s', async (scenario, failure) => {
    const client = createClient(provider, scenario);

    expect(await client.validateKey(TEST_API_KEYS[provider])).toBe(failure);
  });
});
