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

function dependsOn(edit: Edit, create: Edit): boolean {
  // The resource matters, because a project can have the id of its finding.
  const isSameRow =
    edit.resource === create.resource && edit.rowId === create.rowId;
  return (
    create.action === 'create' &&
    create.sequence < edit.sequence &&
    (isSameRow || Object.values(edit.body).includes(create.rowId))
  );
}

/** Lists the later edits that cannot succeed without the row `edit` creates. */
export function listDependentEdits(edits: readonly Edit[], edit: Edit): Edit[] {
  const dependentEdits: Edit[] = [];
  for (const other of edits) {
    if ([edit, ...dependentEdits].some(create => dependsOn(other, create))) {
      dependentEdits.push(other);
    }
  }
  return dependentEdits;
}

/** Lists the rejected edits, and the edits that wait for them. */
export function listBlockedEdits(edits: readonly Edit[]): Edit[] {
  const blockedEdits = edits
    .filter(isRejected)
    .flatMap(edit => [edit, ...listDependentEdits(edits, edit)]);
  return [...new Set(blockedEdits)];
}

export function findSendableEdit(edits: readonly Edit[]): Edit | undefined {
  const blockedEdits = listBlockedEdits(edits);
  return edits.find(edit => !blockedEdits.includes(edit));
}

/**
 * Returns the request of a rejected `create` without its references to rows
 * that have been deleted. `row` is the row as shown, where those are null.
 */
export function removeBrokenReferences(
  create: Edit,
  row: object,
): Pick<Edit, 'url' | 'body'> {
  const nullEntries = Object.entries(row).filter(
    ([field, value]) => value === null && field in create.body,
  );
  const body = { ...create.body, ...Object.fromEntries(nullEntries) };
  const url = `/${create.resource}`;
  // Any other URL names a deleted row, which would have supplied `localFields`.
  return {
    url,
    body: create.url === url ? body : { ...create.localFields, ...body },
  };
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
