import { createStore, type StoreApi } from 'zustand';

/** Whose thread the trainer is looking at, so that its messages never flash on the tab's badge. */
export function createReading(): StoreApi<{ trainerId: string | null }> {
  return createStore<{ trainerId: string | null }>(() => ({ trainerId: null }));
}
