import type { Bounds } from '../bounds';
import type { Entry, Wish } from '../creatures/types';
import type { ListName } from '../documents';

/** What a trainer looks for, wherever they look. */
export interface SearchFilters {
  list: ListName;
  speciesId: number | null;
  /** Whether the other forms of that species count too. */
  allForms: boolean;
  level: Bounds;
  cp: Bounds;
  shinyOnly: boolean;
  moveId: number | null;
}

export interface Search {
  cityId: number;
  filters: SearchFilters;
}

export interface SearchRequest extends Search {
  /** The previous page's cursor, or null for the first page. */
  cursor: string | null;
}

export type Listing = { list: 'entries'; item: Entry } | { list: 'wishlist'; item: Wish };

export type SearchResult = Listing & { trainerName: string };

export interface SearchPage {
  results: SearchResult[];
  /** Null once there is nothing further. Until then, a short or empty page says only that the scan paused. */
  cursor: string | null;
}
