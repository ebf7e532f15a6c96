import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { queryKeys } from '../../../shared/api/queryKeys';
import { useIsOnline, useRows, useSession } from '../../../shared/sync';
import { searchCache, type SearchResult } from '../domain/searchCache';

const DEBOUNCE_MS = 200;

export interface Search {
  query: string;
  /** Undefined until the server has answered. */
  results: SearchResult[] | undefined;
  error: Error | null;
  retry(): void;
}

/** Asks the server or, offline, the cache. */
export function useSearch(text: string): Search {
  const { api } = useSession();
  const rows = useRows();
  const isOnline = useIsOnline();
  const [query] = useDebounce(text.trim(), DEBOUNCE_MS);

  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.search(query),
    queryFn: async ({ signal }) =>
      (await api.get<SearchResult[]>('/search', { params: { query }, signal }))
        .data,
    enabled: isOnline && query !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const cachedResults = useMemo(
    () => (isOnline ? undefined : searchCache(rows, query)),
    [isOnline, query, rows],
  );

  return {
    query,
    results: cachedResults ?? data,
    error: isOnline ? error : null,
    retry: refetch,
  };
}
