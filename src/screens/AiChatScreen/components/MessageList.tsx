import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import type {Message} from '@/models/conversation';

import {
  REPLY_SCROLL_PARAMS,
  useRevealLatestMessage,
} from '../hooks/useRevealLatestMessage';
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
  const listRef = useRevealLatestMessage(messages);
  const [initialIndex] = useState(messages.length - 1);
  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={messages}
        renderItem={renderMessage}
        keyExtractor={message => message.id}
        getItemType={message => message.role}
        initialScrollIndex={initialIndex}
        initialScrollIndexParams={REPLY_SCROLL_PARAMS}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
    </View>
  );
}
