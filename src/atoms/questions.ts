import {atom} from 'jotai';

import {findCity} from '@/catalog/cities';
import {
  type Conversation,
  appendMessage,
  createConversation,
  isValidQuestion,
  settleQuestion,
} from '@/models/conversation';

import {
  activeConversationAtom,
  attachedCityAtom,
  openConversationAtom,
} from './activeConversation';
import {isOnlineAtom} from './connectivity';
import {readConversation, saveConversationAtom} from './conversations';
import {servicesAtom} from './services';
import {settingsAtom} from './settings';

/** The text of the input. It outlives the input, which unmounts while there is no key. */
export const draftAtom = atom('');

/** A conversation has one request at a time, which also makes a double tap harmless. */
export const canAskAtom = atom(
  get =>
    get(isOnlineAtom) &&
    get(activeConversationAtom)?.messages.at(-1)?.status !== 'sending',
);

const requestReplyAtom = atom(
  null,
  async (get, set, conversation: Conversation, question: string) => {
    const pendingConversation = appendMessage(conversation, {
      role: 'user',
      text: question,
      status: 'sending',
    });
    set(saveConversationAtom, pendingConversation);
    set(openConversationAtom, conversation.id);

    const client = get(servicesAtom).aiClients[get(settingsAtom).aiProvider];
    const city = conversation.cityId && findCity(conversation.cityId);
    const result = await client.ask(
      pendingConversation.messages
        .filter(({status}) => status !== 'failed')
        .map(({role, text}) => ({role, text})),
      city ? {name: city.name, country: city.country} : null,
    );

    // The user may have changed or deleted the conversation during the request.
    const currentConversation = readConversation(get, conversation.id);
    if (!currentConversation) {
      return;
    }
    set(
      saveConversationAtom,
      'failure' in result
        ? settleQuestion(currentConversation, {status: 'failed', ...result})
        : appendMessage(settleQuestion(currentConversation, {status: 'sent'}), {
            role: 'assistant',
            status: 'sent',
            ...result,
          }),
    );
  },
);

/** Asks in the active conversation, or in a new one. Resolves once the reply or the failure is saved. */
export const askQuestionAtom = atom(
  null,
  async (get, set, question: string) => {
    if (get(canAskAtom)) {
      const conversation =
        get(activeConversationAtom) ??
        createConversation(question, get(attachedCityAtom)?.id ?? null);
      await set(requestReplyAtom, conversation, question);
    }
  },
);

export const canSendDraftAtom = atom(
  get => get(canAskAtom) && isValidQuestion(get(draftAtom)),
);

export const sendDraftAtom = atom(null, async (get, set) => {
  if (get(canSendDraftAtom)) {
    const question = get(draftAtom).trim();
    set(draftAtom, '');
    await set(askQuestionAtom, question);
  }
});

/** Moves the failed question to the end of the active conversation, so that its reply follows it. */
export const retryQuestionAtom = atom(
  null,
  async (get, set, messageId: string) => {
    const conversation = get(activeConversationAtom);
    const question = conversation?.messages.find(({id}) => id === messageId);
    if (conversation && question && get(canAskAtom)) {
      const messages = conversation.messages.filter(({id}) => id !== messageId);
      await set(requestReplyAtom, {...conversation, messages}, question.text);
    }
  },
);
