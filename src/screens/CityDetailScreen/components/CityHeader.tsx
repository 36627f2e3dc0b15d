import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BackButton} from '@/components/BackButton';
import {FavouriteButton} from '@/components/FavouriteButton';
import {FlagBadge} from '@/components/FlagBadge';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {useLinkActions} from '@/hooks/useLinkActions';
import type {City} from '@/models/city';

import {formatShareText} from '../formatShareText';
import {CityClock} from './CityClock';
import {CompareButton} from './CompareButton';

const LONG_NAME_LENGTH = 11;
// Without the mark, a right-to-left local name would reverse the whole line.
const LEFT_TO_RIGHT_MARK = '\u200e';

interface CityHeaderProps {
  city: City;
}

export function CityHeader({city}: CityHeaderProps): ReactElement {
  const {shareText} = useLinkActions();
  const subtitle =
    city.localName === city.name
      ? city.country
      : `${LEFT_TO_RIGHT_MARK}${city.localName} · ${city.country}`;

  return (
    <View className="pb-4">
      <View className="flex-row px-2.5 py-1">
        <BackButton color="white" />
        <View className="flex-1" />
        <CompareButton city={city} />
        <FavouriteButton city={city} color="white" />
        <IconButton
          glyph={Share}
          label={`Share ${city.name}`}
          color="white"
          size={22}
          onPress={() => shareText(formatShareText(city, Date.now()))}
        />
      </View>
      <View className="flex-row items-center gap-3 px-gutter">
        <FlagBadge
          flagEmoji={city.flagEmoji}
          size={52}
          className="bg-headerRaised"
        />
        <View className="flex-1">
          <Text
            role="heading"
            size={city.name.length >= LONG_NAME_LENGTH ? 'heading' : 'title'}
            weight="bold"
            color="white"
            hasLimitedScale>
            {city.name}
          </Text>
          <Text size="caption" color="headerTextSecondary" hasLimitedScale>
            {subtitle}
          </Text>
        </View>
        <CityClock timeZone={city.timeZone} />
      </View>
    </View>
  );
}
