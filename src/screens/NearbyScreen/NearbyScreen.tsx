import type {ReactElement} from 'react';

import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';

export function NearbyScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Nearby" />
    </Screen>
  );
}
