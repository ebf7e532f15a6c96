import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { queryKeys } from '../../../shared/api/queryKeys';
import { useIsOnline, useRows, useSession } from '../../../shared/sync';
import { hasRow } from '../domain/describeResult';
import { searchCache, type SearchResult } from '../domain/searchCache';

const DEBOUNCE_MS = 200;

export interface Search {
  query: string;
  /** Undefined until the server has answered. */
  results: SearchResult[] | undefined;
  error: Error | null;
  isCacheOnly: boolean;
  retrySearch(): void;
}

/** Queries the server or, when that is not possible, the cache. */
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
  const isCacheOnly = !isOnline || error !== null;
  const results = useMemo(
    () =>
      isCacheOnly
        ? searchCache(rows, query)
        : data?.filter(result => hasRow(result, rows)),
    [data, isCacheOnly, query, rows],
  );

  return {
    query,
    results,
    isCacheOnly,
    error: isOnline ? error : null,
    retrySearch: () => refetch(),
  };
}
