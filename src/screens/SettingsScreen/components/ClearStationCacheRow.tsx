import {useAtomValue} from 'jotai';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {type ReactElement, useState} from 'react';

import {cachedCitiesAtom} from '@/atoms/stationCache';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {useClearStations} from '@/hooks/useStations';
import type {City} from '@/models/city';
import {formatCount} from '@/utils/format';
import {showToast} from '@/utils/showToast';

import {SettingsRow} from './SettingsRow';

const MAX_NAMED_CITY_COUNT = 5;

function formatCityNames(cities: City[]): string {
  const names = cities.slice(0, MAX_NAMED_CITY_COUNT).map(city => city.name);
  const otherCount = cities.length - names.length;
  const lastItem =
    otherCount > 0
      ? formatCount(otherCount, 'other city', 'other cities')
      : names.pop();
  return [names.join(', '), lastItem].filter(Boolean).join(' and ');
}

export function ClearStationCacheRow(): ReactElement {
  const cachedCities = useAtomValue(cachedCitiesAtom);
  const clearStations = useClearStations();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Fixed at opening, because the sheet is still fading out when the cache empties.
  const [cityNames, setCityNames] = useState('');
  const isEmpty = cachedCities.length === 0;

  function openSheet(): void {
    setCityNames(formatCityNames(cachedCities));
    setIsSheetOpen(true);
  }

  function clearCache(): void {
    if (clearStations()) {
      showToast('Station cache cleared');
    }
  }

  return (
    <>
      <SettingsRow
        glyph={Trash2}
        label="Clear station cache"
        value={
          isEmpty ? 'Empty' : formatCount(cachedCities.length, 'city', 'cities')
        }
        disabled={isEmpty}
        onPress={openSheet}
      />
      <ConfirmationSheet
        title="Clear station cache?"
        message={`This removes the stations saved for ${cityNames}. You'll need a connection to load them again.`}
        confirmLabel="Clear"
        isOpen={isSheetOpen}
        onConfirm={clearCache}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
