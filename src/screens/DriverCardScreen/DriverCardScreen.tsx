import type {ReactElement} from 'react';

import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';

export function DriverCardScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="DriverCard" />
    </Screen>
  );
}
