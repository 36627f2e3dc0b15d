import {useNavigation} from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';

import {Button} from './Button';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';
import {StatusMessage} from './StatusMessage';

interface NotFoundScreenProps {
  title: string;
}

/** Replaces a screen whose link names nothing in the catalog. */
export function NotFoundScreen({title}: NotFoundScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title="Not found" hasBackButton />
      <StatusMessage
        glyph={MapPinOff}
        title={title}
        help="The link may be mistyped or out of date.">
        <Button
          label="Browse cities"
          onPress={() =>
            navigation.navigate('Tabs', {screen: 'Cities'}, {pop: true})
          }
        />
      </StatusMessage>
    </Screen>
  );
}
