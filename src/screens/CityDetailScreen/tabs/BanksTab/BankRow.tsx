import Ban from 'lucide-react-native/icons/ban';
import Landmark from 'lucide-react-native/icons/landmark';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {CodeChip} from '@/components/CodeChip';
import {IconBadge} from '@/components/IconBadge';
import {Note} from '@/components/Note';
import {Text} from '@/components/Text';
import type {Bank} from '@/models/catalog';

import {DetailRow} from '../../components/DetailRow';

interface BankRowProps {
  bank: Bank;
}

/** The code of a restricted bank is struck out and cannot be copied. */
export function BankRow({
  bank: {id, name, swift, restriction, displayNote},
}: BankRowProps): ReactElement {
  return (
    <DetailRow id={id} className="py-2.5">
      <View className="min-h-touch flex-row flex-wrap content-center items-center justify-end gap-x-3">
        <View className="min-w-[110px] grow basis-0 flex-row items-center gap-3 min-[360px]:min-w-[150px]">
          <View className="hidden min-[360px]:flex">
            <IconBadge glyph={Landmark} />
          </View>
          <Text weight="semibold" className="flex-1">
            {name}
          </Text>
        </View>
        {restriction ? (
          <Text
            size="label"
            weight="semibold"
            color="textSecondary"
            className="line-through">
            {swift}
          </Text>
        ) : (
          <CodeChip code={swift} />
        )}
      </View>
      {restriction && (
        <Note
          glyph={Ban}
          color="danger"
          text={restriction.note}
          className="py-1"
        />
      )}
      {displayNote && <Note text={displayNote} className="py-1" />}
    </DetailRow>
  );
}
