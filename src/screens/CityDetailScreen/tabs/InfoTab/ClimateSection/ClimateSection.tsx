import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import type {City} from '@/models/city';

import {MonthlyClimate} from './MonthlyClimate';

interface ClimateSectionProps {
  city: City;
}

export function ClimateSection({
  city: {climate, climateNormals, timeZone},
}: ClimateSectionProps): ReactElement | null {
  if (climate === null && climateNormals === null) {
    return null;
  }
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" size="heading" weight="bold">
          Climate
        </Text>
        {climate !== null && (
          <Text size="label" color="textSecondary" className="shrink">
            {climate}
          </Text>
        )}
      </View>
      {climateNormals && (
        <MonthlyClimate normals={climateNormals} timeZone={timeZone} />
      )}
    </View>
  );
}
