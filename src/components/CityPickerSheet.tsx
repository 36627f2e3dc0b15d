import type {ReactElement} from 'react';

import {BottomSheet} from './BottomSheet';
import {CityPicker, type CityPickerProps} from './CityPicker';

interface CityPickerSheetProps extends CityPickerProps {
  title: string;
  isOpen: boolean;
  /** Called after a selection too. */
  onClose: () => void;
}

export function CityPickerSheet({
  excludedCityId,
  onSelect,
  ...sheetProps
}: CityPickerSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <CityPicker
        excludedCityId={excludedCityId}
        onSelect={city => {
          sheetProps.onClose();
          onSelect(city);
        }}
      />
    </BottomSheet>
  );
}
