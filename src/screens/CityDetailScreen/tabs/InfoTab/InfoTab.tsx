import {useNavigation} from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BottomInset} from '@/components/BottomInset';
import {Button} from '@/components/Button';
import type {City} from '@/models/city';

import {DetailList} from '../../components/DetailList';
import {CityFacts} from './CityFacts';
import {CityStatistics} from './CityStatistics';
import {ClimateSection} from './ClimateSection/ClimateSection';
import {TravelFacts} from './TravelFacts';

interface InfoTabProps {
  city: City;
}

export function InfoTab({city}: InfoTabProps): ReactElement {
  const navigation = useNavigation();

  function openAiChat(): void {
    navigation.navigate(
      'Tabs',
      {screen: 'AiChat', params: {cityId: city.id}},
      {pop: true},
    );
  }

  return (
    <>
      <DetailList>
        <CityStatistics city={city} />
        <CityFacts city={city} />
        <View className="px-gutter pt-6">
          <ClimateSection city={city} />
        </View>
        <TravelFacts city={city} />
      </DetailList>
      <View className="border-t border-divider px-gutter pt-2.5">
        <Button
          label="Ask AI about this city"
          glyph={Sparkles}
          onPress={openAiChat}
        />
        <BottomInset />
      </View>
    </>
  );
}
