import {
  SEARCH_KINDS,
  type SearchEntry,
  type SearchGroup,
} from '@/models/search';

import {RANKS, type SearchMatch, findMatches} from './findMatches';
import {findMatchesInCity} from './findMatchesInCity';
import {normalizeSearchText, removeSpaces} from './normalizeSearchText';
import type {SearchIndex} from './searchIndex';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
export const MAX_RESULT_COUNT = 50;

/** Within one rank: by kind, cities before their airports, then the closest text, then the shortest title. */
function compareMatches(first: SearchMatch, second: SearchMatch): number {
  return (
    SEARCH_KINDS.indexOf(first.entry.kind) -
      SEARCH_KINDS.indexOf(second.entry.kind) ||
    Number(first.entry.rowId !== undefined) -
      Number(second.entry.rowId !== undefined) ||
    first.matchedText.length - second.matchedText.length ||
    first.entry.title.length - second.entry.title.length
  );
}

/** Returns the best match of each of the best entries. Ranks past the limit are never sorted. */
function selectBestMatches(matches: SearchMatch[]): SearchMatch[] {
  const bestMatches = new Map<SearchEntry, SearchMatch>();
  for (const rank of Object.values(RANKS)) {
    const rankMatches = matches.filter(match => match.rank === rank);
    for (const match of rankMatches.sort(compareMatches)) {
      if (!bestMatches.has(match.entry)) {
        bestMatches.set(match.entry, match);
      }
      if (bestMatches.size === MAX_RESULT_COUNT) {
        return [...bestMatches.values()];
      }
    }
  }
  return [...bestMatches.values()];
}

/** Returns groups in the order of their best matches. */
export function searchCatalog(
  index: SearchIndex,
  queryText: string,
): SearchGroup[] {
  const query = normalizeSearchText(queryText.slice(0, MAX_QUERY_LENGTH));
  if (removeSpaces(query).length < MIN_QUERY_LENGTH) {
    return [];
  }
  const results = selectBestMatches(
    findMatches(index, query).concat(findMatchesInCity(index, query)),
  );
  const kinds = new Set(results.map(result => result.entry.kind));
  return [...kinds].map(kind => ({
    kind,
    results: results.filter(result => result.entry.kind === kind),
  }));
}
