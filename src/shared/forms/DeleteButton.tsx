import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button, type Deletion, useDialogs } from '../ui';

export function DeleteButton(deletion: Deletion): ReactElement {
  const { confirmDeletion } = useDialogs();
  return (
    <Button
      label={`Delete ${deletion.noun}`}
      variant="destructive"
      icon={Trash}
      onPress={() => confirmDeletion(deletion)}
      className="mt-3"
    />
  );
}
