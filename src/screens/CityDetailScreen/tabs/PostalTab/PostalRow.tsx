import type {ReactElement} from 'react';
import {View} from 'react-native';

import {CodeChip} from '@/components/CodeChip';
import {Text} from '@/components/Text';
import type {PostalEntry} from '@/models/catalog';

import {DetailRow} from '../../components/DetailRow';

const SCOPE_CAPTIONS = {
  area: null,
  prefix: 'Start of the code only',
  example: 'Example; the district has many codes',
};

interface PostalRowProps {
  entry: PostalEntry;
}

export function PostalRow({
  entry: {id, district, code, scope},
}: PostalRowProps): ReactElement {
  const caption = scope && SCOPE_CAPTIONS[scope];
  return (
    <DetailRow id={id} className="min-h-14 justify-center py-2">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="min-w-[55%] grow basis-0">
          <Text weight="medium">{district}</Text>
          {caption && (
            <Text size="caption" color="textSecondary">
              {caption}
            </Text>
          )}
        </View>
        {code && <CodeChip code={code} />}
      </View>
    </DetailRow>
  );
}
