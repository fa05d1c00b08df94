import type { Entry, Wish } from '@sparedex/domain/creatures/types';

import { useEntries, useWishes } from '@/context/collection';
import { unreachableError } from '@/lib/serviceError';

export interface OwnListings {
  entries: readonly Entry[];
  wishlist: readonly Wish[];
  /** False until this device has downloaded both lists. */
  complete: boolean;
  /** Why they are not complete, unless they are on their way. */
  error: Error | null;
  retry(): void;
}

/** What the signed-in trainer shows to others, from the device's copy. */
export function useOwnListings(): OwnListings {
  const storage = useEntries();
  const wishes = useWishes();
  const lists = [storage, wishes];
  return {
    entries: storage.items.filter(({ tradeable }) => tradeable),
    wishlist: wishes.items,
    complete: lists.every(({ complete }) => complete),
    error: lists.some(({ status }) => status === 'failed') ? unreachableError() : null,
    retry: () => lists.forEach(({ retry }) => retry()),
  };
}
