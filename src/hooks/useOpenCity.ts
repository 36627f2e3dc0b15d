import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

export function useOpenCity(): (cityId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    cityId => navigation.navigate('CityDetail', {cityId, tab: 'info'}),
    [navigation],
  );
}
