import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Text} from '@/components/Text';
import {useLinkActions} from '@/hooks/useLinkActions';

interface EmergencyServiceProps {
  name: string;
  numbers: string[];
}

export function EmergencyService({
  name,
  numbers,
}: EmergencyServiceProps): ReactElement {
  const {callPhone} = useLinkActions();
  return (
    <View className="grow gap-2">
      {numbers.map(number => (
        <Pressable
          key={number}
          role="link"
          aria-label={`Call ${name} on ${number}`}
          onPress={() => callPhone(number)}
          className="min-w-[68px] items-center rounded-code bg-background px-1 py-1.5 active:opacity-60">
          <Text size="heading" weight="bold" color="danger">
            {number}
          </Text>
          <Text size="caption" color="textSecondary">
            {name}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
