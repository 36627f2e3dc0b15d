import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export const CITY_TABS = [
  'info',
  'postal',
  'banks',
  'hospitals',
  'hotels',
  'stations',
] as const;

export type CityTab = (typeof CITY_TABS)[number];

// Links can carry any text in a parameter, so each screen checks its own.
export type TabParams = {
  Map: undefined;
  Cities: undefined;
  Nearby: undefined;
  /** `cityId` attaches that city to the next question. */
  AiChat: {cityId?: string} | undefined;
  /** `section` scrolls to that part of the screen. */
  Settings: {section?: 'ai'} | undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Search: undefined;
  /** `highlight` is the id of the row to highlight and scroll to. */
  CityDetail: {cityId: string; tab?: string; highlight?: string};
  Compare: {firstCityId: string; secondCityId: string};
  DriverCard: {facilityId: string};
  Conversations: undefined;
  Privacy: undefined;
  DataSources: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
