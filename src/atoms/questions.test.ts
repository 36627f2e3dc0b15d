import {createChatSession} from '../../test/createChatSession';
import {FAKE_REPLY_TEXT} from '../../test/fakes/aiClient';
import {
  activeConversationAtom,
  attachCityAtom,
  attachedCityAtom,
  detachCityAtom,
  openConversationAtom,
} from './activeConversation';
import {isOnlineAtom} from './connectivity';
import {clearConversationsAtom, deleteConversationAtom} from './conversations';
import {draftAtom, retryQuestionAtom, sendDraftAtom} from './questions';
import {settingsAtom} from './settings';

let session;
let store;
let client;

beforeEach(() => {
  session = createChatSession();
  ({store, client} = session);
});

function getMessageTexts() {
  return session.getMessages().map(({text}) => text);
}

/** Resolves to the id of the failed message. */
async function failQuestion(question) {
  client.setOutcome('rateLimited');
  await session.askQuestion(question);
  client.setOutcome('reply');
  return session.getMessages().at(-1).id;
}

/** Returns the conversation's id, and a function that delivers the reply. */
function startPendingQuestion() {
  client.setOutcome('hang');
  const request = session.askQuestion('Paris?');
  return {
    conversationId: store.get(activeConversationAtom).id,
    deliverReply() {
      client.resolvePendingCalls();
      return request;
    },
  };
}

describe('asking', () => {
  it('passes the earlier messages and the name and country of the city', async () => {
    store.set(attachCityAtom, 'tokyo');
    await session.askQuestion('Where?');

    await session.askQuestion('When?');

    expect(client.ask).toHaveBeenLastCalledWith(
      [
        {role: 'user', text: 'Where?'},
        {role: 'assistant', text: FAKE_REPLY_TEXT},
        {role: 'user', text: 'When?'},
      ],
      {name: 'Tokyo', country: 'Japan'},
    );
  });

  it('leaves failed questions out of the history', async () => {
    await failQuestion('Where?');

    await session.askQuestion('When?');

    expect(client.ask).toHaveBeenLastCalledWith(
      [{role: 'user', text: 'When?'}],
      null,
    );
  });

  it('uses the selected provider alone', async () => {
    store.set(settingsAtom, {aiProvider: 'alternate'});

    await session.askQuestion('Where?');

    expect(session.services.aiClients.alternate.ask).toHaveBeenCalled();
    expect(client.ask).not.toHaveBeenCalled();
  });

  it('keeps the draft unsent while offline', async () => {
    store.set(isOnlineAtom, false);
    store.set(draftAtom, 'Where?');

    await store.set(sendDraftAtom);

    expect(store.get(draftAtom)).toBe('Where?');
    expect(client.ask).not.toHaveBeenCalled();
  });

  it('keeps a draft that is typed while a question fails', async () => {
    const request = failQuestion('Where?');
    store.set(draftAtom, 'When?');

    await request;

    expect(store.get(draftAtom)).toBe('When?');
  });

  it('ignores a question while another is pending', () => {
    startPendingQuestion();

    session.askQuestion('Rome?');

    expect(getMessageTexts()).toEqual(['Paris?']);
  });
});

describe('retrying', () => {
  it('moves an older failed question to the end, before its reply', async () => {
    const messageId = await failQuestion('Where?');
    await session.askQuestion('When?');

    await store.set(retryQuestionAtom, messageId);

    expect(getMessageTexts()).toEqual([
      'When?',
      FAKE_REPLY_TEXT,
      'Where?',
      FAKE_REPLY_TEXT,
    ]);
  });
});

describe('a late reply', () => {
  it('is saved in its own conversation after a switch', async () => {
    const {conversationId, deliverReply} = startPendingQuestion();
    client.setOutcome('rateLimited');
    await session.startConversation('Rome?');

    await deliverReply();

    expect(getMessageTexts()).toEqual(['Rome?']);
    store.set(openConversationAtom, conversationId);
    expect(getMessageTexts()).toEqual(['Paris?', FAKE_REPLY_TEXT]);
  });

  it.each([
    ['deleted', deleteConversationAtom],
    ['cleared', clearConversationsAtom],
  ])('does not restore a %s conversation', async (_description, actionAtom) => {
    const {conversationId, deliverReply} = startPendingQuestion();
    store.set(actionAtom, conversationId);

    await deliverReply();

    expect(session.getTitles()).toEqual([]);
    expect(session.services.conversationStore.getAllKeys()).toEqual([]);
  });

  it('does not restore a detached city', async () => {
    store.set(attachCityAtom, 'paris');
    const {deliverReply} = startPendingQuestion();
    store.set(detachCityAtom);

    await deliverReply();

    expect(store.get(attachedCityAtom)).toBeUndefined();
  });
});

describe('attaching a city', () => {
  it('starts a new conversation for another city', async () => {
    await session.askQuestion('Where?');

    store.set(attachCityAtom, 'tokyo');

    expect(store.get(activeConversationAtom)).toBeNull();
  });

  it('continues a conversation about the same city', async () => {
    store.set(attachCityAtom, 'tokyo');
    await session.askQuestion('Where?');

    store.set(attachCityAtom, 'tokyo');

    expect(getMessageTexts()).toEqual(['Where?', FAKE_REPLY_TEXT]);
  });

  it('ignores an id that is not in the catalog', async () => {
    await session.askQuestion('Where?');

    store.set(attachCityAtom, 'atlantis');

    expect(getMessageTexts()).toEqual(['Where?', FAKE_REPLY_TEXT]);
  });
});
