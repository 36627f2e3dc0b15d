import Scale from 'lucide-react-native/icons/scale';
import {type ReactElement, useState} from 'react';

import {Button} from '@/components/Button';
import {CityPickerSheet} from '@/components/CityPickerSheet';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {StatusMessage} from '@/components/StatusMessage';
import type {City} from '@/models/city';

interface SecondCityPromptProps {
  first: City;
  onSelect: (city: City) => void;
}

/** Replaces the comparison when a link names one city twice. */
export function SecondCityPrompt({
  first,
  onSelect,
}: SecondCityPromptProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Screen>
      <ScreenHeader title="Compare" hasBackButton />
      <StatusMessage
        glyph={Scale}
        title={`Compare ${first.name} with another city`}
        help="See their time, climate and plugs side by side.">
        <Button label="Choose a city" onPress={() => setIsPickerOpen(true)} />
      </StatusMessage>
      <CityPickerSheet
        otherCity={first}
        isOpen={isPickerOpen}
        onSelect={onSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
