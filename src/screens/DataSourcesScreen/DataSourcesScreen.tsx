import Info from 'lucide-react-native/icons/info';
import {type ReactElement, useState} from 'react';

import {CATALOG} from '@/catalog/rows';
import {SOURCES} from '@/catalog/sources';
import {BottomInset} from '@/components/BottomInset';
import {RowList} from '@/components/RowList';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {SectionLabel} from '@/components/SectionLabel';
import {SummaryCard} from '@/components/SummaryCard';
import type {Source} from '@/models/catalog';

import {LicenceNotices} from './components/LicenceNotices';
import {SourceRow} from './components/SourceRow';
import {SourceSheet} from './components/SourceSheet';
import {groupSources} from './groupSources';

/** A string is the label of the sources that follow it. */
function createListItems(): (string | Source)[] {
  return groupSources(SOURCES, CATALOG).flatMap(({label, sources}) => [
    label,
    ...sources,
  ]);
}

export function DataSourcesScreen(): ReactElement {
  const [items] = useState(createListItems);
  // The source outlasts `isSheetOpen`, so that the sheet keeps its content while it fades out.
  const [selectedSource, setSelectedSource] = useState<Source | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(source: Source): void {
    setSelectedSource(source);
    setIsSheetOpen(true);
  }

  return (
    <Screen>
      <ScreenHeader title="Data sources" hasBackButton />
      <RowList
        data={items}
        getItemType={item => typeof item}
        renderItem={({item}) =>
          typeof item === 'string' ? (
            <SectionLabel label={item} />
          ) : (
            <SourceRow source={item} onSelect={openSheet} />
          )
        }
        ListHeaderComponent={
          <SummaryCard
            glyph={Info}
            title="Confirm before you rely on it"
            text="An AI model selected these details from public sources, some of them years old. The phone numbers have not been test-called. Confirm codes and contact details with the bank, hospital or hotel."
          />
        }
        ListFooterComponent={
          <>
            <LicenceNotices />
            <BottomInset />
          </>
        }
      />
      {selectedSource && (
        <SourceSheet
          source={selectedSource}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
