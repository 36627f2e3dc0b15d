import {type Getter, atom} from 'jotai';
import {atomWithDefault} from 'jotai/utils';

import {
  type Conversation,
  type ConversationSummary,
  conversationSchema,
  conversationSummarySchema,
  settleQuestion,
} from '@/models/conversation';

import {servicesAtom} from './services';
import {
  attemptStoreChange,
  readStoredValue,
  readStoredValues,
  removeStoredValue,
  writeStoredValue,
} from './storedValue';

const KEY_PREFIX = 'conversation:';

/** The conversations saved since launch, by id, which take precedence over storage. Null marks a deleted one. */
const changedConversationsAtom = atom(new Map<string, Conversation | null>());

/** Read once, when the list first opens. */
const storedSummariesAtom = atomWithDefault<ConversationSummary[]>(get =>
  readStoredValues(
    get(servicesAtom).conversationStore,
    KEY_PREFIX,
    conversationSummarySchema,
  ),
);

/** Returns null when no conversation has `id`. */
export function readConversation(get: Getter, id: string): Conversation | null {
  const changedConversation = get(changedConversationsAtom).get(id);
  if (changedConversation !== undefined) {
    return changedConversation;
  }
  const storedConversation = readStoredValue(
    get(servicesAtom).conversationStore,
    KEY_PREFIX + id,
    conversationSchema,
  );
  // Unchanged since launch, so a question that is still `sending` lost its request when the app closed.
  return storedConversation
    ? settleQuestion(storedConversation, {
        status: 'failed',
        failure: 'interrupted',
      })
    : null;
}

/** The most recently updated first. */
export const conversationSummariesAtom = atom<ConversationSummary[]>(get => {
  const changedConversations = get(changedConversationsAtom);
  return [
    ...get(storedSummariesAtom).filter(({id}) => !changedConversations.has(id)),
    ...changedConversations.values(),
  ]
    .filter(summary => summary !== null)
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
});

/** The change applies until the app closes even when its write fails, so that a full disk hides no reply. */
export const saveConversationAtom = atom(
  null,
  (get, set, conversation: Conversation) => {
    const {conversationStore} = get(servicesAtom);
    writeStoredValue(
      conversationStore,
      KEY_PREFIX + conversation.id,
      conversation,
    );
    set(changedConversationsAtom, conversations =>
      new Map(conversations).set(conversation.id, conversation),
    );
  },
);

export const deleteConversationAtom = atom(null, (get, set, id: string) => {
  const {conversationStore} = get(servicesAtom);
  if (removeStoredValue(conversationStore, KEY_PREFIX + id)) {
    set(changedConversationsAtom, conversations =>
      new Map(conversations).set(id, null),
    );
  }
});

export const clearConversationsAtom = atom(null, (get, set) => {
  const {conversationStore} = get(servicesAtom);
  if (attemptStoreChange(() => conversationStore.eraseAll())) {
    set(storedSummariesAtom, []);
    set(changedConversationsAtom, new Map());
  }
});
