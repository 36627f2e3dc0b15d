import type {ReactElement} from 'react';

import {Text} from '@/components/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {MAX_QUESTION_LENGTH, countCharacters} from '@/models/conversation';
import {formatCount, formatNumber} from '@/utils/format';

const MIN_VISIBLE_COUNT = 1800;

interface CharacterCounterProps {
  text: string;
}

/** Renders nothing until `text` nears the limit. */
export function CharacterCounter({
  text,
}: CharacterCounterProps): ReactElement | null {
  const characterCount = countCharacters(text);
  useAnnouncement(
    characterCount > MAX_QUESTION_LENGTH ? 'The question is too long' : null,
  );
  if (characterCount < MIN_VISIBLE_COUNT) {
    return null;
  }
  const excessCount = characterCount - MAX_QUESTION_LENGTH;
  const limit = formatNumber(MAX_QUESTION_LENGTH);
  return (
    <Text
      size="caption"
      color={excessCount > 0 ? 'danger' : 'textSecondary'}

      className="text-right">
      {excessCount > 0
        ? `${formatCount(excessCount, 'character', 'characters')} over the ${limit} limit`
        : `${formatNumber(characterCount)} / ${limit}`}
    </Text>
  );
}
