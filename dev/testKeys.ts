/** Well-formed keys that only the stub server and the fake client accept. */
export const TEST_API_KEYS = {
  primary: 'sample-groq-key-0123456789',
  alternate: 'sample.gemini.key-0123456789',
};
