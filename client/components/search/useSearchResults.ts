import { useIsFocused } from '@react-navigation/native';
import { PAGE_SIZE } from '@sparedex/domain/limits';
import type { Search, SearchPage, SearchResult } from '@sparedex/domain/search/types';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { useServices } from '@/context/app';
import type { SearchService } from '@/lib/services/search';

/** A filter that nothing passes would read a whole city, so after this many calls the trainer is asked. */
const CALLS_PER_PAGE = 5;

interface SearchResults {
  results: SearchResult[];
  loading: boolean;
  error: unknown;
  /** More listings remain, but the last stretch of them did not fill a page. */
  paused: boolean;
  loadMore: () => void;
  retry: () => void;
  restart: () => void;
}

async function fillPage(
  service: SearchService,
  search: Search,
  start: string | null,
  signal: AbortSignal,
): Promise<SearchPage> {
  let page: SearchPage = { results: [], cursor: start };
  for (let call = 0; call < CALLS_PER_PAGE && !signal.aborted; call++) {
    const { results, cursor } = await service.page({ ...search, cursor: page.cursor });
    page = { results: [...page.results, ...results], cursor };
    if (cursor === null || page.results.length >= PAGE_SIZE) break;
  }
  return page;
}

export function useSearchResults(search: Search): SearchResults {
  const service = useServices().search;
  const cache = useQueryClient();
  const focused = useIsFocused();
  const queryKey = ['search', search];
  const { data, error, isFetching, isPending, isFetchNextPageError, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam, signal }) => fillPage(service, search, pageParam, signal),
      initialPageParam: null as string | null,
      getNextPageParam: ({ cursor }) => cursor,
      // Coming back to old results refreshes them, and an earlier search is never shown from memory.
      enabled: focused,
      staleTime: millisecondsInMinute,
      gcTime: 0,
    });
  const pages = data?.pages ?? [];
  const canContinue = hasNextPage && !isFetching && !error;

  return {
    results: pages.flatMap(({ results }) => results),
    loading: isPending || isFetching,
    error,
    paused: canContinue && (pages.at(-1)?.results.length ?? 0) < PAGE_SIZE,
    loadMore: () => canContinue && void fetchNextPage(),
    retry: () => void (isFetchNextPageError ? fetchNextPage() : refetch()),
    restart: () => void cache.resetQueries({ queryKey }),
  };
}
