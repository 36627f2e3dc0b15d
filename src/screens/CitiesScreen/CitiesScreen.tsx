import type {ReactElement} from 'react';

import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';

export function CitiesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Cities" />
    </Screen>
  );
}
