import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useStackNavigation } from '../navigation/routes';
import { Button, type Deletion, useDialogs } from '../ui';

interface DeleteButtonProps extends Deletion {
  form: { reset(): void };
}

/** Deletes the row that `form` edits, and closes the form. */
export function DeleteButton({
  form,
  noun,
  consequence,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const navigation = useStackNavigation();
  const { confirmDeletion } = useDialogs();

  async function deleteRow(): Promise<void> {
    // A changed form would ask before it closes.
    form.reset();
    await onDelete();
    // Deleting the last home has replaced the screen already.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Button
      label={`Delete ${noun}`}
      variant="destructive"
      icon={Trash}
      onPress={() =>
        confirmDeletion({ noun, consequence, onDelete: deleteRow })
      }
      className="mt-3"
    />
  );
}
