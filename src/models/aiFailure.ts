/** Stored with a failed question, so a name may be added but not changed. */
export const AI_FAILURES = [
  'missingApiKey',
  'invalidApiKey',
  'rateLimited',
  'dailyLimitReached',
  'regionBlocked',
  'modelUnavailable',
  'overloaded',
  'emptyReply',
  'blockedReply',
  'unexpectedResponse',
  'timeout',
  'network',
  'interrupted',
] as const;

export type AiFailure = (typeof AI_FAILURES)[number];

export const AI_FAILURE_MESSAGES: Record<AiFailure, string> = {
  missingApiKey: "Couldn't find your key — add it in Settings",
  invalidApiKey: 'Your key was refused — check it in Settings',
  rateLimited: 'Rate limit reached, try again shortly',
  dailyLimitReached: 'Daily rate limit reached, try again in a few hours',
  regionBlocked: "This provider isn't available from your region or network",
  modelUnavailable:
    "This provider's models are unavailable — try the other provider or update the app",
  overloaded: 'The AI service is busy, try again shortly',
  emptyReply: 'The AI sent an empty answer',
  blockedReply: 'The AI declined to answer — try other wording',
  unexpectedResponse: 'The AI service sent an unexpected response',
  timeout: 'No answer after 30 seconds',
  network: "Couldn't reach the AI service — check your connection",
  interrupted: 'The app closed before the answer arrived',
};
