import { v4 as createUuid } from 'uuid';
import type { ListResource } from '../../api/queryKeys';
import { findById, pickChangedFields } from '../../collections';
import type { FileCache } from '../cache/FileCache';
import type { RowCache } from '../cache/RowCache';
import {
  type CreateBodies,
  type EditableResource,
  getRowName,
  type Row,
  type UpdateBodies,
} from '../resources';
import { applyEdits } from './applyEdits';
import {
  type Edit,
  getRejectedChanges,
  isRejected,
  listBlockedEdits,
  listDependentEdits,
  listRowEdits,
  removeBrokenReferences,
} from './edit';
import type { Outbox } from './Outbox';

interface CreateOptions<Resource extends EditableResource> {
  localFields?: Partial<Row<Resource>>;
  url?: string;
}

/** Turns the user's changes into outbox edits. No method uses the network. */
export class RowWriter {
  constructor(
    private readonly outbox: Outbox,
    private readonly rowCache: RowCache,
    private readonly fileCache: FileCache,
  ) {}

  async createRow<Resource extends keyof CreateBodies>(
    resource: Resource,
    fields: CreateBodies[Resource],
    options: CreateOptions<Resource> = {},
  ): Promise<Row<Resource>> {
    const updatedAt = new Date().toISOString();
    const body = { ...fields, id: fields.id ?? createUuid(), updatedAt };
    const localFields: Record<string, unknown> = {
      createdAt: updatedAt,
      ...options.localFields,
    };
    const row = { ...localFields, ...body } as Row<Resource>;
    await this.outbox.addEdit({
      resource,
      action: 'create',
      rowId: row.id,
      rowName: getRowName(row),
      url: options.url ?? `/${resource}`,
      body,
      localFields,
    });
    return row;
  }

  /** Queues only those `fields` that differ from `row`. */
  async updateRow<Resource extends EditableResource>(
    resource: Resource,
    row: Row<Resource>,
    fields: UpdateBodies[Resource],
  ): Promise<void> {
    const changes = pickChangedFields(fields, row);
    const blockedUpdates = this.listBlockedUpdates(resource, row);
    if (Object.keys(changes).length > 0) {
      await this.outbox.addEdit({
        resource,
        action: 'update',
        rowId: row.id,
        rowName: getRowName(row),
        url: `/${resource}/${row.id}`,
        body: { ...changes, updatedAt: this.getEditTime(row) },
      });
    }
    // A blocked update would be sent after this one, and revert it.
    for (const edit of blockedUpdates) {
      // `row` shows the values of a waiting update, but not of a rejected one.
      const replacedFields = isRejected(edit) ? fields : changes;
      await this.removeFields(edit, Object.keys(replacedFields));
    }
  }

  /** Saves a form that showed the row's rejected edits, and supersedes them. */
  async reviseRow<Resource extends EditableResource>(
    resource: Resource,
    row: Row<Resource>,
    fields: UpdateBodies[Resource],
  ): Promise<void> {
    const rowEdits = listRowEdits(this.outbox.edits, resource, row.id);
    const rejectedEdits = rowEdits.filter(isRejected);
    await this.updateRow(resource, row, {
      ...getRejectedChanges(rejectedEdits),
      ...fields,
    });
    const create = rejectedEdits.find(edit => edit.action === 'create');
    if (create) {
      const { url, body } =
        create.rejectionCode === 'not_found'
          ? removeBrokenReferences(create, row)
          : create;
      await this.resendEdit({ ...create, url, body: { ...body, ...fields } });
    }
  }

  /** Also discards the rejected edits of `row`, and of the rows deleted with it. */
  async deleteRow<Resource extends ListResource>(
    resource: Resource,
    row: Row<Resource>,
  ): Promise<void> {
    const rejectedEdits = this.filterByShownRow(
      this.outbox.edits.filter(isRejected),
    );
    await this.outbox.addEdit({
      resource,
      action: 'delete',
      rowId: row.id,
      rowName: getRowName(row),
      url: `/${resource}/${row.id}`,
      body: {},
    });
    const remainingEdits = this.filterByShownRow(rejectedEdits);
    for (const edit of rejectedEdits) {
      if (!remainingEdits.includes(edit)) {
        await this.discardEdit(edit);
      }
    }
  }

  async resendEdit({ id, url, body }: Edit): Promise<void> {
    await this.outbox.updateEdit(id, { url, body, rejectionCode: undefined });
  }

  /** Also discards the edits that depend on `edit`. */
  async discardEdit(edit: Edit): Promise<void> {
    // Last first, so that none becomes sendable before it is removed.
    const edits = [
      edit,
      ...listDependentEdits(this.outbox.edits, edit),
    ].reverse();
    for (const { id, resource, action, rowId } of edits) {
      await this.outbox.removeEdit(id);
      if (resource === 'documents' && action === 'create') {
        await this.fileCache.removeDocumentFiles(rowId);
      }
    }
  }

  /**
   * Never earlier than the row that the user saw, or than its queued edits,
   * so that a phone with a slow clock can still edit.
   */
  private getEditTime(seenRow: Row): string {
    const seenTimeMs = Date.parse(seenRow.updatedAt);
    const queuedTimesMs = this.outbox.edits
      .filter(edit => edit.rowId === seenRow.id && edit.action === 'update')
      .map(edit => Date.parse(String(edit.body.updatedAt)));
    return new Date(
      Math.max(Date.now(), seenTimeMs + 1, ...queuedTimesMs),
    ).toISOString();
  }

  /** Removes `update` itself once it would change nothing. */
  private async removeFields(update: Edit, fields: string[]): Promise<void> {
    const entries = Object.entries(update.body).filter(
      ([field]) => !fields.includes(field),
    );
    if (entries.every(([field]) => field === 'updatedAt')) {
      await this.outbox.removeEdit(update.id);
    } else {
      await this.outbox.updateEdit(update.id, {
        body: Object.fromEntries(entries),
      });
    }
  }

  private listBlockedUpdates(resource: ListResource, row: Row): Edit[] {
    const blockedEdits = listBlockedEdits(this.outbox.edits);
    return listRowEdits(blockedEdits, resource, row.id).filter(
      edit => edit.action === 'update',
    );
  }

  private filterByShownRow(edits: Edit[]): Edit[] {
    const rows = applyEdits(this.rowCache.getRows(), this.outbox.edits);
    return edits.filter(edit => findById<Row>(rows[edit.resource], edit.rowId));
  }
}
