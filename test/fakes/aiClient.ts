export const FAKE_REPLY_TEXT = 'Sample reply';

/**
 * `outcome` is 'reply', 'hang' or an AiFailure such as 'invalidApiKey' or 'rateLimited'.
 * A hanging call stays pending until `resolvePendingCalls`.
 */
export function createFakeAiClient(outcome = 'reply') {
  const pendingResolvers = [];

  async function waitForFailure() {
    const callOutcome =
      outcome === 'hang'
        ? await new Promise(resolve => pendingResolvers.push(resolve))
        : outcome;
    return callOutcome === 'reply' ? null : callOutcome;
  }

  return {
    ask: jest.fn(async () => {
      const failure = await waitForFailure();
      return failure ? {failure} : {text: FAKE_REPLY_TEXT, isTruncated: false};
    }),
    validateKey: jest.fn(waitForFailure),
    setOutcome(value) {
      outcome = value;
    },
    resolvePendingCalls(callOutcome = 'reply') {
      pendingResolvers.splice(0).forEach(resolve => resolve(callOutcome));
    },
  };
}
