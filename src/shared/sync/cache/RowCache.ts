import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import {
  LIST_RESOURCES,
  type ListResource,
  queryKeys,
  SYNCED_RESOURCES,
  type SyncedResource,
} from '../../api/queryKeys';
import { removeById, upsertById } from '../../collections';
import { type AccountRows, getListQuery, type Row } from '../resources';
import type { QueryPersister } from './QueryPersister';

/** Resources that only the server can derive from a write. */
const SERVER_DERIVED_RESOURCES = ['history', 'estimates'] as const;

/** The other lists that the server changes when it deletes a row. */
const CASCADED_RESOURCES: Partial<
  Record<ListResource, readonly ListResource[]>
> = {
  homes: LIST_RESOURCES,
  projects: ['expenses', 'documents', 'ideas'],
  documents: ['reports', 'findings'],
  reports: ['findings'],
};

/** The server's latest responses, without pending edits. */
export class RowCache {
  constructor(
    private readonly api: AxiosInstance,
    private readonly queryClient: QueryClient,
    private readonly persister: QueryPersister,
  ) {}

  getRows(): AccountRows {
    const entries = LIST_RESOURCES.map(resource => [
      resource,
      this.queryClient.getQueryData(queryKeys.list(resource)) ?? [],
    ]);
    return Object.fromEntries(entries);
  }

  async refetchResources(
    resources: readonly SyncedResource[] = SYNCED_RESOURCES,
  ): Promise<void> {
    await Promise.all(
      resources
        .filter(resource => resource !== 'reports')
        .map(resource => this.refetchResource(resource)),
    );
    // Last, or a report that has just become ready would show no findings.
    if (resources.includes('reports')) {
      await this.refetchResource('reports');
    }
  }

  storeRow<Resource extends ListResource>(
    resource: Resource,
    row: Row<Resource>,
  ): Promise<void> {
    return this.updateList(resource, rows => upsertById(rows, row));
  }

  /** Stores the result of an edit. `row` is null when it no longer exists. */
  async storeResult(
    resource: ListResource,
    rowId: string,
    row: Row | null,
  ): Promise<void> {
    if (row) {
      await this.storeRow(resource, row);
    } else {
      await this.updateList(resource, rows => removeById(rows, rowId));
      await this.refetchResources(CASCADED_RESOURCES[resource] ?? []);
    }
    void this.refetchResources(SERVER_DERIVED_RESOURCES);
  }

  private async refetchResource(resource: SyncedResource): Promise<void> {
    const queryKey = [resource];
    // React Query restarts a refetch but joins a first fetch, whose response
    // may predate the change.
    const firstFetchCount = this.queryClient.isFetching({
      queryKey,
      predicate: query => query.state.data === undefined,
    });
    await this.queryClient.invalidateQueries({ queryKey });
    if (firstFetchCount > 0) {
      await this.queryClient.invalidateQueries({
        queryKey,
        predicate: query => query.state.data !== undefined,
      });
    }
  }

  /** Resolves once the changed list is on disk. */
  private async updateList(
    resource: ListResource,
    update: (rows: Row[]) => Row[],
  ): Promise<void> {
    const query = getListQuery(this.api, resource);
    const { queryKey } = query;
    // Otherwise one row could pass for the whole list.
    await this.queryClient.ensureQueryData(query);

    this.queryClient.setQueryData<Row[]>(
      queryKey,
      rows => rows && update(rows),
    );
    if (this.queryClient.isFetching({ queryKey }) > 0) {
      // Restarts the fetch, whose response may predate this change.
      void this.refetchResources([resource]);
    }
    await this.persister.saveResource(resource);
  }
}
