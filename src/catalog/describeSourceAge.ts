import type {Source} from '@/models/catalog';

/** Tells users how old the sources of a list are, such as "Sources date from 2016 to 2024." */
export function describeSourceAge(sources: Source[]): string {
  const dataYears = sources.map(source => source.dataYear ?? '');
  const years = dataYears
    .flatMap(text => text.match(/\d{4}/g) ?? [])
    .map(Number);
  if (years.length === 0) {
    return 'Sources are undated.';
  }
  const range = [...new Set([Math.min(...years), Math.max(...years)])].join(
    ' to ',
  );
  if (dataYears.includes('')) {
    return `Sources date from ${range}; some are undated.`;
  }
  if (dataYears.some(text => text.includes('earlier'))) {
    return `Sources date from ${range}, or earlier.`;
  }
  return `Sources date from ${range}.`;
}
