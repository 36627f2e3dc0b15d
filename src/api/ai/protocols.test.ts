import fc from 'fast-check';

import {AI_FAILURES} from '@/models/aiFailure';

import {GEMINI_PROTOCOL} from './geminiProtocol';
import {GROQ_PROTOCOL} from './groqProtocol';

const RUN_OPTIONS = {seed: 1, numRuns: 500};

/** A record of the given shape in which any field may be absent or be arbitrary JSON. */
function createLooseRecord(fields) {
  return fc.oneof(
    {arbitrary: fc.record(fields, {requiredKeys: []}), weight: 5},
    fc.jsonValue({maxDepth: 2}),
  );
}

function createLooseArray(fields) {
  return fc.array(createLooseRecord(fields), {maxLength: 2});
}

const bodyArbitrary = createLooseRecord({
  choices: createLooseArray({
    message: createLooseRecord({content: fc.string()}),
    finish_reason: fc.constantFrom('stop', 'length', null),
  }),
  candidates: createLooseArray({
    content: createLooseRecord({
      parts: createLooseArray({text: fc.string(), thought: fc.boolean()}),
    }),
    finishReason: fc.constantFrom('STOP', 'MAX_TOKENS', 'SAFETY'),
  }),
  error: createLooseRecord({
    code: fc.string(),
    details: createLooseArray({
      reason: fc.string(),
      violations: createLooseArray({quotaId: fc.string()}),
    }),
  }),
});

describe.each([
  ['Groq', GROQ_PROTOCOL],
  ['Gemini', GEMINI_PROTOCOL],
])('%s', (_name, protocol) => {
  it('reads any reply body as text or as a known failure', () => {
    fc.assert(
      fc.property(bodyArbitrary, body => {
        const {text = '', failure} = protocol.parseReply(body);
        expect(/\S/.test(text) || AI_FAILURES.includes(failure)).toBe(true);
      }),
      RUN_OPTIONS,
    );
  });

  it('does not blame the key for an arbitrary 400 body', () => {
    fc.assert(
      fc.property(bodyArbitrary, body => {
        expect(protocol.classifyError({status: 400, body})).toBeUndefined();
      }),
      RUN_OPTIONS,
    );
  });
});
