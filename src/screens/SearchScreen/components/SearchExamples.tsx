import {Fragment, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {MIN_QUERY_LENGTH} from '@/catalog/search/searchCatalog';
import {BottomInset} from '@/components/BottomInset';
import {Chip} from '@/components/Chip';
import {Note} from '@/components/Note';
import {SectionLabel} from '@/components/SectionLabel';

import {EXAMPLE_QUERIES} from '../exampleQueries';

interface SearchExamplesProps {
  onSelect: (query: string) => void;
}

export function SearchExamples({onSelect}: SearchExamplesProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {Object.entries(EXAMPLE_QUERIES).map(([label, queries]) => (
        <Fragment key={label}>
          <SectionLabel label={label} />
          <View className="flex-row flex-wrap gap-x-2 px-gutter">
            {queries.map(query => (
              <Chip key={query} label={query} onPress={() => onSelect(query)} />
            ))}
          </View>
        </Fragment>
      ))}
      <Note
        text={`Type at least ${MIN_QUERY_LENGTH} characters. Search works offline.`}
        className="px-gutter py-5"
      />
      <BottomInset />
    </ScrollView>
  );
}
