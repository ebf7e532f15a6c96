import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { findById, removeById, upsertById } from '../../collections';
import { type KeyValueStorage, readJsonItems } from '../../services';
import type { Edit } from './edit';

function sortBySequence(edits: Edit[]): Edit[] {
  return edits.sort((left, right) => left.sequence - right.sequence);
}

/**
 * One user's unsent edits, in order. Each is a key of its own, and is on disk
 * before `store` shows it.
 */
export class Outbox {
  readonly store: StoreApi<{ edits: Edit[] }>;
  private lastSequence: number;

  static async load(
    storage: KeyValueStorage,
    keyPrefix: string,
  ): Promise<Outbox> {
    const edits = await readJsonItems<Edit>(storage, keyPrefix);
    return new Outbox(storage, keyPrefix, sortBySequence(edits));
  }

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    edits: Edit[],
  ) {
    this.store = createStore(() => ({ edits }));
    this.lastSequence = edits.at(-1)?.sequence ?? 0;
  }

  get edits(): Edit[] {
    return this.store.getState().edits;
  }

  async addEdit(request: Omit<Edit, 'id' | 'sequence'>): Promise<void> {
    this.lastSequence += 1;
    await this.saveEdit({
      ...request,
      id: createUuid(),
      sequence: this.lastSequence,
    });
  }

  /** Does nothing when the edit has been removed in the meantime. */
  async updateEdit(editId: string, changes: Partial<Edit>): Promise<void> {
    const edit = findById(this.edits, editId);
    if (edit) {
      await this.saveEdit({ ...edit, ...changes });
    }
  }

  async removeEdit(editId: string): Promise<void> {
    await this.storage.removeItem(this.keyPrefix + editId);
    this.store.setState({ edits: removeById(this.edits, editId) });
  }

  private async saveEdit(edit: Edit): Promise<void> {
    await this.storage.setItem(this.keyPrefix + edit.id, JSON.stringify(edit));
    this.store.setState({
      edits: sortBySequence(upsertById(this.edits, edit)),
    });
  }
}
