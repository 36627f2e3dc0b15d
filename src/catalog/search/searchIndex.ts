import type {Catalog} from '@/models/catalog';
import type {SearchEntry} from '@/models/search';

import {listSearchEntries} from './listSearchEntries';
import {normalizeSearchText, removeSpaces} from './normalizeSearchText';

const TERM_DELIMITER = '\n';

/** One distinct name or code. */
export interface SearchTerm {
  text: string;
  /** `text`, normalised. */
  key: string;
  /** `key` without spaces. */
  compactKey: string;
  entries: SearchEntry[];
}

/**
 * Holds every `compactKey` in one delimited string. The engine's native `indexOf` scans
 * that string many times faster than interpreted code can visit each term.
 */
export interface TermTable {
  joinedKeys: string;
  /** By the offset in `joinedKeys` of the delimiter that precedes each key. */
  termsByOffset: Map<number, SearchTerm>;
}

export interface SearchIndex {
  entries: SearchEntry[];
  names: TermTable;
  codes: TermTable;
}

function buildTermTable(
  entries: SearchEntry[],
  field: 'names' | 'codes',
): TermTable {
  const termsByText = new Map<string, SearchTerm>();
  const termsByOffset = new Map<number, SearchTerm>();
  let joinedKeys = '';

  for (const entry of entries) {
    for (const text of entry[field]) {
      const knownTerm = termsByText.get(text);
      if (knownTerm) {
        knownTerm.entries.push(entry);
        continue;
      }
      const key = normalizeSearchText(text);
      const term = {text, key, compactKey: removeSpaces(key), entries: [entry]};
      termsByText.set(text, term);
      termsByOffset.set(joinedKeys.length, term);
      joinedKeys += TERM_DELIMITER + term.compactKey;
    }
  }
  return {joinedKeys: joinedKeys + TERM_DELIMITER, termsByOffset};
}

export function buildSearchIndex(catalog: Catalog): SearchIndex {
  const entries = listSearchEntries(catalog);
  return {
    entries,
    names: buildTermTable(entries, 'names'),
    codes: buildTermTable(entries, 'codes'),
  };
}

function scanTable(
  {joinedKeys, termsByOffset}: TermTable,
  substring: string,
): SearchTerm[] {
  const terms: SearchTerm[] = [];
  let offset = joinedKeys.indexOf(substring);
  while (offset !== -1) {
    const term = termsByOffset.get(
      joinedKeys.lastIndexOf(TERM_DELIMITER, offset),
    );
    if (term) {
      terms.push(term);
    }
    const nextTermOffset = joinedKeys.indexOf(TERM_DELIMITER, offset + 1);
    offset = joinedKeys.indexOf(substring, nextTermOffset);
  }
  return terms;
}

// In the three functions below, `compactQuery` must not be empty.

export function findTermsContaining(
  table: TermTable,
  compactQuery: string,
): SearchTerm[] {
  return scanTable(table, compactQuery);
}

export function findTermsStartingWith(
  table: TermTable,
  compactQuery: string,
): SearchTerm[] {
  return scanTable(table, TERM_DELIMITER + compactQuery);
}

export function findTermsEqualTo(
  table: TermTable,
  compactQuery: string,
): SearchTerm[] {
  return scanTable(table, TERM_DELIMITER + compactQuery + TERM_DELIMITER);
}
