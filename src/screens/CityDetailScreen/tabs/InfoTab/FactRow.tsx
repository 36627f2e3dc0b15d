import type {ReactElement} from 'react';
import {View} from 'react-native';

import {CodeChip} from '@/components/CodeChip';
import {Text} from '@/components/Text';

import {DetailRow} from '../../components/DetailRow';

interface FactRowProps {
  id?: string;
  label: string;
  value?: string;
  /** Shown after `value`; a tap copies one. */
  codes?: string[];
}

export function FactRow({
  id,
  label,
  value,
  codes = [],
}: FactRowProps): ReactElement {
  return (
    <DetailRow
      id={id}
      className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-4">
      <Text size="secondary" color="textSecondary" className="py-1">
        {label}
      </Text>
      <View className="shrink grow flex-row flex-wrap items-center justify-end gap-x-2">
        {value !== undefined && (
          <Text
            size="secondary"
            weight="medium"
            className="shrink py-2 text-right">
            {value}
          </Text>
        )}
        {codes.map(code => (
          <CodeChip key={code} code={code} />
        ))}
      </View>
    </DetailRow>
  );
}
