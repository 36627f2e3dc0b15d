import type {LinkingOptions} from '@react-navigation/native';
import {Linking} from 'react-native';

import {LINK_PREFIX} from '@/constants/app';
import type {StackParams} from '@/models/routes';

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: [LINK_PREFIX],
  // The default drops a launch link that takes over 150 ms to read.
  getInitialURL: () => Linking.getInitialURL(),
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

export const LINKING_WITHOUT_LAUNCH_LINK: LinkingOptions<StackParams> = {
  ...LINKING,
  getInitialURL: async () => null,
};
