import type { ListResource } from '../../api/queryKeys';
import type { AccountRows, Row } from '../resources';
import { type Edit, isRejected } from './edit';
import { resolveReferences } from './resolveReferences';

function applyResourceEdits<Resource extends ListResource>(
  serverRows: AccountRows,
  edits: readonly Edit[],
  resource: Resource,
): AccountRows[Resource] {
  const resourceEdits = edits.filter(edit => edit.resource === resource);
  if (resourceEdits.length === 0) {
    return serverRows[resource];
  }

  // Keyed by id, so a row that is both pending and fetched counts once.
  const rows = new Map<string, object>(
    serverRows[resource].map((row: Row) => [row.id, row]),
  );
  for (const { action, rowId, body, localFields } of resourceEdits) {
    const row = rows.get(rowId);
    if (action === 'create' && !row) {
      rows.set(rowId, { ...localFields, ...body });
    } else if (action === 'update' && row) {
      rows.set(rowId, { ...row, ...body });
    } else if (action === 'delete') {
      rows.delete(rowId);
    }
  }
  return [...rows.values()] as AccountRows[Resource];
}

/** Returns -1 unless `edits` delete a row and then create one with its id. */
function findRecreationIndex(edits: readonly Edit[]): number {
  const deletes = edits.filter(edit => edit.action === 'delete');
  return edits.findIndex(
    ({ action, rowId, sequence }) =>
      action === 'create' &&
      deletes.some(edit => edit.rowId === rowId && edit.sequence < sequence),
  );
}

/**
 * Returns the rows as they will be once `edits` have been sent. A rejected
 * create stays visible, because it is the only copy of what the user typed.
 */
export function applyEdits(
  serverRows: AccountRows,
  edits: readonly Edit[],
): AccountRows {
  // A finding that is tracked again gets a project with the same id, which must
  // not inherit the expenses and documents of the deleted one.
  const index = findRecreationIndex(edits);
  if (index !== -1) {
    const rows = applyEdits(serverRows, edits.slice(0, index));
    return applyEdits(rows, edits.slice(index));
  }

  const visibleEdits = edits.filter(
    edit => !isRejected(edit) || edit.action === 'create',
  );
  return resolveReferences({
    homes: applyResourceEdits(serverRows, visibleEdits, 'homes'),
    projects: applyResourceEdits(serverRows, visibleEdits, 'projects'),
    expenses: applyResourceEdits(serverRows, visibleEdits, 'expenses'),
    documents: applyResourceEdits(serverRows, visibleEdits, 'documents'),
    reports: applyResourceEdits(serverRows, visibleEdits, 'reports'),
    findings: applyResourceEdits(serverRows, visibleEdits, 'findings'),
    ideas: applyResourceEdits(serverRows, visibleEdits, 'ideas'),
  });
}
