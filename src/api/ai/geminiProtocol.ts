import {P, match} from 'ts-pattern';
import * as v from 'valibot';

import type {AiFailure} from '@/models/aiFailure';

import type {PostResponse} from '../postWithDeadline';
import type {AiMessage, AiResult} from './AiClient';
import type {Prompt, ProviderProtocol} from './ProviderProtocol';

interface Content {
  role: 'user' | 'model';
  parts: {text: string}[];
}

const partSchema = v.object({
  text: v.optional(v.string(), ''),
  thought: v.optional(v.boolean()),
});

const candidateSchema = v.object({
  content: v.optional(v.object({parts: v.optional(v.array(partSchema), [])})),
  finishReason: v.optional(v.string(), 'STOP'),
});

const replySchema = v.object({
  candidates: v.optional(v.array(candidateSchema), []),
  promptFeedback: v.optional(v.object({blockReason: v.optional(v.string())})),
});

const errorDetailsSchema = v.object({
  error: v.object({
    details: v.array(
      v.object({
        reason: v.optional(v.string()),
        violations: v.optional(
          v.array(v.object({quotaId: v.optional(v.string(), '')})),
          [],
        ),
      }),
    ),
  }),
});

/** Gemini expects alternating roles, so adjacent messages of one role share a content. */
function createContents(messages: AiMessage[]): Content[] {
  const contents: Content[] = [];
  for (const message of messages) {
    const role = message.role === 'user' ? 'user' : 'model';
    const previousContent = contents.at(-1);
    if (previousContent?.role === role) {
      previousContent.parts.push({text: message.text});
    } else {
      contents.push({role, parts: [{text: message.text}]});
    }
  }
  return contents;
}

function createBody(_model: string, prompt: Prompt): object {
  const {instruction, messages, maxOutputTokens} = prompt;
  return {
    systemInstruction: instruction && {parts: [{text: instruction}]},
    contents: createContents(messages),
    generationConfig: {maxOutputTokens},
  };
}

function parseReply(body: unknown): AiResult {
  const reply = v.safeParse(replySchema, body);
  if (!reply.success) {
    return {failure: 'unexpectedResponse'};
  }
  const [candidate] = reply.output.candidates;
  if (!candidate) {
    const isBlocked = reply.output.promptFeedback?.blockReason !== undefined;
    return {failure: isBlocked ? 'blockedReply' : 'emptyReply'};
  }
  const isTruncated = candidate.finishReason === 'MAX_TOKENS';
  if (candidate.finishReason !== 'STOP' && !isTruncated) {
    return {failure: 'blockedReply'};
  }
  const text = candidate.content?.parts
    .filter(part => !part.thought)
    .map(part => part.text)
    .join('')
    .trim();
  return text ? {text, isTruncated} : {failure: 'emptyReply'};
}

function classifyError(response: PostResponse): AiFailure | undefined {
  const error = v.safeParse(errorDetailsSchema, response.body);
  const details = error.success ? error.output.error.details : [];
  if (details.some(({reason}) => reason === 'API_KEY_INVALID')) {
    return 'invalidApiKey';
  }
  const violations = details.flatMap(detail => detail.violations);
  if (violations.some(({quotaId}) => quotaId.includes('PerDay'))) {
    return 'dailyLimitReached';
  }
  return match(response)
    .returnType<AiFailure | undefined>()
    .with({body: {error: {status: 'PERMISSION_DENIED'}}}, () => 'invalidApiKey')
    .with(
      P.union({body: {error: {status: 'FAILED_PRECONDITION'}}}, {status: 403}),
      () => 'regionBlocked',
    )
    .otherwise(() => undefined);
}

export const GEMINI_PROTOCOL: ProviderProtocol = {
  models: ['gemini-flash-lite-latest', 'gemini-3.5-flash-lite'],
  // Thinking tokens count against this limit.
  maxOutputTokens: 4096,
  getPath: model => `/models/${model}:generateContent`,
  createHeaders: key => ({'x-goog-api-key': key}),
  createBody,
  parseReply,
  classifyError,
};
