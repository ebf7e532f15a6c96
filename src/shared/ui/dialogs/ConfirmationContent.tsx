import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import type { Confirmation } from './useDialogs';

interface ConfirmationContentProps extends Confirmation {
  onClose(action?: () => unknown): void;
}

export function ConfirmationContent({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmationContentProps): ReactElement {
  return (
    <View className="gap-3">
      <Text tone="neutral" className="pb-2">
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => onClose(onConfirm)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </View>
  );
}
