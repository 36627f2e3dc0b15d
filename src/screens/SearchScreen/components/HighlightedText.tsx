import type {ReactElement} from 'react';

import {splitAtMatch} from '@/catalog/search/splitAtMatch';
import {Text, type TextProps} from '@/components/Text';

interface HighlightedTextProps {
  text: string;
  /** The normalised query that `text` matched. */
  query: string;
  /** The size of the enclosing `Text`. */
  size: TextProps['size'];
}

export function HighlightedText({
  text,
  query,
  size,
}: HighlightedTextProps): ReactElement {
  const [before, match, after] = splitAtMatch(text, query);
  return (
    <>
      {before}
      <Text size={size} weight="semibold" color="accent">
        {match}
      </Text>
      {after}
    </>
  );
}
