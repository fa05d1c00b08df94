import { speciesById } from '../catalog';
import { cityLabel, type City } from '../cities/types';
import { detailLabels, moveNames } from '../creatures/describe';
import type { ListName } from '../documents';
import { LIST_TITLES, LISTS, powerLabel } from '../showcase/describe';
import { bestFirst, bestKinds, isOffer, isShiny, listedMoveIds } from '../showcase/listing';
import type { Listing } from '../showcase/types';
import { formatCount } from '../wording';
import { MAX_CHAT_MESSAGE_LENGTH } from './limits';

type Lists = Record<ListName, readonly Listing[]>;

interface TextList {
  text: string;
  /** Whether each listing has a line, with its CP, level and moves. Otherwise there are only names. */
  detailed: boolean;
  /** How many listings are not even named. */
  leftOut: number;
}

function nameOf(listing: Listing): string {
  return `${isShiny(listing) ? '✨' : ''}${speciesById(listing.speciesId).name}`;
}

function lineOf(listing: Listing): string {
  const parts = [
    nameOf(listing),
    powerLabel(listing),
    moveNames(listedMoveIds(listing)).join(', '),
    isOffer(listing) && detailLabels(listing).join(', '),
  ];
  return `- ${parts.filter(Boolean).join(' · ')}`;
}

/** A list's best names, which grow one kind at a time. */
interface Names {
  shown: string[];
  leftOut: number;
}

function namesLine({ shown, leftOut }: Names): string {
  return [...shown, ...(leftOut > 0 ? [`and ${formatCount(leftOut)} more`] : [])].join(', ');
}

/**
 * Both lists as one chat message, best first. It holds no notes, and the trainer's name only within the link, because
 * a chat would read them as markup or mentions.
 */
export function textList(lists: Lists, city: City, link: string): TextList {
  function message(bodyOf: (list: ListName) => string, beforeLink: string): string {
    const sections = LISTS.filter((list) => lists[list].length > 0).map(
      (list) => `${LIST_TITLES[list].toUpperCase()} (${formatCount(lists[list].length)})\n${bodyOf(list)}`,
    );
    return [`Trading in ${cityLabel(city)}`, ...sections, `${beforeLink}: ${link}`].join('\n\n');
  }

  const whole = message(
    (list) => [...lists[list]].sort(bestFirst).map(lineOf).join('\n'),
    'Always up to date',
  );
  if (whole.length <= MAX_CHAT_MESSAGE_LENGTH) return { text: whole, detailed: true, leftOut: 0 };

  const brief = (chosen: Record<ListName, Names>): string =>
    message((list) => namesLine(chosen[list]), 'Full list, with CP, levels and moves');
  let names: Record<ListName, Names> = {
    entries: { shown: [], leftOut: lists.entries.length },
    wishlist: { shown: [], leftOut: lists.wishlist.length },
  };
  // The lists take turns, so that a long one never crowds the other out.
  const turns = LISTS.flatMap((list) =>
    bestKinds(lists[list]).map((kind, rank) => ({ ...kind, list, rank })),
  );
  for (const { list, best, count } of turns.sort((one, other) => one.rank - other.rank)) {
    const name = count > 1 ? `${nameOf(best)} ×${count}` : nameOf(best);
    const more = {
      ...names,
      [list]: { shown: [...names[list].shown, name], leftOut: names[list].leftOut - count },
    };
    if (brief(more).length > MAX_CHAT_MESSAGE_LENGTH) break;
    names = more;
  }
  return { text: brief(names), detailed: false, leftOut: names.entries.leftOut + names.wishlist.leftOut };
}
