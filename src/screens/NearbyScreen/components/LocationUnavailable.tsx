import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';

import {Button} from '@/components/Button';
import {StatusMessage} from '@/components/StatusMessage';

interface LocationUnavailableProps {
  isRetrying: boolean;
  onRetry: () => void;
}

export function LocationUnavailable({
  isRetrying,
  onRetry,
}: LocationUnavailableProps): ReactElement {
  return (
    <StatusMessage
      glyph={LocateOff}
      title="Location unavailable"
      help="Check that your phone's location is on and flight mode is off.">
      <Button label="Retry" isBusy={isRetrying} onPress={onRetry} />
    </StatusMessage>
  );
}
