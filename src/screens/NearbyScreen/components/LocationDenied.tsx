import NavigationOff from 'lucide-react-native/icons/navigation-off';
import type {ReactElement} from 'react';

import {Button} from '@/components/Button';
import {StatusMessage} from '@/components/StatusMessage';
import {useServices} from '@/hooks/useServices';

interface LocationDeniedProps {
  isRetrying: boolean;
  onRetry: () => void;
}

/** Also covers Location Services being off, which iOS reports as a denial. */
export function LocationDenied({
  isRetrying,
  onRetry,
}: LocationDeniedProps): ReactElement {
  const {links} = useServices();
  return (
    <StatusMessage
      glyph={NavigationOff}
      title="Location access is off"
      help="In your phone's settings, turn on Location Services and allow this app.">
      <Button
        label="Open settings"
        onPress={() => links.openSystemSettings()}
      />
      <Button
        label="Retry"
        variant="neutral"
        isBusy={isRetrying}
        onPress={onRetry}
      />
    </StatusMessage>
  );
}
