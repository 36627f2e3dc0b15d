import type {City} from '@/models/city';
import type {SearchKind} from '@/models/search';

import {RANKS, type SearchMatch, findMatches} from './findMatches';
import {removeSpaces} from './normalizeSearchText';
import {type SearchIndex, findTermsEqualTo} from './searchIndex';

const KINDS_BY_WORD = new Map<string, SearchKind>([
  ['ambulance', 'Hospital'],
  ['bank', 'Bank'],
  ['currency', 'Currency'],
  ['emergency', 'Hospital'],
  ['hospital', 'Hospital'],
  ['hotel', 'Hotel'],
  ['postal code', 'Postal'],
  ['postcode', 'Postal'],
  ['swift', 'Bank'],
  ['swift code', 'Bank'],
]);

function findCitiesNamed(index: SearchIndex, name: string): City[] {
  return findTermsEqualTo(index.names, removeSpaces(name))
    .flatMap(term => term.entries)
    .filter(entry => entry.kind === 'City')
    .map(entry => entry.city);
}

function findSubjectMatches(
  index: SearchIndex,
  cityName: string,
  subject: string,
): SearchMatch[] {
  const cities = findCitiesNamed(index, cityName);
  if (cities.length === 0) {
    return [];
  }
  const kind = KINDS_BY_WORD.get(subject.replace(/s$/, ''));
  if (kind) {
    return index.entries
      .filter(entry => entry.kind === kind && cities.includes(entry.city))
      .map(entry => ({
        entry,
        rank: RANKS.wordStart,
        matchedText: entry.title,
        matchedQuery: '',
      }));
  }
  // These rank below matches of the whole query.
  return findMatches(index, subject)
    .filter(
      match =>
        match.rank <= RANKS.wordStart && cities.includes(match.entry.city),
    )
    .map(match => ({...match, rank: RANKS.substring}));
}

/** Reads the normalised `query` as a city or country plus a subject, such as "hospitals in tokyo" or "hsbc london". */
export function findMatchesInCity(
  index: SearchIndex,
  query: string,
): SearchMatch[] {
  const words = query.split(' ').filter(word => word !== 'in');
  const matches: SearchMatch[] = [];
  for (let splitIndex = 1; splitIndex < words.length; splitIndex++) {
    const head = words.slice(0, splitIndex).join(' ');
    const tail = words.slice(splitIndex).join(' ');
    matches.push(
      ...findSubjectMatches(index, head, tail),
      ...findSubjectMatches(index, tail, head),
    );
  }
  return matches;
}
