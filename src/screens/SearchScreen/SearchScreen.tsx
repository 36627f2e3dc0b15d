import type {ReactElement} from 'react';

import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';

export function SearchScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Search" />
    </Screen>
  );
}
