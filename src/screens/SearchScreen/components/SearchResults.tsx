import type {FlashListRef, ListRenderItemInfo} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactElement, memo, useEffect, useMemo, useRef} from 'react';

import {searchIndexAtom} from '@/atoms/searchIndex';
import {MAX_RESULT_COUNT, searchCatalog} from '@/catalog/search/searchCatalog';
import {BottomInset} from '@/components/BottomInset';
import {Note} from '@/components/Note';
import {RowList} from '@/components/RowList';
import {SectionLabel} from '@/components/SectionLabel';
import {StatusMessage} from '@/components/StatusMessage';
import type {SearchKind, SearchResult} from '@/models/search';

import {SearchResultRow} from './SearchResultRow';
import {SwiftReader} from './SwiftReader/SwiftReader';

type ListItem = SearchKind | SearchResult;

interface SearchResultsProps {
  query: string;
}

function renderItem({item}: ListRenderItemInfo<ListItem>): ReactElement {
  return typeof item === 'string' ? (
    <SectionLabel label={item} />
  ) : (
    <SearchResultRow result={item} />
  );
}

export const SearchResults = memo(function SearchResultList({
  query,
}: SearchResultsProps): ReactElement {
  const index = useAtomValue(searchIndexAtom);
  const groups = useMemo(() => searchCatalog(index, query), [index, query]);
  const items = groups.flatMap(({kind, results}): ListItem[] => [
    kind,
    ...results,
  ]);
  const listRef = useRef<FlashListRef<ListItem>>(null);

  useEffect(
    () => listRef.current?.scrollToOffset({offset: 0, animated: false}),
    [query],
  );

  if (groups.length === 0) {
    return (
      <StatusMessage
        glyph={SearchX}
        title={`No results for '${query}'`}
        help="Check the spelling, or try fewer letters.">
        <SwiftReader query={query} />
      </StatusMessage>
    );
  }
  return (
    <RowList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      getItemType={item => typeof item}
      ListFooterComponent={
        <>
          {items.length - groups.length === MAX_RESULT_COUNT && (
            <Note
              text={`These are the best ${MAX_RESULT_COUNT} matches. Add a city to narrow them down.`}
              className="p-gutter"
            />
          )}
          <BottomInset />
        </>
      }
    />
  );
});
