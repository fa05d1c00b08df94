import { array, object, string } from 'yup';

import type { AccountScope } from '../accountScope';
import { createSavedStore, type SavedStore } from '../savedStore';

interface Saved {
  drafts: { trainerId: string; text: string }[];
}

/** What is typed in each thread's field, so that leaving the thread or the app loses none of it. */
export function createMessageDrafts({ storage }: AccountScope): {
  state: SavedStore<Saved>;
  write: (trainerId: string, text: string) => void;
} {
  const state = createSavedStore<Saved>(storage, {
    name: 'messageDrafts',
    version: 1,
    schema: object({
      drafts: array(
        object({ trainerId: string().required(), text: string().required() }).required(),
      ).required(),
    }),
    initial: { drafts: [] },
  });
  return {
    state,
    write(trainerId, text) {
      const others = state.getState().drafts.filter((each) => each.trainerId !== trainerId);
      state.setState({ drafts: text === '' ? others : [...others, { trainerId, text }] });
    },
  };
}
