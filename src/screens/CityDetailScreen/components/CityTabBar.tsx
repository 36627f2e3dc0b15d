import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable, ScrollView, View} from 'react-native';

import {Text} from '@/components/Text';
import {useScrollToSelection} from '@/hooks/useScrollToSelection';
import {CITY_TABS, type CityTab} from '@/models/routes';

const TAB_LABELS: Record<CityTab, string> = {
  info: 'Info',
  postal: 'Postal',
  banks: 'Banks',
  hospitals: 'Hospitals',
  hotels: 'Hotels',
  stations: 'Stations',
};

interface CityTabBarProps {
  selectedTab: CityTab;
  onSelect: (tab: CityTab) => void;
}

export function CityTabBar({
  selectedTab,
  onSelect,
}: CityTabBarProps): ReactElement {
  const {scrollViewProps, recordItemLayout} = useScrollToSelection(selectedTab);
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0 border-b border-divider"
      contentContainerClassName="grow justify-between px-3"
      {...scrollViewProps}>
      {CITY_TABS.map(tab => {
        const isSelected = tab === selectedTab;
        return (
          <Pressable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            onLayout={event => recordItemLayout(tab, event)}
            className="min-w-touch items-center px-2 active:opacity-50">
            <View
              className={clsx(
                'min-h-12 justify-center border-b-2 pt-0.5',
                isSelected ? 'border-text' : 'border-transparent',
              )}>
              <Text
                size="label"
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}>
                {TAB_LABELS[tab]}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
