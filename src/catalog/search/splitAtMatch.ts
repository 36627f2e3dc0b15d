import {normalizeSearchText, removeSpaces} from './normalizeSearchText';

export type MatchParts = [before: string, match: string, after: string];

/** Returns the number of normalised letters that precede the best match of `query` in `key`. */
function findMatchStart(key: string, query: string): number {
  if (removeSpaces(key).startsWith(removeSpaces(query))) {
    return 0;
  }
  const wordStartIndex = key.indexOf(` ${query}`);
  const matchIndex =
    wordStartIndex === -1 ? key.indexOf(query) : wordStartIndex;
  return removeSpaces(key.slice(0, matchIndex)).length;
}

/** Splits `text` around the characters that the normalised `query` matched. */
export function splitAtMatch(text: string, query: string): MatchParts {
  const start = findMatchStart(normalizeSearchText(text), query);
  const end = start + removeSpaces(query).length;
  const parts: MatchParts = ['', '', ''];

  // A character normalises to no letter ("-"), one ("é") or several ("ß").
  let letterCount = 0;
  for (const character of text) {
    const isAfterMatch = letterCount >= end;
    letterCount += removeSpaces(normalizeSearchText(character)).length;
    if (isAfterMatch) {
      parts[2] += character;
    } else {
      parts[letterCount > start ? 1 : 0] += character;
    }
  }
  return parts;
}
