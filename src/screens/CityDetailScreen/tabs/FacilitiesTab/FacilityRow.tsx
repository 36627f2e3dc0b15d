import {useNavigation} from '@react-navigation/native';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {formatFullAddress} from '@/catalog/formatFullAddress';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {Note} from '@/components/Note';
import {Text} from '@/components/Text';
import {useLinkActions} from '@/hooks/useLinkActions';
import type {Facility} from '@/models/catalog';
import type {City} from '@/models/city';

import {DetailRow} from '../../components/DetailRow';

const LINE_CLASS_NAME =
  'min-h-touch shrink flex-row items-center gap-2.5 active:opacity-50';

interface FacilityRowProps {
  facility: Facility;
  city: City;
}

export function FacilityRow({facility, city}: FacilityRowProps): ReactElement {
  const navigation = useNavigation();
  const {callPhone, copyText, openInMaps} = useLinkActions();
  const {id, name, address, phone, phoneDisplay, displayNote} = facility;
  const fullAddress = formatFullAddress(facility, city);

  return (
    <DetailRow id={id} className="pb-1.5 pt-4">
      <Text role="heading" weight="semibold">
        {name}
      </Text>
      {displayNote && <Note text={displayNote} className="pt-1.5" />}
      <View className="flex-row items-center justify-between">
        <Pressable
          role="link"
          aria-label={`Open ${address} in maps`}
          onPress={() => openInMaps({address: fullAddress})}
          className={LINE_CLASS_NAME}>
          <Icon glyph={MapPin} color="textSecondary" size={18} />
          <Text size="secondary" className="shrink py-1">
            {address}
          </Text>
        </Pressable>
        <IconButton
          glyph={Copy}
          label={`Copy the address of ${name}`}
          color="textSecondary"
          size={18}
          onPress={() => copyText(fullAddress)}
          className="-mr-3"
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Pressable
          role="link"
          aria-label={`Call ${phoneDisplay}`}
          onPress={() => callPhone(phone)}
          className={LINE_CLASS_NAME}>
          <Icon glyph={Phone} color="accent" size={18} />
          <Text
            size="secondary"
            weight="semibold"
            color="accent"
            className="shrink">
            {phoneDisplay}
          </Text>
        </Pressable>
        <Pressable
          role="button"
          aria-label={`Show driver the address of ${name}`}
          onPress={() => navigation.navigate('DriverCard', {facilityId: id})}
          className="min-h-touch flex-row items-center gap-1.5 active:opacity-50">
          <Text size="caption" weight="medium" color="textSecondary">
            Show driver
          </Text>
          <Icon glyph={CarTaxiFront} color="textSecondary" size={20} />
        </Pressable>
      </View>
    </DetailRow>
  );
}
