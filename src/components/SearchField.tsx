import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {type ReactElement, useRef} from 'react';
import type {TextInput, TextInputProps} from 'react-native';

import {IconButton} from './IconButton';
import {TextField} from './TextField';

interface SearchFieldProps extends TextInputProps {
  /** What a screen reader announces. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    props.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <TextField
      ref={inputRef}
      role="searchbox"
      glyph={Search}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      action={
        props.value !== '' && (
          <IconButton
            glyph={CircleX}
            label="Clear search"
            color="textSecondary"
            size={18}
            onPress={clearText}
          />
        )
      }
      {...props}
    />
  );
}
