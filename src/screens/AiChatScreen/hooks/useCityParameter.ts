import {useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {attachCityAtom} from '@/atoms/activeConversation';
import type {TabScreenProps} from '@/models/routes';

/** Attaches the route's city once. Clearing the parameter lets the same city be attached again later. */
export function useCityParameter({
  navigation,
  route,
}: TabScreenProps<'AiChat'>): void {
  const attachCity = useSetAtom(attachCityAtom);
  const cityId = route.params?.cityId;

  useEffect(() => {
    if (cityId !== undefined) {
      attachCity(cityId);
      navigation.setParams({cityId: undefined});
    }
  }, [cityId, attachCity, navigation]);
}
