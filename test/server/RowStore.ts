import type { ListResource } from '../../src/shared/api/queryKeys';
import { findById, removeById, upsertById } from '../../src/shared/collections';
import type { AccountRows, Row } from '../../src/shared/sync';
import { HttpError } from './http';

const REFERENCED_RESOURCES = {
  homeId: 'homes',
  projectId: 'projects',
  documentId: 'documents',
  reportId: 'reports',
} as const;

/**
 * One user's rows. Of the server's rules it has only those that the outbox
 * relies on: last write wins, and a reference to a missing row is a 404.
 */
export class RowStore {
  readonly rows: AccountRows = {
    homes: [], projects: [], expenses: [], documents: [], reports: [], findings: [], ideas: [],
  };

  constructor(private readonly getTimeMs: () => number) {}

  getRow<Resource extends ListResource>(resource: Resource, id: string): Row<Resource> {
    const row = findById<Row<Resource>>(this.rows[resource], id);
    if (!row) {
      throw new HttpError(404, 'not_found');
    }
    return row;
  }

  createRow(resource: ListResource, row: Row): Row {
    this.checkReferences(row);
    return findById<Row>(this.rows[resource], row.id) ?? this.saveRow(resource, row);
  }

  updateRow<Resource extends ListResource>(
    resource: Resource,
    id: string,
    changes: Partial<Row<Resource>>,
  ): Row {
    const row = this.getRow(resource, id);
    const updatedAt = changes.updatedAt ?? new Date(this.getTimeMs()).toISOString();
    this.checkReferences(changes);
    if (Date.parse(updatedAt) < Date.parse(row.updatedAt)) {
      throw new HttpError(409, 'edit_conflict');
    }
    return this.saveRow(resource, { ...row, ...changes, updatedAt });
  }

  deleteRow(resource: ListResource, id: string): void {
    const row = this.getRow(resource, id);
    this.setRows(resource, removeById<Row>(this.rows[resource], row.id));
  }

  private saveRow(resource: ListResource, row: Row): Row {
    const timeMs = Math.min(Date.parse(row.updatedAt), this.getTimeMs());
    const savedRow = { ...row, updatedAt: new Date(timeMs).toISOString() };
    this.setRows(resource, upsertById<Row>(this.rows[resource], savedRow));
    return savedRow;
  }

  private setRows(resource: ListResource, rows: Row[]): void {
    Object.assign(this.rows, { [resource]: rows });
  }

  private checkReferences(fields: object): void {
    for (const [field, resource] of Object.entries(REFERENCED_RESOURCES)) {
      const id = Reflect.get(fields, field);
      if (id) {
        this.getRow(resource, id);
      }
    }
  }
}
