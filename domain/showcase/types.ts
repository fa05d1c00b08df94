import type { Entry, Wish } from '../creatures/types';
import type { ListName } from '../documents';

/** What a profile shows to others: a tradeable entry, or a wish. */
export type Listing = Entry | Wish;

export interface ListingFilter {
  list: ListName;
  /** A species' name or number, or a move. */
  text: string;
  shinyOnly: boolean;
}

/** What a search text means. A listing matches if it has any of these. */
export interface SearchTerms {
  speciesIds: number[];
  moveIds: number[];
}

/** The last listing of the page before. */
export type Cursor = readonly [createdAt: number, id: string];

export interface ListingPage {
  items: Listing[];
  next: Cursor | null;
  /** The text matches too much of the catalog to look for, so nothing was read. */
  tooBroad: boolean;
}

export interface Counts {
  forTrade: number;
  shiny: number;
  wanted: number;
}

export interface Summary extends Counts {
  /** The latest edit to anything listed, in milliseconds since 1970. */
  updatedAt: number | null;
}
