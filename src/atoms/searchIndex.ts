import {atom} from 'jotai';

import {CATALOG} from '@/catalog/rows';
import {buildSearchIndex} from '@/catalog/search/searchIndex';

/** Built on its first read, and kept. */
export const searchIndexAtom = atom(() => buildSearchIndex(CATALOG));
