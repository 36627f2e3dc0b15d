import fc from 'fast-check';

import {showToast} from '@/utils/showToast';

import {createChatSession} from '../../test/createChatSession';
import {FAKE_REPLY_TEXT} from '../../test/fakes/aiClient';
import {encodeStoredValue} from '../../test/fakes/stores';
import {
  activeConversationAtom,
  openConversationAtom,
} from './activeConversation';
import {clearConversationsAtom, deleteConversationAtom} from './conversations';

jest.mock('@/utils/showToast');

const WRITE_FAILURE_MESSAGE =
  "Couldn't save that. Check your phone's free space.";

let session;
let conversationStore;
let parisId;
let romeId;

beforeEach(async () => {
  jest.useFakeTimers();
  const firstSession = createChatSession();
  parisId = await firstSession.startConversation('Paris?');
  jest.advanceTimersByTime(1000);
  romeId = await firstSession.startConversation('Rome?');
  jest.advanceTimersByTime(1000);
  jest.clearAllMocks();
  session = createChatSession(firstSession.services);
  ({conversationStore} = session.services);
});

afterEach(() => jest.useRealTimers());

function getKey(conversationId) {
  return `conversation:${conversationId}`;
}

function changeStoredConversation(conversationId, changes) {
  const key = getKey(conversationId);
  const {value} = JSON.parse(conversationStore.values.get(key));
  conversationStore.values.set(key, encodeStoredValue({...value, ...changes}));
}

function throwDiskError() {
  throw new Error('No space left on device');
}

it('resumes the active conversation without reading another', () => {
  expect(session.getMessages()[0].text).toBe('Rome?');
  expect(conversationStore.getString.mock.calls).toEqual([[getKey(romeId)]]);
});

it('writes only its own conversation when a message is saved', async () => {
  await session.askQuestion('When?');

  const writtenKeys = conversationStore.set.mock.calls.map(([key]) => key);
  expect(writtenKeys).toEqual([getKey(romeId), getKey(romeId)]);
  expect(session.services.appStore.set).not.toHaveBeenCalled();
});

it('lists the most recently updated conversation first', async () => {
  expect(session.getTitles()).toEqual(['Rome?', 'Paris?']);
  session.store.set(openConversationAtom, parisId);

  await session.askQuestion('When?');

  expect(session.getTitles()).toEqual(['Paris?', 'Rome?']);
});

it('reads the stored list once', async () => {
  session.getTitles();
  await session.askQuestion('When?');

  session.getTitles();

  expect(conversationStore.getAllKeys).toHaveBeenCalledTimes(1);
});

it('keeps a conversation deleted after a relaunch', () => {
  session.store.set(deleteConversationAtom, romeId);

  expect(createChatSession(session.services).getTitles()).toEqual(['Paris?']);
});

it('shows a new conversation after the active one is deleted', () => {
  session.store.set(deleteConversationAtom, romeId);

  expect(session.store.get(activeConversationAtom)).toBeNull();
});

it('erases the whole store when all conversations are cleared', () => {
  session.getTitles();

  session.store.set(clearConversationsAtom);

  expect(conversationStore.eraseAll).toHaveBeenCalled();
  expect(session.getTitles()).toEqual([]);
});

describe('corrupt data', () => {
  it('hides only the corrupt conversation', () => {
    conversationStore.values.set(getKey(romeId), '{"version":1,"val');

    expect(session.getTitles()).toEqual(['Paris?']);
  });

  it('hides only the corrupt message', () => {
    const [question] = createChatSession(session.services).getMessages();
    changeStoredConversation(romeId, {messages: [question, {text: 7}]});

    expect(session.getMessages()).toEqual([question]);
  });

  it('answers a question whatever a stored field holds', async () => {
    const storedText = conversationStore.values.get(getKey(romeId));
    const fieldArbitrary = fc.constantFrom(
      'id',
      'title',
      'cityId',
      'updatedAt',
      'messages',
    );
    await fc.assert(
      fc.asyncProperty(fieldArbitrary, fc.jsonValue(), async (field, value) => {
        conversationStore.values.set(getKey(romeId), storedText);
        changeStoredConversation(romeId, {[field]: value});
        const {store, askQuestion, getMessages, getTitles} = createChatSession(
          session.services,
        );
        store.set(openConversationAtom, romeId);

        await askQuestion('When?');

        expect(getMessages().at(-1).text).toBe(FAKE_REPLY_TEXT);
        expect(getTitles()).toContain('Paris?');
      }),
      {seed: 1},
    );
  });
});

describe('a failed write', () => {
  it('is reported, and the reply still shows', async () => {
    conversationStore.set.mockImplementation(throwDiskError);

    await session.askQuestion('When?');

    expect(showToast).toHaveBeenCalledWith(WRITE_FAILURE_MESSAGE);
    expect(session.getMessages()).toHaveLength(4);
  });

  it('is persisted by the next write', async () => {
    conversationStore.set.mockImplementationOnce(throwDiskError);

    await session.askQuestion('When?');

    expect(createChatSession(session.services).getMessages()).toHaveLength(4);
  });

  it.each([
    ['remove', deleteConversationAtom],
    ['eraseAll', clearConversationsAtom],
  ])(
    'in %s is reported, and the conversations stay listed',
    (method, actionAtom) => {
      conversationStore[method].mockImplementation(throwDiskError);

      session.store.set(actionAtom, romeId);

      expect(showToast).toHaveBeenCalledWith(WRITE_FAILURE_MESSAGE);
      expect(session.getTitles()).toEqual(['Rome?', 'Paris?']);
    },
  );
});
