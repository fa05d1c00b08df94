import { outgoingSchema, type Outgoing } from '@sparedex/domain/messages/schema';
import type { Message } from '@sparedex/domain/messages/types';
import { array, object, string } from 'yup';

import { explain, isRefusal } from '@/lib/serviceError';

import type { AccountScope } from '../accountScope';
import { createSavedStore, type SavedStore } from '../savedStore';

const STATUSES = ['sending', 'sent', 'failed'] as const;
const INTERRUPTED = 'Sparedex closed before this was sent.';

/** A message of the trainer's own that its thread does not show yet. */
export interface Pending extends Outgoing {
  status: (typeof STATUSES)[number];
  /** Why it failed. */
  reason?: string;
}

export interface Outbox {
  /** Oldest first. */
  state: SavedStore<{ pending: Pending[] }>;
  /** Sends a new message, or a failed one again, after those before it. A failure shows in the state. */
  send(message: Outgoing): Promise<void>;
  discard(id: string): void;
  /** Forgets what a thread's latest messages have caught up with. */
  settle(trainerId: string, latest: Message[]): Promise<void>;
}

export function createOutbox({ services, storage, signal }: AccountScope): Outbox {
  const state = createSavedStore<{ pending: Pending[] }>(storage, {
    name: 'unsentMessages',
    version: 1,
    schema: object({
      pending: array(
        outgoingSchema.shape({ status: string().oneOf(STATUSES).required(), reason: string() }).required(),
      ).required(),
    }),
    initial: { pending: [] },
  });
  const isSending = ({ status }: Pending): boolean => status === 'sending';

  function mark(which: (message: Pending) => boolean, status: Pending['status'], reason?: string): void {
    state.setState(({ pending }) => ({
      pending: pending.map((each) => (which(each) ? { ...each, status, reason } : each)),
    }));
  }

  function drop(which: (message: Pending) => boolean): void {
    const { pending } = state.getState();
    if (pending.some(which)) state.setState({ pending: pending.filter((each) => !which(each)) });
  }

  async function sendNext(): Promise<void> {
    const next = state.getState().pending.find(isSending);
    // After a sign-out, the call would go out in the next account's name.
    if (!next || signal.aborted) return;
    const { id, trainerId, body } = next;
    const isThisOne = (each: Pending): boolean => each.id === id;
    try {
      await services.messages.send({ id, trainerId, body });
      mark(isThisOne, 'sent');
    } catch (error) {
      // Without a connection, those behind it would each wait out the time limit in turn.
      mark(isRefusal(error) ? isThisOne : isSending, 'failed', explain(error));
    }
  }

  // Nothing is sent again unasked: "I'm at the fountain" may no longer be true.
  const opened = state.loaded.then(() => {
    if (state.getState().pending.some(isSending)) mark(isSending, 'failed', INTERRUPTED);
  });
  let queue = opened;

  return {
    state,

    async send({ id, trainerId, body }) {
      await opened;
      const others = state.getState().pending.filter((each) => each.id !== id);
      state.setState({ pending: [...others, { id, trainerId, body, status: 'sending' }] });
      queue = queue.then(sendNext);
      await queue;
    },

    discard: (id) => drop((each) => each.id === id),

    async settle(trainerId, latest) {
      await opened;
      const shown = new Set(latest.map(({ id }) => id));
      drop((each) => each.trainerId === trainerId && (shown.has(each.id) || each.status === 'sent'));
    },
  };
}
