import {useAtomValue} from 'jotai';
import TrainFront from 'lucide-react-native/icons/train-front';
import type {ReactElement} from 'react';

import type {StationErrorKind} from '@/api/overpass/StationClient';
import {isOnlineAtom} from '@/atoms/connectivity';
import {Button} from '@/components/Button';
import {StatusMessage} from '@/components/StatusMessage';

const OFFLINE_HELP =
  "You're offline. Stations you load once stay on your phone.";

const ERROR_HELP: Record<StationErrorKind, string> = {
  network: 'Check your connection and try again.',
  timeout: 'The station service took too long to answer.',
  busy: 'The station service is busy. Try again in a minute.',
  // A hotel's Wi-Fi sign-in page is a common cause.
  invalidResponse:
    "The reply wasn't a station list. If you're on Wi-Fi, you may need to sign in.",
  tooManyElements:
    'The station service sent more results than the app can show.',
};

interface StationFailureProps {
  errorKind: StationErrorKind;
  onRetry: () => void;
}

export function StationFailure({
  errorKind,
  onRetry,
}: StationFailureProps): ReactElement {
  const isOnline = useAtomValue(isOnlineAtom);
  return (
    <StatusMessage
      glyph={TrainFront}
      title="Couldn't load stations"
      help={isOnline ? ERROR_HELP[errorKind] : OFFLINE_HELP}>
      <Button label="Retry" onPress={onRetry} />
    </StatusMessage>
  );
}
