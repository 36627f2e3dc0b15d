import type {ReactElement} from 'react';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import {findCity} from '@/catalog/cities';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import {Screen} from '@/components/Screen';
import {CITY_TABS, type StackScreenProps} from '@/models/routes';

import {HighlightedRowIdContext} from './HighlightedRowIdContext';
import {CityHeader} from './components/CityHeader';
import {CityTabBar} from './components/CityTabBar';
import {BanksTab} from './tabs/BanksTab/BanksTab';
import {FacilitiesTab} from './tabs/FacilitiesTab/FacilitiesTab';
import {InfoTab} from './tabs/InfoTab/InfoTab';
import {PostalTab} from './tabs/PostalTab/PostalTab';
import {StationsTab} from './tabs/StationsTab/StationsTab';

export function CityDetailScreen({
  navigation,
  route: {params},
}: StackScreenProps<'CityDetail'>): ReactElement {
  const city = findCity(params.cityId);
  if (!city) {
    return <NotFoundScreen title="City not found" />;
  }
  const tab =
    CITY_TABS.find(name => name === params.tab?.toLowerCase()) ?? 'info';

  return (
    <Screen hasDarkHeader>
      <CityHeader city={city} />
      <View className="flex-1 overflow-hidden rounded-t-sheet bg-background">
        <CityTabBar
          selectedTab={tab}
          onSelect={selectedTab =>
            navigation.setParams({tab: selectedTab, highlight: undefined})
          }
        />
        <HighlightedRowIdContext
          value={params.highlight}
          key={`${city.id}/${tab}`}>
          {match(tab)
            .with('info', () => <InfoTab city={city} />)
            .with('postal', () => <PostalTab city={city} />)
            .with('banks', () => <BanksTab city={city} />)
            .with('hospitals', () => (
              <FacilitiesTab city={city} kind="hospital" />
            ))
            .with('hotels', () => <FacilitiesTab city={city} kind="hotel" />)
            .with('stations', () => <StationsTab city={city} />)
            .exhaustive()}
        </HighlightedRowIdContext>
      </View>
    </Screen>
  );
}
