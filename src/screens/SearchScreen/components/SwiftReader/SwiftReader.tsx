import {type ReactElement, useState} from 'react';
import {Keyboard} from 'react-native';

import {parseSwiftCode} from '@/catalog/swiftCode';
import {Button} from '@/components/Button';

import {SwiftCodeSheet} from './SwiftCodeSheet';

interface SwiftReaderProps {
  query: string;
}

/** Ordinary words can have the shape of a code, so the explanation waits for a press. */
export function SwiftReader({query}: SwiftReaderProps): ReactElement | null {
  const [openedCode, setOpenedCode] = useState<string | null>(null);
  const swiftCode = parseSwiftCode(query);
  if (!swiftCode) {
    return null;
  }
  return (
    <>
      <Button
        label="Read as a SWIFT code"
        variant="tinted"
        onPress={() => {
          Keyboard.dismiss();
          setOpenedCode(swiftCode.code);
        }}
      />
      <SwiftCodeSheet
        swiftCode={swiftCode}
        isOpen={openedCode === swiftCode.code}
        onClose={() => setOpenedCode(null)}
      />
    </>
  );
}
