import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {BackButton} from '@/components/BackButton';
import {BottomInset} from '@/components/BottomInset';
import {IconButton} from '@/components/IconButton';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';

import type {CityPair} from '../CityPair';
import {CityHeading} from './CityHeading';
import {ClimateComparison} from './ClimateComparison';
import {FactsComparison} from './FactsComparison';
import {PlugComparison} from './PlugComparison';
import {TimeAndDistance} from './TimeAndDistance';
import {WorkingHoursComparison} from './WorkingHoursComparison';

interface ComparisonProps {
  cities: CityPair;
  onChange: (cities: CityPair) => void;
}

export function Comparison({cities, onChange}: ComparisonProps): ReactElement {
  const {first, second} = cities;
  return (
    <Screen hasDarkHeader>
      {/* Shows under the sheet when iOS scrolls past its end. */}
      <View className="absolute bottom-0 h-1/2 w-full bg-background" />
      <View className="flex-row items-center gap-1 px-2.5 py-2">
        <BackButton color="white" />
        <Text
          role="heading"
          size="heading"
          weight="bold"
          color="white"
          className="flex-1"
          hasLimitedScale>
          Compare
        </Text>
        <IconButton
          glyph={ArrowLeftRight}
          label="Swap cities"
          color="white"
          onPress={() => onChange({first: second, second: first})}
        />
      </View>
      <ScrollView
        // The city pickers' modals are descendants, so by default this view would capture their first tap.
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow bg-header">
        <View className="px-gutter pb-5">
          <View className="flex-row flex-wrap gap-y-4">
            <CityHeading
              city={first}
              otherCity={second}
              onChange={city => onChange({first: city, second})}
            />
            <CityHeading
              city={second}
              otherCity={first}
              onChange={city => onChange({first, second: city})}
            />
          </View>
        </View>
        <View className="grow rounded-t-sheet bg-background px-gutter">
          <TimeAndDistance {...cities} />
          <WorkingHoursComparison {...cities} />
          <ClimateComparison {...cities} />
          <PlugComparison {...cities} />
          <FactsComparison {...cities} />
          <BottomInset />
        </View>
      </ScrollView>
    </Screen>
  );
}
