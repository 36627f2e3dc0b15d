import dayjs from 'dayjs';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Trash from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';

import {findCity} from '@/catalog/cities';
import {FlagBadge} from '@/components/FlagBadge';
import {IconBadge} from '@/components/IconBadge';
import {IconButton} from '@/components/IconButton';
import {ListRow} from '@/components/ListRow';
import {type ConversationSummary, formatTitle} from '@/models/conversation';

interface ConversationRowProps {
  summary: ConversationSummary;
  onOpen: () => void;
  onDelete: () => void;
}

export function ConversationRow({
  summary,
  onOpen,
  onDelete,
}: ConversationRowProps): ReactElement {
  const city = summary.cityId && findCity(summary.cityId);
  const title = formatTitle(summary);
  const updateTime = dayjs(summary.updatedAt).format('D MMM YYYY, HH:mm');
  return (
    <ListRow
      badge={
        city ? (
          <FlagBadge flagEmoji={city.flagEmoji} />
        ) : (
          <IconBadge glyph={MessageSquare} />
        )
      }
      title={title}
      subtitle={city ? `${city.name} · ${updateTime}` : updateTime}
      onPress={onOpen}
      action={
        <IconButton
          glyph={Trash}
          label={`Delete ${title}`}
          color="textSecondary"
          size={20}
          onPress={onDelete}
        />
      }
    />
  );
}
