import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Message} from '@/models/conversation';

import {useAnnounceOutcome} from '../hooks/useAnnounceOutcome';
import {useScrollToLatestMessage} from '../hooks/useScrollToLatestMessage';
import {QuestionMessage} from './QuestionMessage';
import {ReplyMessage} from './ReplyMessage';

interface MessageListProps {
  messages: Message[];
}

function renderMessage({item}: ListRenderItemInfo<Message>): ReactElement {
  return item.role === 'user' ? (
    <QuestionMessage message={item} />
  ) : (
    <ReplyMessage message={item} />
  );
}

export function MessageList({messages}: MessageListProps): ReactElement {
  const scrollProps = useScrollToLatestMessage(messages);
  useAnnounceOutcome(messages.at(-1));
  return (
    <View className="flex-1">
      <FlashList
        data={messages}
        renderItem={renderMessage}
        keyExtractor={message => message.id}
        getItemType={message => message.role}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        {...scrollProps}
      />
    </View>
  );
}
