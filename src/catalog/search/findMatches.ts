import type {SearchResult} from '@/models/search';

import {listCodeStems, listSpellings} from './expandQuery';
import {removeSpaces} from './normalizeSearchText';
import {
  type SearchIndex,
  type SearchTerm,
  findTermsContaining,
  findTermsEqualTo,
  findTermsStartingWith,
} from './searchIndex';

/** Lower is better. */
export const RANKS = {exact: 0, prefix: 1, wordStart: 2, substring: 3};

export interface SearchMatch extends SearchResult {
  rank: number;
}

function getRank(
  term: SearchTerm,
  query: string,
  compactQuery: string,
): number | null {
  if (term.compactKey.startsWith(compactQuery)) {
    return term.compactKey === compactQuery ? RANKS.exact : RANKS.prefix;
  }
  if (term.key.includes(` ${query}`)) {
    return RANKS.wordStart;
  }
  // Null rejects letters that only meet across a space, such as "par" in "Cap Arcona".
  return term.key.includes(query) ? RANKS.substring : null;
}

function findTextMatches(index: SearchIndex, query: string): SearchMatch[] {
  const compactQuery = removeSpaces(query);
  const terms = [
    ...findTermsContaining(index.names, compactQuery),
    ...findTermsStartingWith(index.codes, compactQuery),
  ];

  const matches: SearchMatch[] = [];
  for (const term of terms) {
    const rank = getRank(term, query, compactQuery);
    if (rank !== null) {
      for (const entry of term.entries) {
        matches.push({
          entry,
          rank,
          matchedText: term.text,
          matchedQuery: query,
        });
      }
    }
  }
  return matches;
}

function findFullCodeMatches(index: SearchIndex, query: string): SearchMatch[] {
  return listCodeStems(query).flatMap(({stem, countryIso2}) =>
    findTermsEqualTo(index.codes, removeSpaces(stem)).flatMap(term =>
      term.entries
        .filter(({city}) => !countryIso2 || city.countryIso2 === countryIso2)
        .map(entry => ({
          entry,
          rank: RANKS.exact,
          matchedText: term.text,
          matchedQuery: stem,
        })),
    ),
  );
}

/** Returns every match of the normalised, non-empty `query`, unordered. An entry can match more than once. */
export function findMatches(index: SearchIndex, query: string): SearchMatch[] {
  return findFullCodeMatches(index, query).concat(
    ...listSpellings(query).map(spelling => findTextMatches(index, spelling)),
  );
}
