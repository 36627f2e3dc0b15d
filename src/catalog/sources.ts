import type {Source} from '@/models/catalog';

import sourceRecords from '../../data/sources.json';

export const SOURCES: Record<string, Source> = sourceRecords;
