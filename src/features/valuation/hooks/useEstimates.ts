import { useQueries } from '@tanstack/react-query';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { Estimate } from '../../../shared/api/types';
import {
  isOnServer,
  useEdits,
  useRows,
  useSession,
} from '../../../shared/sync';

interface Estimates {
  /** Oldest first. Undefined until they have been fetched. */
  estimates: Estimate[] | undefined;
  error: Error | null;
}

export function useEstimates(homeId: string): Estimates {
  const { api } = useSession();
  const edits = useEdits();
  const homes = useRows().homes.filter(home =>
    isOnServer(edits, 'homes', home.id),
  );

  // Fetches every home's estimates, so that each Overview opens offline.
  const results = useQueries({
    queries: homes.map(home => ({
      queryKey: queryKeys.estimates(home.id),
      queryFn: async () =>
        (await api.get<Estimate[]>(`/homes/${home.id}/estimates`)).data,
    })),
  });

  const result = results[homes.findIndex(home => home.id === homeId)];
  return result
    ? { estimates: result.data, error: result.error }
    : { estimates: [], error: null };
}
