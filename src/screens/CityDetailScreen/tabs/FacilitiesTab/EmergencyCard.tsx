import Siren from 'lucide-react-native/icons/siren';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import type {City} from '@/models/city';

import {EmergencyService} from './EmergencyService';

interface EmergencyCardProps {
  city: City;
}

export function EmergencyCard({city}: EmergencyCardProps): ReactElement {
  const {ambulance, police, fire, general} = city.emergencyNumbers;
  const services = [ambulance, police, fire];
  const hasAlternatives = services.some(numbers => numbers.length > 1);

  return (
    <View className="mx-gutter mt-4 gap-2.5 rounded-card bg-dangerTint p-3">
      <View className="flex-row items-center gap-2">
        <Icon glyph={Siren} color="danger" size={18} />
        <Text
          role="heading"
          size="secondary"
          weight="bold"
          color="danger"
          className="shrink">
          {`Emergency · ${city.country}`}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <EmergencyService name="Ambulance" numbers={ambulance} />
        <EmergencyService name="Police" numbers={police} />
        <EmergencyService name="Fire" numbers={fire} />
        {general && !services.flat().includes(general) && (
          <EmergencyService name="General" numbers={[general]} />
        )}
      </View>
      <Text size="caption" color="textSecondary">
        These numbers work only in this country. Dial them with no country code.
        {hasAlternatives &&
          ' Where sources disagree both are shown: try the top one first.'}
      </Text>
    </View>
  );
}
