import { meaningsOf } from '../catalog/find';
import { foldName } from '../catalog/names';
import { entryMatchesText, wishMatchesText } from '../creatures/listing';
import { isOffer, isShiny } from './listing';
import type { Listing, ListingFilter, SearchTerms } from './types';

/** Null for a text that asks for nothing. */
export function searchTerms(text: string): SearchTerms | null {
  if (foldName(text) === '') return null;
  const { species, moves } = meaningsOf(text);
  return { speciesIds: species.map(({ id }) => id), moveIds: moves.map(({ id }) => id) };
}

/** What a profile's pages would hold, from listings that are on the device. */
export function filterListings(listings: readonly Listing[], { text, shinyOnly }: ListingFilter): Listing[] {
  const offerMatches = entryMatchesText(text);
  const wishMatches = wishMatchesText(text);
  return listings.filter(
    (listing) =>
      (!shinyOnly || isShiny(listing)) && (isOffer(listing) ? offerMatches(listing) : wishMatches(listing)),
  );
}
