import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useDebounce} from 'use-debounce';

import {
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
} from '@/catalog/search/searchCatalog';
import {BackButton} from '@/components/BackButton';
import {Note} from '@/components/Note';
import {Screen} from '@/components/Screen';
import {SEARCH_PLACEHOLDER} from '@/components/SearchButton';
import {SearchField} from '@/components/SearchField';

import {SearchExamples} from './components/SearchExamples';
import {SearchResults} from './components/SearchResults';
import {usePreloadSearchIndex} from './hooks/usePreloadSearchIndex';

const DEBOUNCE_MS = 250;
const FILL_STYLE = {flex: 1};

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const [query, debounce] = useDebounce(text.trim(), DEBOUNCE_MS);
  const hasQuery =
    Math.min(text.trim().length, query.length) >= MIN_QUERY_LENGTH;
  usePreloadSearchIndex();

  return (
    <Screen>
      <View className="flex-row items-center gap-1 py-2 pl-2.5 pr-gutter">
        <BackButton />
        <SearchField
          label="Search"
          placeholder={SEARCH_PLACEHOLDER}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => debounce.flush()}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          className="flex-1"
        />
      </View>
      {text.length >= MAX_QUERY_LENGTH && (
        <Note
          text={`A search can be up to ${MAX_QUERY_LENGTH} characters long.`}
          color="danger"
          className="px-gutter"
        />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={FILL_STYLE}>
        {hasQuery ? (
          <SearchResults query={query} />
        ) : (
          <SearchExamples onSelect={setText} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
