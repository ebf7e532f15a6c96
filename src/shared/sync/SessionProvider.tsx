import {
  type Query,
  QueryClientProvider,
  useQueries,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { LIST_RESOURCES } from '../api/queryKeys';
import { createRequiredContext } from '../createRequiredContext';
import { useCanConnect } from './connectivity';
import { useLiveUpdates } from './live/useLiveUpdates';
import { applyEdits } from './outbox/applyEdits';
import { useEdits } from './outbox/hooks';
import { type AccountRows, getListQuery, type Row } from './resources';
import { type Session, SessionContext, useSession } from './session';

const FAILED_FETCH_RETRY_MS = 10_000;

interface LoadStatus {
  /** True once every list has been fetched or restored. */
  isLoaded: boolean;
  /** Why the latest fetch failed, whether or not older rows are shown. */
  loadError: Error | null;
}

const [RowsContext, useRows] = createRequiredContext<AccountRows & LoadStatus>(
  'RowsContext',
);

/** Returns the server's rows with the pending edits applied. */
export { useRows };

function combineLists(
  results: UseQueryResult<Row[]>[],
): LoadStatus & { serverRows: AccountRows } {
  const entries = results.map((result, index) => [
    LIST_RESOURCES[index],
    result.data ?? [],
  ]);
  return {
    serverRows: Object.fromEntries(entries),
    isLoaded: results.every(result => result.data !== undefined),
    loadError: results.find(result => result.error)?.error ?? null,
  };
}

/** An open socket does not repeat a notification whose refetch failed. */
function getRetryInterval(query: Query<Row[]>): number | false {
  return query.state.status === 'error' && FAILED_FETCH_RETRY_MS;
}

function RowsProvider({ children }: { children: ReactNode }): ReactElement {
  const { api } = useSession();
  const edits = useEdits();
  const canConnect = useCanConnect();
  const { serverRows, isLoaded, loadError } = useQueries({
    queries: LIST_RESOURCES.map(resource => ({
      ...getListQuery(api, resource),
      refetchInterval: canConnect && getRetryInterval,
    })),
    combine: combineLists,
  });
  useLiveUpdates();

  const value = useMemo(
    () => ({ ...applyEdits(serverRows, edits), isLoaded, loadError }),
    [edits, isLoaded, loadError, serverRows],
  );
  return <RowsContext value={value}>{children}</RowsContext>;
}

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

export function SessionProvider({
  session,
  children,
}: SessionProviderProps): ReactElement {
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <RowsProvider>{children}</RowsProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
