import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import {type ReactElement, useState} from 'react';
import type {TextInputProps} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {TextField} from '@/components/TextField';

interface ApiKeyFieldProps extends TextInputProps {
  /** What a screen reader announces. */
  label: string;
  value: string;
}

export function ApiKeyField(props: ApiKeyFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const isEmpty = props.value === '';
  // The next key starts masked.
  if (isEmpty && isRevealed) {
    setIsRevealed(false);
  }
  return (
    <TextField
      glyph={KeyRound}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      enterKeyHint="done"
      action={
        !isEmpty && (
          <IconButton
            glyph={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide key' : 'Show key'}
            color="textSecondary"
            size={20}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )
      }
      {...props}
    />
  );
}
