import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {APP_NAME} from '@/constants/app';
import type {StackParams} from '@/models/routes';
import {CityDetailScreen} from '@/screens/CityDetailScreen/CityDetailScreen';
import {CompareScreen} from '@/screens/CompareScreen/CompareScreen';
import {ConversationsScreen} from '@/screens/ConversationsScreen/ConversationsScreen';
import {DataSourcesScreen} from '@/screens/DataSourcesScreen/DataSourcesScreen';
import {DriverCardScreen} from '@/screens/DriverCardScreen/DriverCardScreen';
import {PrivacyScreen} from '@/screens/PrivacyScreen/PrivacyScreen';
import {SearchScreen} from '@/screens/SearchScreen/SearchScreen';

import {TabNavigator} from './TabNavigator';
import {LINKING, LINKING_WITHOUT_LAUNCH_LINK} from './linking';
import {useNavigationTheme} from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackParams>();

interface RootNavigatorProps {
  /** True after a crash, which the launch link may have caused. */
  ignoresLaunchLink: boolean;
  onReady?: () => void;
}

// With Metro's inline requires, `getComponent` defers loading a screen's modules until it opens.
export function RootNavigator({
  ignoresLaunchLink,
  onReady,
}: RootNavigatorProps): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer
      linking={ignoresLaunchLink ? LINKING_WITHOUT_LAUNCH_LINK : LINKING}
      theme={theme}
      onReady={onReady}
      documentTitle={{formatter: () => APP_NAME}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Search"
          getComponent={() => SearchScreen}
          options={{animation: 'fade', animationDuration: 150}}
        />
        <Stack.Screen name="CityDetail" getComponent={() => CityDetailScreen} />
        <Stack.Screen name="Compare" getComponent={() => CompareScreen} />
        <Stack.Screen name="DriverCard" getComponent={() => DriverCardScreen} />
        <Stack.Screen
          name="Conversations"
          getComponent={() => ConversationsScreen}
        />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen
          name="DataSources"
          getComponent={() => DataSourcesScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
