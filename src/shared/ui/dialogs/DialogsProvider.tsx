import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { Sheet } from '../components/Sheet';
import { ConfirmationContent } from './ConfirmationContent';
import { MenuContent } from './MenuContent';
import { Toast } from './Toast';
import { type Confirmation, type Dialogs, DialogsContext } from './useDialogs';

interface SheetState {
  isVisible: boolean;
  title: string;
  content: ReactNode;
}

/**
 * A Modal unmounts its children once it has been dismissed. Unlike
 * `onDismiss`, that holds on Android too.
 */
function DismissalListener({ onDismissed }: { onDismissed(): void }): null {
  useEffect(() => () => void onDismissed(), [onDismissed]);
  return null;
}

export function DialogsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const [toastMessage, setToastMessage] = useState<string | null>(null);
  const selectedAction = useRef<() => unknown>(undefined);

  const hideToast = useCallback(() => setToastMessage(null), []);

  const closeSheet = useCallback((action?: () => unknown) => {
    selectedAction.current ??= action;
    setSheet(current => current && { ...current, isVisible: false });
  }, []);

  const runSelectedAction = useCallback(async () => {
    const action = selectedAction.current;
    selectedAction.current = undefined;
    try {
      await action?.();
    } catch (error) {
      setToastMessage(getErrorMessage(error));
    }
  }, []);

  const dialogs = useMemo((): Dialogs => {
    function openSheet(title: string, content: ReactNode): void {
      Keyboard.dismiss();
      setSheet({ isVisible: true, title, content });
    }
    function showConfirmation(confirmation: Confirmation): void {
      openSheet(
        confirmation.title,
        <ConfirmationContent {...confirmation} onClose={closeSheet} />,
      );
    }
    return {
      showMenu: (title, items) =>
        openSheet(
          title,
          <MenuContent
            items={items.filter(item => item !== false)}
            onClose={closeSheet}
          />,
        ),
      showConfirmation,
      confirmDeletion: ({ noun, consequence, onDelete }) =>
        showConfirmation({
          title: `Delete this ${noun}?`,
          message: consequence,
          confirmLabel: 'Delete',
          isDestructive: true,
          onConfirm: onDelete,
        }),
      showToast: setToastMessage,
    };
  }, [closeSheet]);

  return (
    <DialogsContext value={dialogs}>
      {children}
      {sheet && (
        <Sheet
          isVisible={sheet.isVisible}
          title={sheet.title}
          onClose={() => closeSheet()}
        >
          {sheet.content}
          <DismissalListener onDismissed={runSelectedAction} />
        </Sheet>
      )}
      {toastMessage !== null && (
        <Toast message={toastMessage} onHide={hideToast} />
      )}
    </DialogsContext>
  );
}
