import {SAMPLE_REPLY} from './aiSampleReply.ts';

/** A string body is sent as HTML, and an object as JSON. */
export interface StubResponse {
  status: number;
  body: object | string;
}

/** Responses by scenario. */
export type StubResponses = Partial<Record<string, StubResponse>>;

const TRUNCATED_REPLY = 'Sample answer that stops in the middle of a';
const HTML_PAGE = '<!doctype html><title>Sample page</title>';

function createGroqReply(content: string, finishReason: string): StubResponse {
  const message = {role: 'assistant', content};
  return {
    status: 200,
    body: {choices: [{index: 0, message, finish_reason: finishReason}]},
  };
}

function createGroqError(status: number, code?: string): StubResponse {
  return {status, body: {error: {message: 'Sample error', code}}};
}

export const GROQ_RESPONSES: StubResponses = {
  ok: createGroqReply(SAMPLE_REPLY, 'stop'),
  truncated: createGroqReply(TRUNCATED_REPLY, 'length'),
  empty: createGroqReply('', 'length'),
  400: createGroqError(400),
  401: createGroqError(401, 'invalid_api_key'),
  413: createGroqError(413, 'rate_limit_exceeded'),
  429: createGroqError(429, 'rate_limit_exceeded'),
  503: createGroqError(503),
  regionBlocked: createGroqError(403),
  modelUnavailable: createGroqError(404, 'model_not_found'),
  modelDecommissioned: createGroqError(400, 'model_decommissioned'),
  html: {status: 200, body: HTML_PAGE},
  html403: {status: 403, body: HTML_PAGE},
};

function createGeminiReply(text: string, finishReason: string): StubResponse {
  const parts = [{text: 'Sample thought', thought: true}, {text}];
  return {
    status: 200,
    body: {candidates: [{content: {role: 'model', parts}, finishReason}]},
  };
}

function createGeminiError(
  code: number,
  status: string,
  details?: object[],
): StubResponse {
  return {
    status: code,
    body: {error: {code, message: 'Sample error', status, details}},
  };
}

function createGeminiQuotaError(quotaId: string): StubResponse {
  return createGeminiError(429, 'RESOURCE_EXHAUSTED', [
    {violations: [{quotaId}]},
  ]);
}

export const GEMINI_RESPONSES: StubResponses = {
  ok: createGeminiReply(SAMPLE_REPLY, 'STOP'),
  truncated: createGeminiReply(TRUNCATED_REPLY, 'MAX_TOKENS'),
  empty: createGeminiReply('', 'MAX_TOKENS'),
  noCandidates: {status: 200, body: {usageMetadata: {promptTokenCount: 1}}},
  blockedPrompt: {status: 200, body: {promptFeedback: {blockReason: 'SAFETY'}}},
  blockedReply: createGeminiReply(TRUNCATED_REPLY, 'SAFETY'),
  400: createGeminiError(400, 'INVALID_ARGUMENT'),
  // Gemini's usual refusal of a key has the status 400.
  401: createGeminiError(400, 'INVALID_ARGUMENT', [
    {reason: 'API_KEY_INVALID'},
  ]),
  unauthenticated: createGeminiError(401, 'UNAUTHENTICATED'),
  permissionDenied: createGeminiError(403, 'PERMISSION_DENIED'),
  429: createGeminiQuotaError('GenerateRequestsPerMinutePerProjectPerModel'),
  dailyLimit: createGeminiQuotaError(
    'GenerateRequestsPerDayPerProjectPerModel',
  ),
  503: createGeminiError(503, 'UNAVAILABLE'),
  regionBlocked: createGeminiError(400, 'FAILED_PRECONDITION'),
  modelUnavailable: createGeminiError(404, 'NOT_FOUND'),
  html: {status: 200, body: HTML_PAGE},
  html403: {status: 403, body: HTML_PAGE},
};
