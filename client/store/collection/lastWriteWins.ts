import { EDIT_CLOCK_SLACK_MS } from '@sparedex/domain/limits';

import type { Version } from '@/lib/services/lists';

import type { RowFormat } from './savedFormat';
import type { ClockReading } from './serverClock';
import type { Edit, ListItem, LossReason } from './types';

/** Items added within one millisecond are dated a little ahead, to keep their order. */
const CREATION_LEAD_MS = 1000;

type Timing = Pick<Edit<unknown>, 'editedAt' | 'madeAt' | 'notBefore'>;

/** Dates an edit made now. Whatever the clock says, it follows the versions that the trainer was looking at. */
export function dateEdit(clock: ClockReading, copied?: { editedAt: number }, queued?: Timing): Timing {
  const after = (version?: { editedAt: number }): number => (version ? version.editedAt + 1 : 0);
  const afterSent = queued?.madeAt === null ? after(queued) : (queued?.notBefore ?? 0);
  const notBefore = Math.max(clock.measuredAt, after(copied), afterSent);
  const editedAt = Math.max(clock.deviceNow + clock.offset, notBefore, after(queued));
  return { editedAt, madeAt: clock.deviceNow, notBefore };
}

/** Gives an edit its final date, from a clock that has just been checked against the server's. */
export function finalizeDate<Item extends ListItem>(edit: Edit<Item>, clock: ClockReading): Edit<Item> {
  if (edit.madeAt === null) return edit;
  const now = clock.deviceNow + clock.offset;
  const corrected = edit.madeAt + clock.offset;
  // An impossible date means that the clock was reset after the edit, so the first guess is the better one.
  const possible = corrected <= now && corrected >= edit.notBefore - EDIT_CLOCK_SLACK_MS;
  const editedAt = Math.max(possible ? corrected : Math.min(edit.editedAt, now), edit.notBefore);
  const createdInFuture = edit.item.createdAt > editedAt + CREATION_LEAD_MS;
  const item = createdInFuture ? { ...edit.item, createdAt: editedAt } : edit.item;
  return { ...edit, item, editedAt, madeAt: null };
}

/** What becomes of a queued edit, given the server's version of its item. */
export function judge<Item extends ListItem>(
  edit: Edit<Item>,
  server: Version<Item>,
  format: RowFormat<Item>,
): 'stands' | 'done' | LossReason {
  const loss = lossTo(server, edit.editedAt);
  if (!loss && server.editedAt < edit.editedAt) return 'stands';
  const sameOutcome = server.item
    ? !edit.deleted && format.same(edit.item, { ...server.item, lockedInNegotiationId: null })
    : edit.deleted;
  return sameOutcome ? 'done' : (loss ?? 'stands');
}

function lossTo(server: Version<ListItem>, editedAt: number): LossReason | null {
  if (server.tradedAway) return 'traded';
  if (server.item?.lockedInNegotiationId) return 'locked';
  if (server.editedAt <= editedAt) return null;
  return server.item ? 'edited' : 'deleted';
}
