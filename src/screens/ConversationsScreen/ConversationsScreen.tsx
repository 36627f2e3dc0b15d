import {useAtomValue, useSetAtom} from 'jotai';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {openConversationAtom} from '@/atoms/activeConversation';
import {
  clearConversationsAtom,
  conversationSummariesAtom,
} from '@/atoms/conversations';
import {Button} from '@/components/Button';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {StatusMessage} from '@/components/StatusMessage';
import {Text} from '@/components/Text';
import {TextButton} from '@/components/TextButton';
import type {StackScreenProps} from '@/models/routes';
import {formatCount} from '@/utils/format';

import {ConversationList} from './components/ConversationList';

export function ConversationsScreen({
  navigation,
}: StackScreenProps<'Conversations'>): ReactElement {
  const summaries = useAtomValue(conversationSummariesAtom);
  const openConversation = useSetAtom(openConversationAtom);
  const clearConversations = useSetAtom(clearConversationsAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  function showChat(): void {
    navigation.navigate('Tabs', {screen: 'AiChat'}, {pop: true});
  }

  function showConversation(id: string): void {
    openConversation(id);
    showChat();
  }

  return (
    <Screen>
      <ScreenHeader title="History" hasBackButton />
      {summaries.length > 0 ? (
        <>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-gutter">
            <Text size="label" color="textSecondary">
              {formatCount(summaries.length, 'conversation', 'conversations')}
            </Text>
            <TextButton
              label="Clear all"
              color="danger"
              onPress={() => setIsConfirming(true)}
            />
          </View>
          <ConversationList summaries={summaries} onOpen={showConversation} />
        </>
      ) : (
        <StatusMessage
          glyph={MessagesSquare}
          title="No conversations yet"
          help="Your questions and their answers are kept here, on this phone.">
          <Button label="Ask a question" onPress={showChat} />
        </StatusMessage>
      )}
      <ConfirmationSheet
        title="Clear your history?"
        message="Every conversation will be deleted from this phone. This can't be undone."
        confirmLabel="Clear all conversations"
        isOpen={isConfirming}
        onConfirm={clearConversations}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
