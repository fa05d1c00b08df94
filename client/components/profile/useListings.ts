import type { Cursor, Listing, ListingFilter } from '@sparedex/domain/showcase/types';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/app';

const TYPING_PAUSE_MS = 200;

export interface Listings {
  items: readonly Listing[];
  loading: boolean;
  /** The text matches too much of the catalog to look for. */
  tooBroad?: boolean;
  error: unknown;
  retry: () => void;
  loadMore?: () => void;
}

/** The text as it stood when typing last paused, so that a word costs one search. */
function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), text === '' ? 0 : TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/** Another trainer's offers or wishes, a page at a time. */
export function useListings(ownerId: string, typed: ListingFilter): Listings {
  const { showcase } = useServices();
  const filter = { ...typed, text: useSettled(typed.text.trim()) };
  const {
    data,
    error,
    isPending,
    isFetchingNextPage,
    isFetchNextPageError,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: ['showcase', 'pages', ownerId, filter],
    queryFn: ({ pageParam }) => showcase.page(ownerId, filter, pageParam),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: ({ next }) => next,
    gcTime: 0,
  });
  return {
    items: data?.pages.flatMap(({ items }) => items) ?? [],
    loading: isPending || isFetchingNextPage,
    tooBroad: data?.pages[0]?.tooBroad,
    error,
    retry: () => void (isFetchNextPageError ? fetchNextPage() : refetch()),
    loadMore: hasNextPage && !isFetchingNextPage && !error ? () => void fetchNextPage() : undefined,
  };
}
