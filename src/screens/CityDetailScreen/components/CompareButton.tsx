import {useNavigation} from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import {type ReactElement, useState} from 'react';

import {CityPickerSheet} from '@/components/CityPickerSheet';
import {IconButton} from '@/components/IconButton';
import type {City} from '@/models/city';

interface CompareButtonProps {
  city: City;
}

export function CompareButton({city}: CompareButtonProps): ReactElement {
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <IconButton
        glyph={Scale}
        label="Compare with another city"
        color="white"
        onPress={() => setIsPickerOpen(true)}
      />
      <CityPickerSheet
        otherCity={city}
        isOpen={isPickerOpen}
        onSelect={secondCity =>
          navigation.navigate('Compare', {
            firstCityId: city.id,
            secondCityId: secondCity.id,
          })
        }
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
