import {createConversation, formatTitle, isValidQuestion} from './conversation';

it.each([
  ['whitespace alone', ' \n', false],
  ['one character', '?', true],
  ['2,000 characters and a trailing newline', `${'a'.repeat(2000)}\n`, true],
  ['2,000 emoji', '🗼'.repeat(2000), true],
  ['2,001 characters', 'a'.repeat(2001), false],
])('validates a question of %s', (_description, text, isValid) => {
  expect(isValidQuestion(text)).toBe(isValid);
});

it('takes the title from the first 40 characters without splitting an emoji', () => {
  const prefix = 'a'.repeat(39);

  expect(createConversation(`${prefix}🗼 tower`, null).title).toBe(
    `${prefix}🗼`,
  );
});

it('puts the title of a multiline question on one line', () => {
  expect(createConversation('Paris\n\nor Rome?', null).title).toBe(
    'Paris or Rome?',
  );
});

it('formats a shortened title with an ellipsis', () => {
  const conversation = createConversation('a'.repeat(41), null);

  expect(formatTitle(conversation)).toBe(`${'a'.repeat(40)}…`);
});

it('identifies a conversation by a version 4 UUID', () => {
  expect(createConversation('Paris?', null).id).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});
