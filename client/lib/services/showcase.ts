import type { Cursor, ListingFilter, ListingPage, Summary } from '@sparedex/domain/showcase/types';

export interface CardImage {
  png: Uint8Array;
  /** The same picture, for showing it without another request. */
  uri: string;
}

/** What a trainer shows to others. Reads are refused once the trainer is private, gone or has blocked the caller. */
export interface ShowcaseService {
  summary(ownerId: string): Promise<Summary>;
  page(ownerId: string, filter: ListingFilter, after?: Cursor): Promise<ListingPage>;
  /** The picture that the site serves at this address. */
  card(url: string): Promise<CardImage>;
}
