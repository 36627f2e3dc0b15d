import type {Source} from '@/models/catalog';

export function formatSourceCredit(source: Source): string {
  const origin = [source.publisher, source.dataYear]
    .filter(Boolean)
    .join(' · ');
  return `${origin}\n${source.licence ?? 'No licence stated'}`;
}
