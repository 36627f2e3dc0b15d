import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import type {SwiftCode} from '@/catalog/swiftCode';
import {BottomSheet} from '@/components/BottomSheet';
import {Button} from '@/components/Button';
import {Note} from '@/components/Note';
import {Text} from '@/components/Text';

import {describeSwiftParts} from './describeSwiftParts';

interface SwiftCodeSheetProps {
  swiftCode: SwiftCode;
  isOpen: boolean;
  onClose: () => void;
}

export function SwiftCodeSheet({
  swiftCode,
  ...sheetProps
}: SwiftCodeSheetProps): ReactElement {
  return (
    <BottomSheet title="As a SWIFT code" {...sheetProps}>
      <ScrollView contentContainerClassName="px-gutter">
        <Note
          glyph={TriangleAlert}
          color="danger"
          text={`${swiftCode.code} isn't in the guide and may not exist. Confirm the code with the bank before you send money.`}
          className="my-1 rounded-card bg-dangerTint p-3"
        />
        {describeSwiftParts(swiftCode).map(({name, characters, meaning}) => (
          <View
            key={name}
            accessible
            className="flex-row flex-wrap items-center gap-x-3 gap-y-1 border-b border-divider py-2.5">
            <View className="min-w-[84px] items-center rounded-code bg-surface px-2 py-2">
              <Text weight="bold" className="tracking-[0.5px]">
                {characters}
              </Text>
            </View>
            <View className="min-w-[60%] shrink grow basis-0">
              <Text size="caption" color="textSecondary">
                {name}
              </Text>
              <Text size="secondary" weight="medium">
                {meaning}
              </Text>
            </View>
          </View>
        ))}
        <Button
          label="Done"
          variant="neutral"
          onPress={sheetProps.onClose}
          className="mt-4"
        />
      </ScrollView>
    </BottomSheet>
  );
}
