import { usePreventRemove } from '@react-navigation/native';
import { useDialogs } from '../ui';
import { useStackNavigation } from './routes';

/** Asks before the user leaves the screen while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean): void {
  const navigation = useStackNavigation();
  const { showConfirmation } = useDialogs();

  usePreventRemove(hasChanges, ({ data }) =>
    showConfirmation({
      title: 'Discard changes?',
      message: "What you entered here hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
