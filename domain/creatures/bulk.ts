import { countOf, formatCount } from '../wording';
import { tradeBan } from './trading';
import type { Entry } from './types';

export type BulkAction = 'list' | 'unlist' | 'markShiny' | 'delete';

const DONE: Record<BulkAction, string> = {
  list: 'listed',
  unlist: 'unlisted',
  markShiny: 'marked shiny',
  delete: 'deleted',
};

/** The entries that an action can apply to, and a report that says why it passes over the rest. */
export function planBulk(
  entries: readonly Entry[],
  action: BulkAction,
): { affected: Entry[]; report: string } {
  const free = entries.filter((entry) => entry.lockedInNegotiationId === null);
  const affected = action === 'list' ? free.filter((entry) => tradeBan(entry) === null) : free;
  const reserved = entries.length - free.length;
  const banned = free.length - affected.length;
  const sentences = [
    affected.length > 0 && `${countOf(affected.length, 'creature')} ${DONE[action]}.`,
    banned > 0 && `${formatCount(banned)} can't be traded in the game.`,
    reserved > 0 &&
      `${countOf(reserved, 'creature is', 'creatures are')} reserved for a trade and can't be ${DONE[action]}.`,
  ];
  return { affected, report: sentences.filter(Boolean).join(' ') };
}
