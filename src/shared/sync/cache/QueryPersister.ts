import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { SYNCED_RESOURCES, type SyncedResource } from '../../api/queryKeys';
import type { FileStorage } from '../../services';

type SavedQueries = [queryKey: QueryKey, data: unknown][];

/** React Query keeps the identity of data that a refetch did not change. */
function hasSameData(left: SavedQueries, right: SavedQueries): boolean {
  return (
    left.length === right.length &&
    left.every(([, data], index) => data === right[index]?.[1])
  );
}

/** Keeps each resource's queries in a file. They never expire. */
export class QueryPersister {
  private lastWrite: Promise<unknown> = Promise.resolve();
  private readonly queuedWrites = new Map<SyncedResource, Promise<void>>();
  private readonly savedQueries = new Map<SyncedResource, SavedQueries>();
  private isStopped = false;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly files: FileStorage,
    private readonly directory: string,
  ) {}

  /** Restores the saved queries, then saves each result that arrives. */
  async start(): Promise<void> {
    // A resource whose file is unreadable is fetched again.
    await Promise.allSettled(
      SYNCED_RESOURCES.map(resource => this.restoreResource(resource)),
    );

    this.queryClient.getQueryCache().subscribe(event => {
      const [resource] = event.query.queryKey;
      if (
        event.type === 'updated' &&
        event.action.type === 'success' &&
        SYNCED_RESOURCES.includes(resource)
      ) {
        void this.saveResource(resource);
      }
    });
  }

  /** Resolves once no write is in progress. No other follows. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.lastWrite;
  }

  /** Resolves once the current data of `resource` is on disk. */
  saveResource(resource: SyncedResource): Promise<void> {
    let write = this.queuedWrites.get(resource);
    if (!write) {
      write = this.lastWrite.then(() => this.writeResource(resource));
      this.queuedWrites.set(resource, write);
      this.lastWrite = Promise.allSettled([write]);
    }
    return write;
  }

  private async writeResource(resource: SyncedResource): Promise<void> {
    this.queuedWrites.delete(resource);
    if (this.isStopped) {
      throw new Error(
        `cannot save resource=${resource}: the persister is stopped`,
      );
    }
    const queries = this.listQueries(resource);
    if (!hasSameData(queries, this.savedQueries.get(resource) ?? [])) {
      await this.files.writeText(
        this.getPath(resource),
        JSON.stringify(queries),
      );
      this.savedQueries.set(resource, queries);
    }
  }

  private async restoreResource(resource: SyncedResource): Promise<void> {
    const text = await this.files.readText(this.getPath(resource));
    const queries: SavedQueries = JSON.parse(text ?? '[]');
    for (const [queryKey, data] of queries) {
      this.queryClient.setQueryData(queryKey, data);
    }
    this.savedQueries.set(resource, this.listQueries(resource));
  }

  private listQueries(resource: SyncedResource): SavedQueries {
    return this.queryClient
      .getQueriesData({ queryKey: [resource] })
      .filter(([, data]) => data !== undefined);
  }

  private getPath(resource: SyncedResource): string {
    return `${this.directory}/${resource}.json`;
  }
}
