import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {FlagBadge} from '@/components/FlagBadge';
import {Icon} from '@/components/Icon';
import {LocalTime} from '@/components/LocalTime';
import {Text} from '@/components/Text';
import {FLOATING_SHADOW} from '@/constants/colors';
import {useOpenCity} from '@/hooks/useOpenCity';
import type {City} from '@/models/city';

interface CityCardProps {
  city: City;
  isFavourite: boolean;
}

export function CityCard({city, isFavourite}: CityCardProps): ReactElement {
  const openCity = useOpenCity();
  return (
    <Pressable
      role="button"
      onPress={() => openCity(city.id)}
      className="flex-row items-center gap-2.5 rounded-card bg-background py-2.5 pl-3 pr-4 active:opacity-80"
      style={FLOATING_SHADOW}>
      <FlagBadge flagEmoji={city.flagEmoji} />
      <View>
        <View className="flex-row items-center gap-1">
          <Text weight="semibold">{city.name}</Text>
          {isFavourite && (
            <Icon glyph={Star} color="starOutline" fill="star" size={14} />
          )}
        </View>
        <Text size="caption" color="textSecondary">
          <LocalTime
            timeZone={city.timeZone}
            size="caption"
            color="textSecondary"
          />
          {` · ${city.currencyCode}`}
        </Text>
      </View>
    </Pressable>
  );
}
