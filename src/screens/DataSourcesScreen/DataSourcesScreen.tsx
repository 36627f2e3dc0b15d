import type {ReactElement} from 'react';

import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';

export function DataSourcesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="DataSources" />
    </Screen>
  );
}
