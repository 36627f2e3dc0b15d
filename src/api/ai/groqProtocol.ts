import {P, match} from 'ts-pattern';
import * as v from 'valibot';

import type {AiFailure} from '@/models/aiFailure';

import type {PostResponse} from '../postWithDeadline';
import type {AiResult} from './AiClient';
import type {Prompt, ProviderProtocol} from './ProviderProtocol';

const replySchema = v.object({
  choices: v.array(
    v.object({
      message: v.object({content: v.nullish(v.string(), '')}),
      finish_reason: v.nullish(v.string()),
    }),
  ),
});

function createBody(model: string, prompt: Prompt): object {
  const {instruction, messages, maxOutputTokens} = prompt;
  return {
    model,
    messages: [
      ...(instruction ? [{role: 'system', content: instruction}] : []),
      ...messages.map(({role, text}) => ({role, content: text})),
    ],
    max_completion_tokens: maxOutputTokens,
    reasoning_effort: 'low',
    include_reasoning: false,
  };
}

function parseReply(body: unknown): AiResult {
  const reply = v.safeParse(replySchema, body);
  if (!reply.success) {
    return {failure: 'unexpectedResponse'};
  }
  const [choice] = reply.output.choices;
  const text = choice?.message.content.trim();
  return text
    ? {text, isTruncated: choice?.finish_reason === 'length'}
    : {failure: 'emptyReply'};
}

function classifyError(response: PostResponse): AiFailure | undefined {
  return match(response)
    .returnType<AiFailure | undefined>()
    .with({status: 403}, () => 'regionBlocked')
    .with(
      {
        body: {
          error: {code: P.union('model_not_found', 'model_decommissioned')},
        },
      },
      () => 'modelUnavailable',
    )
    .with({body: {error: {code: 'rate_limit_exceeded'}}}, () => 'rateLimited')
    .otherwise(() => undefined);
}

export const GROQ_PROTOCOL: ProviderProtocol = {
  models: ['openai/gpt-oss-120b', 'openai/gpt-oss-20b'],
  // The free tier counts the requested output against its tokens per minute.
  maxOutputTokens: 1500,
  getPath: () => '/chat/completions',
  createHeaders: key => ({Authorization: `Bearer ${key}`}),
  createBody,
  parseReply,
  classifyError,
};
