import type {LinkingOptions} from '@react-navigation/native';

import {LINK_PREFIX} from '@/constants/app';
import type {StackParams} from '@/models/routes';

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: [LINK_PREFIX],
  config: {
    // Puts the tabs under a linked screen, so that Back leads into the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Map: 'map',
          Cities: 'cities',
          Nearby: 'nearby',
          AiChat: 'ai',
          Settings: 'settings',
        },
      },
      Search: 'search',
      CityDetail: 'city/:cityId/:tab?',
      Compare: 'compare/:firstCityId/:secondCityId',
      DriverCard: 'driver/:facilityId',
      Conversations: 'conversations',
      Privacy: 'privacy',
      DataSources: 'sources',
    },
  },
};
