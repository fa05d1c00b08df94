import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';

import { cityLabel } from '../cities/types';
import { wishMinimums } from '../creatures/describe';
import type { ListName } from '../documents';
import type { Tone } from '../look';
import type { Trainer } from '../profile/types';
import { isOffer } from './listing';
import type { Counts, Listing, ListingFilter } from './types';

export const LISTS: readonly ListName[] = ['entries', 'wishlist'];
export const LIST_TITLES: Record<ListName, string> = { entries: 'For trade', wishlist: 'Wishlist' };

export const PROFILE_WORDING = {
  searchLabel: 'Search this profile',
  searchHint: 'Name, number or move',
  shinyOnly: 'Shiny only',
  whyUnavailable: 'It may be private, or its name may have changed. Ask its trainer for a new link.',
} as const;

/** "Portland, Oregon · Level 44" */
export function trainerCaption({ city, trainerLevel }: Trainer): string {
  return trainerLevel === null ? cityLabel(city) : `${cityLabel(city)} · Level ${trainerLevel}`;
}

/** The letter in a trainer's avatar. */
export function initialOf(name: string): string {
  return (/[a-z0-9]/i.exec(name)?.[0] ?? name.charAt(0)).toUpperCase();
}

/** "Updated about 2 hours ago" */
export function updatedLabel(updatedAt: number): string {
  return `Updated ${formatDistanceToNow(updatedAt)} ago`;
}

/** "CP 3000 · Level 30", or a wish's minimums. */
export function powerLabel(listing: Listing): string {
  return isOffer(listing) ? `CP ${listing.cp} · Level ${listing.level}` : wishMinimums(listing);
}

/** A profile's three figures, in the order they are shown. */
export const COUNTS: readonly { key: keyof Counts; label: string; tone: Tone }[] = [
  { key: 'forTrade', label: LIST_TITLES.entries, tone: 'tradeable' },
  { key: 'shiny', label: 'Shiny', tone: 'shiny' },
  { key: 'wanted', label: 'Wanted', tone: 'wanted' },
];

export const NOTHING_LISTED: Record<ListName, string> = {
  entries: 'Nothing for trade yet',
  wishlist: 'No wishes yet',
};

/** Why a list shows nothing. */
export function whyEmpty(
  { list, text, shinyOnly }: ListingFilter,
  tooBroad: boolean,
): { title: string; message: string } {
  if (tooBroad) return { title: 'Type a little more', message: 'Too many species and moves match that.' };
  if (text.trim() !== '' || shinyOnly) {
    const message = shinyOnly ? 'Try without the shiny filter.' : 'Try another name, number or move.';
    return { title: 'Nothing matches', message };
  }
  const source = list === 'entries' ? 'Creatures marked tradeable' : 'Creatures added to the wishlist';
  return { title: NOTHING_LISTED[list], message: `${source} will show here.` };
}
