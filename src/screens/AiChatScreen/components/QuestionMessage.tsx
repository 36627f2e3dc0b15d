import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import type {Message} from '@/models/conversation';

import {FailureNotice} from './FailureNotice';
import {TypingIndicator} from './TypingIndicator';

interface QuestionMessageProps {
  message: Message;
}

export function QuestionMessage({message}: QuestionMessageProps): ReactElement {
  return (
    <View className="px-gutter pt-1">
      <View className="max-w-[85%] self-end rounded-sheet rounded-br-sm bg-accentFill px-4 py-2.5">
        <Text color="white" selectable>
          {message.text}
        </Text>
      </View>
      {message.status === 'sending' && <TypingIndicator />}
      {message.failure && (
        <FailureNotice messageId={message.id} failure={message.failure} />
      )}
    </View>
  );
}
