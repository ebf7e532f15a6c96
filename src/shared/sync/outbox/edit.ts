import type { ErrorCode } from '../../api/errorMessages';
import type { ListResource } from '../../api/queryKeys';

/** One write request. This shape is stored on the phone: see `getUserPaths`. */
export interface Edit {
  /** Sent as `Idempotency-Key`. */
  id: string;
  sequence: number;
  resource: ListResource;
  action: 'create' | 'update' | 'delete';
  rowId: string;
  rowName?: string;
  url: string;
  body: Record<string, unknown>;
  /** For a create: the row's other fields, until the server supplies them. */
  localFields?: Record<string, unknown>;
  /** Set once the server has refused the edit. */
  rejectionCode?: ErrorCode;
}

export function isRejected(edit: Edit): boolean {
  return edit.rejectionCode !== undefined;
}

export function listRowEdits(
  edits: readonly Edit[],
  resource: ListResource,
  rowId: string | undefined,
): Edit[] {
  return edits.filter(
    edit => edit.resource === resource && edit.rowId === rowId,
  );
}

/** False while the row exists only in the outbox. */
export function isOnServer(
  edits: readonly Edit[],
  resource: ListResource,
  rowId: string,
): boolean {
  return !listRowEdits(edits, resource, rowId).some(
    edit => edit.action === 'create',
  );
}

/** Lists the later edits that cannot succeed without the row `edit` creates. */
export function listDependentEdits(edits: readonly Edit[], edit: Edit): Edit[] {
  if (edit.action !== 'create') {
    return [];
  }
  const missingIds = new Set<unknown>([edit.rowId]);
  const dependentEdits: Edit[] = [];
  for (const later of edits.filter(other => other.sequence > edit.sequence)) {
    const references = [later.rowId, ...Object.values(later.body)];
    if (references.some(reference => missingIds.has(reference))) {
      dependentEdits.push(later);
      if (later.action === 'create') {
        missingIds.add(later.rowId);
      }
    }
  }
  return dependentEdits;
}

/** Skips rejected edits, and the edits that wait for them. */
export function findSendableEdit(edits: readonly Edit[]): Edit | undefined {
  const blockedEdits = new Set(
    edits
      .filter(isRejected)
      .flatMap(edit => [edit, ...listDependentEdits(edits, edit)]),
  );
  return edits.find(edit => !blockedEdits.has(edit));
}

/** Merges the fields that the rejected updates among `edits` tried to set. */
export function getRejectedChanges(
  edits: readonly Edit[],
): Record<string, unknown> {
  const updates = edits.filter(
    edit => isRejected(edit) && edit.action === 'update',
  );
  const entries = updates.flatMap(edit => Object.entries(edit.body));
  return Object.fromEntries(entries.filter(([field]) => field !== 'updatedAt'));
}
