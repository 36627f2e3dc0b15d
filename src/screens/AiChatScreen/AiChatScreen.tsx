import type {ReactElement} from 'react';

import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';

export function AiChatScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="AiChat" />
    </Screen>
  );
}
