import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import Building2 from 'lucide-react-native/icons/building-2';
import MapGlyph from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {IconGlyph} from '@/components/Icon';
import {FONT_FAMILIES} from '@/constants/typography';
import {useThemeColors} from '@/hooks/useThemeColors';
import type {TabParams} from '@/models/routes';
import {AiChatScreen} from '@/screens/AiChatScreen/AiChatScreen';
import {CitiesScreen} from '@/screens/CitiesScreen/CitiesScreen';
import {MapScreen} from '@/screens/MapScreen/MapScreen';
import {NearbyScreen} from '@/screens/NearbyScreen/NearbyScreen';
import {SettingsScreen} from '@/screens/SettingsScreen/SettingsScreen';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(
  title: string,
  Glyph: IconGlyph,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({color}) => <Glyph color={color} size={24} aria-hidden />,
  };
}

export function TabNavigator(): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.semibold,
          fontSize: 11,
          lineHeight: 14,
        },
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0},
      }}>
      <Tab.Screen
        name="Map"
        getComponent={() => MapScreen}
        options={createTabOptions('Map', MapGlyph)}
      />
      <Tab.Screen
        name="Cities"
        getComponent={() => CitiesScreen}
        options={createTabOptions('Cities', Building2)}
      />
      <Tab.Screen
        name="Nearby"
        getComponent={() => NearbyScreen}
        options={createTabOptions('Nearby', Navigation)}
      />
      <Tab.Screen
        name="AiChat"
        getComponent={() => AiChatScreen}
        options={createTabOptions('AI', Sparkles)}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={createTabOptions('Settings', Settings)}
      />
    </Tab.Navigator>
  );
}
