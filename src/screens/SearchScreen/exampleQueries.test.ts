import {CATALOG} from '@/catalog/rows';
import {searchCatalog} from '@/catalog/search/searchCatalog';
import {buildSearchIndex} from '@/catalog/search/searchIndex';

import {EXAMPLE_QUERIES} from './exampleQueries';

const index = buildSearchIndex(CATALOG);

it.each(Object.values(EXAMPLE_QUERIES).flat())(
  'finds results for the example "%s"',
  query => {
    expect(searchCatalog(index, query)).not.toEqual([]);
  },
);
