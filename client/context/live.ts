import { PAGE_SIZE } from '@sparedex/domain/limits';
import { useEffect, useEffectEvent, useState } from 'react';

import { TIME_LIMIT_MS, useOnline } from '@/lib/connection';
import { unreachableError } from '@/lib/serviceError';
import type { Unsubscribe, Watcher } from '@/lib/services/watch';

interface Progress {
  loading: boolean;
  /** Set when the server refused, or the device is offline or stalled before an answer. A late answer clears it. */
  error: unknown;
  retry: () => void;
}

export interface Live<Value> extends Progress {
  /** Undefined until the server has answered. */
  value: Value | undefined;
}

export interface LiveList<Item> extends Progress {
  /** Undefined until the server has answered, so an empty list is a true one. */
  items: Item[] | undefined;
  /** Does nothing at the list's end, or while a page is awaited. */
  loadMore: () => void;
}

interface Heard<Value> {
  key: string;
  /** The listener that was last heard from. */
  listener: string;
  value?: Value;
  error?: unknown;
}

/** A new key forgets the value. A new extent listens again and keeps the value meanwhile. */
function useListener<Value>(
  key: string,
  extent: number,
  watch: (watcher: Watcher<Value>) => Unsubscribe,
): Live<Value> {
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [heard, setHeard] = useState<Heard<Value>>();
  const listener = `${key}/${extent}/${attempt}`;
  const listen = useEffectEvent(watch);

  useEffect(() => {
    const fail = (error: unknown): void => {
      clearTimeout(stall);
      setHeard((last) => ({ key, listener, error, value: last?.key === key ? last.value : undefined }));
    };
    const stall = setTimeout(() => fail(unreachableError()), TIME_LIMIT_MS);
    const stop = listen({
      next(value) {
        clearTimeout(stall);
        setHeard({ key, listener, value });
      },
      error: fail,
    });
    return () => {
      clearTimeout(stall);
      stop();
    };
  }, [key, listener]);

  const awaited = heard?.listener !== listener;
  return {
    value: heard?.key === key ? heard.value : undefined,
    loading: awaited && online,
    error: awaited ? (online ? undefined : unreachableError()) : heard.error,
    retry: () => setAttempt((count) => count + 1),
  };
}

/** Follows one value on the server. `key` names what `watch` follows: it is called again only when that changes. */
export function useLive<Value>(key: string, watch: (watcher: Watcher<Value>) => Unsubscribe): Live<Value> {
  return useListener(key, 0, watch);
}

/**
 * Follows the first items of a list on the server. A longer limit reads the list again from its top, so the limit
 * doubles: however far a trainer scrolls, that reads at most twice what is held.
 */
export function useLiveList<Item>(
  key: string,
  watch: (limit: number, watcher: Watcher<Item[]>) => Unsubscribe,
  pageSize: number = PAGE_SIZE,
): LiveList<Item> {
  const [asked, setAsked] = useState({ key, limit: pageSize });
  const limit = asked.key === key ? asked.limit : pageSize;
  const { value: items, ...progress } = useListener<Item[]>(key, limit, (watcher) => watch(limit, watcher));

  function loadMore(): void {
    if (items?.length === limit) setAsked({ key, limit: limit * 2 });
  }

  return { ...progress, items, loadMore };
}
