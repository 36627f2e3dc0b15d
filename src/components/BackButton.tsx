import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactElement} from 'react';

import type {ColorName} from '@/constants/colors';

import {IconButton} from './IconButton';

interface BackButtonProps {
  color?: ColorName;
}

export function BackButton({color}: BackButtonProps): ReactElement {
  const navigation = useNavigation();

  function closeScreen(): void {
    // The second tap of a double tap arrives while the screen slides away.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <IconButton
      glyph={ArrowLeft}
      label="Back"
      color={color}
      onPress={closeScreen}
    />
  );
}
