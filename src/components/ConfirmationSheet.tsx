import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {Text} from './Text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isOpen: boolean;
  onConfirm: () => void;
  /** Called after a confirmation too. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  function confirmAndClose(): void {
    onConfirm();
    sheetProps.onClose();
  }

  return (
    <BottomSheet {...sheetProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter">
        <Text size="secondary" color="textSecondary" className="pb-4">
          {message}
        </Text>
        <Button
          label={confirmLabel}
          variant="destructive"
          onPress={confirmAndClose}
        />
        <Button label="Cancel" variant="neutral" onPress={sheetProps.onClose} />
      </ScrollView>
    </BottomSheet>
  );
}
