import * as v from 'valibot';

import type {AiProvider} from './settings';

const MIN_LENGTH = 20;
const MAX_LENGTH = 200;

/** Each message is for the user, and the first that applies is shown. */
export const apiKeySchema = v.pipe(
  v.string(),
  // Web pages and chat apps add zero-width and direction marks to copied text.
  v.transform(text => text.replace(/[\u200B-\u200F\u202A-\u202E\u2060]/g, '')),
  v.trim(),
  v.nonEmpty('Paste your key first'),
  v.regex(/^\S*$/, "A key can't contain spaces"),
  // An HTTP header cannot carry other characters.
  v.regex(/^[!-~]*$/, 'A key has only English letters, digits and punctuation'),
  v.minLength(MIN_LENGTH, `A key has at least ${MIN_LENGTH} characters`),
  v.maxLength(MAX_LENGTH, `A key has at most ${MAX_LENGTH} characters`),
);

/** The name under which the secure store holds the key of `provider`. */
export function getApiKeySecretName(provider: AiProvider): string {
  return `aiKey.${provider}`;
}
