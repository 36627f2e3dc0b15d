import Copy from 'lucide-react-native/icons/copy';
import {type ReactElement, memo} from 'react';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {Note} from '@/components/Note';
import {Text} from '@/components/Text';
import {useLinkActions} from '@/hooks/useLinkActions';
import type {Message} from '@/models/conversation';

import {MarkdownBlocks} from '../markdown/MarkdownBlocks';
import {parseMarkdown} from '../markdown/parseMarkdown';

interface ReplyMessageProps {
  message: Message;
}

export const ReplyMessage = memo(function ReplyMessageView({
  message,
}: ReplyMessageProps): ReactElement {
  const {copyText} = useLinkActions();
  return (
    <View className="px-gutter pt-3">
      <View className="gap-3 rounded-sheet rounded-bl-sm bg-surface px-4 py-3">
        <MarkdownBlocks
          blocks={parseMarkdown(message.text)}
          className="gap-3"
        />
        {message.isTruncated && (
          <Note text="This answer was cut short. Ask the guide to continue." />
        )}
      </View>
      <View className="flex-row items-center">
        <Text size="caption" color="textSecondary" className="flex-1 py-1 pl-4">
          AI answers can be wrong, so check them.
        </Text>
        <IconButton
          glyph={Copy}
          label="Copy answer"
          color="textSecondary"
          size={18}
          onPress={() => copyText(message.text)}
        />
      </View>
    </View>
  );
});
