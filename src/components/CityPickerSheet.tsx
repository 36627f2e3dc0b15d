import type {ReactElement} from 'react';

import type {City} from '@/models/city';

import {BottomSheet} from './BottomSheet';
import {CityPicker} from './CityPicker';

interface CityPickerSheetProps {
  /** The city that the picked one is compared with. */
  otherCity: City;
  onSelect: (city: City) => void;
  isOpen: boolean;
  /** Called after a selection too. */
  onClose: () => void;
}

export function CityPickerSheet({
  otherCity,
  onSelect,
  ...sheetProps
}: CityPickerSheetProps): ReactElement {
  return (
    <BottomSheet title={`Compare ${otherCity.name} with`} {...sheetProps}>
      <CityPicker
        excludedCityId={otherCity.id}
        onSelect={city => {
          sheetProps.onClose();
          onSelect(city);
        }}
      />
    </BottomSheet>
  );
}
