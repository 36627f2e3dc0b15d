import type {ReactElement} from 'react';

import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';

export function CompareScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Compare" />
    </Screen>
  );
}
