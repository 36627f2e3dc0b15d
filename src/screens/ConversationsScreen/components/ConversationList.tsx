import {useSetAtom} from 'jotai';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {deleteConversationAtom} from '@/atoms/conversations';
import {BottomInset} from '@/components/BottomInset';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {RowList} from '@/components/RowList';
import {type ConversationSummary, formatTitle} from '@/models/conversation';

import {ConversationRow} from './ConversationRow';

interface ConversationListProps {
  summaries: ConversationSummary[];
  onOpen: (id: string) => void;
}

export function ConversationList({
  summaries,
  onOpen,
}: ConversationListProps): ReactElement {
  const deleteConversation = useSetAtom(deleteConversationAtom);
  // Separate from `isConfirming`, so that the sheet keeps its text while it fades out.
  const [selectedSummary, setSelectedSummary] = useState<ConversationSummary>();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(summary: ConversationSummary): void {
    setSelectedSummary(summary);
    setIsConfirming(true);
  }

  return (
    <View className="flex-1">
      <RowList
        data={summaries}
        keyExtractor={summary => summary.id}
        renderItem={({item}) => (
          <ConversationRow
            summary={item}
            onOpen={() => onOpen(item.id)}
            onDelete={() => confirmDeletion(item)}
          />
        )}
        ListFooterComponent={BottomInset}
      />
      {selectedSummary && (
        <ConfirmationSheet
          title="Delete this conversation?"
          message={`“${formatTitle(selectedSummary)}” will be deleted from this phone. This can't be undone.`}
          confirmLabel="Delete conversation"
          isOpen={isConfirming}
          onConfirm={() => deleteConversation(selectedSummary.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
