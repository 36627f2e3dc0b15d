import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactElement, useState} from 'react';
import {Pressable, View} from 'react-native';

import {CityPickerSheet} from '@/components/CityPickerSheet';
import {FlagBadge} from '@/components/FlagBadge';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import type {City} from '@/models/city';

import {CityClock} from './CityClock';
import {Column} from './Column';

interface CityHeadingProps {
  city: City;
  otherCity: City;
  onChange: (city: City) => void;
}

export function CityHeading({
  city,
  otherCity,
  onChange,
}: CityHeadingProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Column>
      <Pressable
        role="button"
        aria-label={`Change ${city.name}`}
        onPress={() => setIsPickerOpen(true)}
        className="items-start gap-2 active:opacity-60">
        <View className="flex-row items-center rounded-full bg-headerRaised pl-1 pr-3">
          <FlagBadge flagEmoji={city.flagEmoji} className="bg-transparent" />
          <Icon glyph={ChevronDown} color="white" size={18} />
        </View>
        <Text weight="bold" color="white">
          {city.name}
        </Text>
      </Pressable>
      <CityClock timeZone={city.timeZone} />
      <CityPickerSheet
        otherCity={otherCity}
        isOpen={isPickerOpen}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Column>
  );
}
