/** Fixed sentences that the app and the server share. */
export const WORDING = {
  disclaimer:
    'Sparedex is an independent fan tool. It is not affiliated with, or endorsed by, the makers of Pokémon GO. Pokémon and its names are trademarks of their owners.',
  profileUnavailable: 'Profile unavailable',
  noTrainersMatch: 'No trainers match; widen your filters.',
  matchesWishlist: 'matches your wishlist',
  itemWithdrawn: 'an item was withdrawn',
  slowDown: 'Slow down',
  deletedTrainer: 'Deleted trainer',
} as const;

/** Shared, because Hermes constructs a native formatter for every `toLocaleString` call. */
const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** "2,526" */
export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

/** "1 creature", "2,526 creatures" */
export function countOf(count: number, one: string, many: string = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}
