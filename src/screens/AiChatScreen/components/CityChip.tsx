import {useSetAtom} from 'jotai';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {detachCityAtom} from '@/atoms/activeConversation';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import type {City} from '@/models/city';

interface CityChipProps {
  city: City;
}

export function CityChip({city}: CityChipProps): ReactElement {
  const detachCity = useSetAtom(detachCityAtom);
  return (
    <Pressable
      role="button"
      aria-label={`Detach ${city.name}`}
      onPress={() => detachCity()}
      className="min-h-touch max-w-full justify-center py-1 active:opacity-60">
      <View className="flex-row items-center gap-2 rounded-full border border-divider py-[7px] pl-3.5 pr-3">
        <Text
          size="label"
          weight="semibold"
          numberOfLines={1}
          className="shrink">
          {`${city.flagEmoji} ${city.name}`}
        </Text>
        <Icon glyph={X} color="textSecondary" size={16} />
      </View>
    </Pressable>
  );
}
