import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BackButton} from '@/components/BackButton';
import {FavouriteButton} from '@/components/FavouriteButton';
import {FlagBadge} from '@/components/FlagBadge';
import {IconButton} from '@/components/IconButton';
import {LocalTime} from '@/components/LocalTime';
import {Text} from '@/components/Text';
import {useLinkActions} from '@/hooks/useLinkActions';
import type {City} from '@/models/city';

import {formatShareText} from '../formatShareText';
import {CompareButton} from './CompareButton';
import {TimeDifference} from './TimeDifference';

const LONG_NAME_LENGTH = 9;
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
          size={48}
          className="bg-headerRaised"
        />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-1">
            <Text
              role="heading"
              size={city.name.length >= LONG_NAME_LENGTH ? 'heading' : 'title'}
              weight="bold"
              color="white"
              className="min-w-[60%] grow basis-0"
              hasLimitedScale>
              {city.name}
            </Text>
            <LocalTime
              timeZone={city.timeZone}
              size="title"
              weight="bold"
              color="white"
              hasLimitedScale
            />
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text
              size="caption"
              color="headerTextSecondary"
              className="min-w-[46%] grow basis-0"
              hasLimitedScale>
              {subtitle}
            </Text>
            <TimeDifference timeZone={city.timeZone} />
          </View>
        </View>
      </View>
    </View>
  );
}
