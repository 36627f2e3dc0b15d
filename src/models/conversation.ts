import * as v from 'valibot';

import {createUuid} from '@/utils/createUuid';

import {AI_FAILURES} from './aiFailure';

export const MAX_QUESTION_LENGTH = 2000;
const MAX_TITLE_LENGTH = 40;

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

const messageSchema = v.object({
  id: v.string(),
  role: v.picklist(['user', 'assistant']),
  text: v.string(),
  createdAt: timestampSchema,
  status: v.picklist(['sending', 'sent', 'failed']),
  /** Present when `status` is `failed`. */
  failure: v.optional(v.picklist(AI_FAILURES)),
  /** True for a reply that reached the output limit. */
  isTruncated: v.optional(v.boolean()),
});

/** Leaves the messages unchecked and out of its output, which keeps a long list quick and small. */
export const conversationSummarySchema = v.object({
  id: v.string(),
  title: v.string(),
  cityId: v.nullable(v.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** Accepts whatever the summary schema does, so every listed conversation opens. An invalid message is left out. */
export const conversationSchema = v.object({
  ...conversationSummarySchema.entries,
  messages: v.pipe(
    v.fallback(v.array(v.unknown()), []),
    v.transform(values => values.filter(value => v.is(messageSchema, value))),
  ),
});

export type Message = v.InferOutput<typeof messageSchema>;
export type ConversationSummary = v.InferOutput<
  typeof conversationSummarySchema
>;
export type Conversation = v.InferOutput<typeof conversationSchema>;

/** Counts code points, so that an emoji is one character, and ignores surrounding whitespace. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function isValidQuestion(text: string): boolean {
  const characterCount = countCharacters(text);
  return characterCount >= 1 && characterCount <= MAX_QUESTION_LENGTH;
}

export function createConversation(
  firstQuestion: string,
  cityId: string | null,
): Conversation {
  const createdAt = new Date().toISOString();
  const title = Array.from(firstQuestion.replace(/\s+/g, ' '))
    .slice(0, MAX_TITLE_LENGTH)
    .join('');
  return {
    id: createUuid(),
    title,
    cityId,
    createdAt,
    updatedAt: createdAt,
    messages: [],
  };
}

/** Adds an ellipsis to a title that reached the limit. */
export function formatTitle({title}: ConversationSummary): string {
  return Array.from(title).length < MAX_TITLE_LENGTH
    ? title
    : `${title.trimEnd()}…`;
}

export function appendMessage(
  conversation: Conversation,
  fields: Omit<Message, 'id' | 'createdAt'>,
): Conversation {
  const createdAt = new Date().toISOString();
  return {
    ...conversation,
    updatedAt: createdAt,
    messages: [
      ...conversation.messages,
      {id: createUuid(), createdAt, ...fields},
    ],
  };
}

/** Gives the question that awaits its reply, if there is one, its final status. */
export function settleQuestion(
  conversation: Conversation,
  outcome: Pick<Message, 'status' | 'failure'>,
): Conversation {
  return {
    ...conversation,
    messages: conversation.messages.map(message =>
      message.status === 'sending' ? {...message, ...outcome} : message,
    ),
  };
}
