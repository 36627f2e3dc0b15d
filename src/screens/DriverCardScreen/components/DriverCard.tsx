import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {Pressable, ScrollView, View} from 'react-native';

import {formatFullAddress} from '@/catalog/formatFullAddress';
import {BottomInset} from '@/components/BottomInset';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Note} from '@/components/Note';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Text} from '@/components/Text';
import {useLinkActions} from '@/hooks/useLinkActions';
import type {Facility} from '@/models/catalog';
import type {City} from '@/models/city';

import {LargeText} from './LargeText';

interface DriverCardProps {
  facility: Facility;
  city: City;
}

export function DriverCard({facility, city}: DriverCardProps): ReactElement {
  const {copyText, callPhone} = useLinkActions();
  const cityNames = city.localName.includes(city.name)
    ? city.localName
    : `${city.localName} · ${city.name}`;
  return (
    <Screen>
      <ScreenHeader title="Please take me here" hasBackButton />
      <ScrollView contentContainerClassName="grow justify-center gap-5 px-gutter pb-6 pt-2">
        <LargeText text={facility.name} weight="bold" maxFontSize={38} />
        <View className="h-1 w-12 rounded-full bg-accent" />
        <View className="gap-2">
          <LargeText text={facility.address} weight="medium" maxFontSize={34} />
          <LargeText text={cityNames} color="textSecondary" maxFontSize={28} />
        </View>
        <Pressable
          role="link"
          aria-label={`Call ${facility.phoneDisplay}`}
          onPress={() => callPhone(facility.phone)}
          className="min-h-touch flex-row items-center gap-3 active:opacity-50">
          <Icon glyph={Phone} color="accent" size={24} />
          <Text
            size="title"
            weight="semibold"
            color="accent"
            className="shrink"
            hasLimitedScale>
            {facility.phoneDisplay}
          </Text>
        </Pressable>
        <View className="gap-2">
          {facility.displayNote !== undefined && (
            <Note text={facility.displayNote} color="danger" />
          )}
          <Note
            text={`Confirm details with the ${facility.kind} before you rely on them.`}
          />
        </View>
      </ScrollView>
      <View className="border-t border-divider px-gutter pt-3">
        <Button
          label="Copy address"
          glyph={Copy}
          onPress={() => copyText(formatFullAddress(facility, city))}
        />
        <BottomInset />
      </View>
    </Screen>
  );
}
