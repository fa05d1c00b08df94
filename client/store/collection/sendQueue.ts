import { WRITES_PER_BATCH } from '@sparedex/domain/limits';

import { isRefusal } from '@/lib/serviceError';
import type { Owner } from '@/lib/services/lists';

import { inFlight } from './inFlight';
import { inGroups } from './inGroups';
import type { Link } from './link';
import type { Edit, ListItem } from './types';

/** Once in its batch and twice alone, since a lock or a change of city can come and go between two tries. */
const REFUSALS_BEFORE_HOLD = 3;

/**
 * Sends queued edits until each is confirmed, beaten or held, and rejects if the server can't be reached. A refusal
 * names neither its cause nor its edit, so the profile and clock are read again and the batch's edits go one by one.
 */
export async function sendQueue<Item extends ListItem>({
  scope,
  clock,
  local,
  remote,
}: Link<Item>): Promise<void> {
  const refusals = new Map<Edit<Item>, number>();
  let owner: Owner = scope.trainer();

  async function noteRefusal(edit: Edit<Item>, alone: boolean): Promise<void> {
    const count = (refusals.get(edit) ?? 0) + 1;
    refusals.set(edit, count);
    if (!alone) return;
    const version = await remote.read(edit.item.id).catch(nullIfRefused);
    if (version) local.receive([version]);
    if (count >= REFUSALS_BEFORE_HOLD) local.hold(edit, 'refused');
  }

  async function send(batch: Edit<Item>[]): Promise<boolean> {
    const edits = batch.filter((edit) => local.isQueued(edit));
    if (edits.length === 0 || scope.signal.aborted) return true;
    const accepted = (await remote.write(owner, edits, clock.now()).catch(nullIfRefused)) !== null;
    if (accepted) edits.forEach((edit) => local.confirm(edit));
    else await Promise.all(edits.map((edit) => noteRefusal(edit, edits.length === 1)));
    return accepted;
  }

  while (!scope.signal.aborted) {
    await clock.check();
    const edits = await local.prepareEdits();
    if (edits.length === 0) return;

    const suspects = edits.filter((edit) => refusals.has(edit));
    const others = edits.filter((edit) => !refusals.has(edit));
    await inFlight(suspects, clock, (edit) => send([edit]).then(() => true));
    // Stops at the first refusal: a stale city would have every batch refused.
    await inFlight(inGroups(others, WRITES_PER_BATCH), clock, send);

    if (edits.some((edit) => refusals.has(edit) && local.isQueued(edit))) {
      owner = await scope.services.lists.readOwner(scope.uid);
      clock.distrust();
    }
  }
}

function nullIfRefused(error: unknown): null {
  if (isRefusal(error)) return null;
  throw error;
}
