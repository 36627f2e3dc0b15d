import type {ReactElement} from 'react';

import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';

export function ConversationsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Conversations" />
    </Screen>
  );
}
