import * as v from 'valibot';

import {apiKeySchema} from './apiKey';

const SHORTEST_KEY = 'k'.repeat(20);

it.each([
  ['of 20 characters', SHORTEST_KEY],
  ['of 200 characters', 'k'.repeat(200)],
  ['with punctuation', `AQ.a_b-${SHORTEST_KEY}`],
])('accepts a key %s', (_description, key) => {
  expect(v.parse(apiKeySchema, key)).toBe(key);
});

it('removes the whitespace and invisible marks that come with a paste', () => {
  expect(v.parse(apiKeySchema, `\u200B ${SHORTEST_KEY}\u202C\n`)).toBe(
    SHORTEST_KEY,
  );
});

it.each([
  ['Paste your key first', '  '],
  ["A key can't contain spaces", `Bearer ${SHORTEST_KEY}`],
  ["A key can't contain spaces", `${SHORTEST_KEY}\n${SHORTEST_KEY}`],
  [
    'A key has only English letters, digits and punctuation',
    `“${SHORTEST_KEY}”`,
  ],
  ['A key has at least 20 characters', 'k'.repeat(19)],
  ['A key has at most 200 characters', 'k'.repeat(201)],
])('names the rule that failed: %s', (message, text) => {
  expect(v.safeParse(apiKeySchema, text).issues[0].message).toBe(message);
});
