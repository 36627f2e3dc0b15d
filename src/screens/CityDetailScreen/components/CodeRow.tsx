import type {ReactElement} from 'react';
import {View} from 'react-native';

import {CodeChip} from '@/components/CodeChip';
import {Text} from '@/components/Text';

import {DetailRow} from './DetailRow';

interface CodeRowProps {
  id: string;
  title: string;
  caption: string | null;
  code: string | null;
}

/** A district or an airport, beside its code. */
export function CodeRow({
  id,
  title,
  caption,
  code,
}: CodeRowProps): ReactElement {
  return (
    <DetailRow id={id} className="min-h-14 justify-center py-2">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="min-w-[62%] grow basis-0">
          <Text weight="medium">{title}</Text>
          {caption !== null && (
            <Text size="caption" color="textSecondary">
              {caption}
            </Text>
          )}
        </View>
        {code !== null && <CodeChip code={code} />}
      </View>
    </DetailRow>
  );
}
