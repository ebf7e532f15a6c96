import { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { v4 as createUuid } from 'uuid';
import { createApiClient, createAuthorizingAdapter } from '../api/client';
import type { TokenSource } from '../api/TokenSource';
import type { User } from '../api/types';
import { createRequiredContext } from '../createRequiredContext';
import type { PlatformServices } from '../services';
import { FileCache } from './cache/FileCache';
import { QueryPersister } from './cache/QueryPersister';
import { removeDeletedDocumentFiles } from './cache/removeDeletedDocumentFiles';
import { RowCache } from './cache/RowCache';
import { Outbox } from './outbox/Outbox';
import { OutboxSender } from './outbox/OutboxSender';
import { RowWriter } from './outbox/RowWriter';
import { getUserPaths } from './userStorage';

/** Everything that exists from one user's sign-in to their sign-out. */
export interface Session {
  user: User;
  /** Lets this device recognize its own writes in live updates. */
  clientId: string;
  tokens: TokenSource;
  api: AxiosInstance;
  queryClient: QueryClient;
  rowCache: RowCache;
  fileCache: FileCache;
  outbox: Outbox;
  sender: OutboxSender;
  writer: RowWriter;
  stop(): Promise<void>;
}

export const [SessionContext, useSession] =
  createRequiredContext<Session>('SessionContext');

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Live updates and their polling fallback decide when to fetch again.
      queries: {
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        networkMode: 'always',
        refetchOnWindowFocus: false,
      },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
}

/** Opens the user's stored data. Needs no network. */
export async function startSession(
  services: PlatformServices,
  user: User,
  tokens: TokenSource,
): Promise<Session> {
  const { files } = services;
  const paths = getUserPaths(user.id);
  const clientId = createUuid();
  const abortController = new AbortController();
  const api = createApiClient({
    baseURL: services.apiUrl,
    adapter: createAuthorizingAdapter(tokens),
    headers: { 'X-Client-Id': clientId },
    signal: abortController.signal,
  });

  const queryClient = createQueryClient();
  const persister = new QueryPersister(queryClient, files, paths.queries);
  const [outbox] = await Promise.all([
    Outbox.load(services.keyValueStorage, paths.outbox),
    persister.start(),
  ]);

  const rowCache = new RowCache(api, queryClient, persister);
  const fileCache = new FileCache(
    services,
    tokens,
    paths.files,
    abortController.signal,
  );
  const writer = new RowWriter(outbox, rowCache, fileCache);
  const sender = new OutboxSender(outbox, rowCache, { api, files, fileCache });
  const stopSending = sender.start(services.network);
  const stopRemovingFiles = removeDeletedDocumentFiles(queryClient, fileCache);

  async function stop(): Promise<void> {
    stopSending();
    stopRemovingFiles();
    abortController.abort();
    await persister.stop();
  }

  return {
    user,
    clientId,
    tokens,
    api,
    queryClient,
    rowCache,
    fileCache,
    outbox,
    sender,
    writer,
    stop,
  };
}
