import {
  activeConversationAtom,
  openConversationAtom,
} from '@/atoms/activeConversation';
import {conversationSummariesAtom} from '@/atoms/conversations';
import {askQuestionAtom} from '@/atoms/questions';
import {createAtomStore} from '@/atoms/services';

import {createFakeServices} from './createFakeServices';

/** One launch of the chat's atoms, without components. Passing an earlier session's `services` relaunches. */
export function createChatSession(services = createFakeServices()) {
  const store = createAtomStore(services);
  const askQuestion = question => store.set(askQuestionAtom, question);
  return {
    services,
    store,
    client: services.aiClients.primary,
    askQuestion,
    /** Resolves to the id of the new conversation. */
    async startConversation(question) {
      store.set(openConversationAtom, null);
      await askQuestion(question);
      return store.get(activeConversationAtom).id;
    },
    getMessages: () => store.get(activeConversationAtom).messages,
    getTitles: () =>
      store.get(conversationSummariesAtom).map(({title}) => title),
  };
}
