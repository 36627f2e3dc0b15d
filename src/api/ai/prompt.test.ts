import {selectRecentMessages} from './prompt';

function createMessages(...texts) {
  return texts.map((text, index) => ({
    role: index % 2 === 0 ? 'user' : 'assistant',
    text,
  }));
}

it('drops the oldest exchanges until the history fits the token limit', () => {
  const longReply = 'a'.repeat(6000);
  const messages = createMessages(
    '1',
    longReply,
    '2',
    longReply,
    '3',
    longReply,
    '4',
  );

  expect(selectRecentMessages(messages)).toEqual(messages.slice(2));
});

it('counts text outside ASCII as more tokens', () => {
  const messages = createMessages('1', '東'.repeat(6000), '2');

  expect(selectRecentMessages(messages)).toEqual(messages.slice(2));
});

it('starts the history with a user message', () => {
  const messages = createMessages('1', 'a', '2', 'b', '3');

  expect(selectRecentMessages(messages.slice(1))).toEqual(messages.slice(2));
});
