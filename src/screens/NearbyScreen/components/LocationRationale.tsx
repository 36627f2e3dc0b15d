import Navigation from 'lucide-react-native/icons/navigation';
import type {ReactElement} from 'react';

import {Button} from '@/components/Button';
import {StatusMessage} from '@/components/StatusMessage';

interface LocationRationaleProps {
  onContinue: () => void;
}

export function LocationRationale({
  onContinue,
}: LocationRationaleProps): ReactElement {
  return (
    <StatusMessage
      glyph={Navigation}
      title="Cities closest to you"
      help="We use your approximate location to sort the guide by distance. It stays on your phone and is never uploaded.">
      <Button label="Continue" onPress={onContinue} />
    </StatusMessage>
  );
}
