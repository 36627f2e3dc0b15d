import type {ReactElement} from 'react';

import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';

export function CityDetailScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="CityDetail" />
    </Screen>
  );
}
