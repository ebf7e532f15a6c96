import { useState } from 'react';
import { pickChangedFields } from '../collections';
import {
  type EditableResource,
  getRejectedChanges,
  listRowEdits,
  type Row,
  type UpdateBodies,
  useSession,
} from '../sync';

interface RowDraft<Resource extends EditableResource> {
  /** The row as the form opened it, with its rejected changes filled in. */
  draft: Row<Resource> | undefined;
  saveChanges(fields: UpdateBodies[Resource]): Promise<void>;
}

/**
 * Saves only what the user changed in the form, so a field that another device
 * changed while it was open is not reverted.
 */
export function useRowDraft<Resource extends EditableResource>(
  resource: Resource,
  row: Row<Resource> | undefined,
): RowDraft<Resource> {
  const { outbox, writer } = useSession();
  const [draft] = useState(
    () =>
      row && {
        ...row,
        ...getRejectedChanges(listRowEdits(outbox.edits, resource, row.id)),
      },
  );

  async function saveChanges(fields: UpdateBodies[Resource]): Promise<void> {
    if (row && draft) {
      await writer.reviseRow(resource, row, pickChangedFields(fields, draft));
    }
  }

  return { draft, saveChanges };
}
