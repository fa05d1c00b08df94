/** Where each Firestore document lives. docs/data-model.md lists their fields. */

export type ListName = 'entries' | 'wishlist';

/** The id of anything that two trainers share, whichever of them asks. */
export function pairId(one: string, other: string): string {
  return [one, other].sort().join('_');
}

export const paths = {
  profile: (uid: string): string => `profiles/${uid}`,
  /** The prefix keeps a name such as `__ash__` from being an id that Firestore reserves. */
  name: (trainerName: string): string => `names/n_${trainerName.toLowerCase()}`,
  /** Cities share a thousand documents, so that seeding them fits a day's free writes. */
  city: (cityId: number): string => `cities/${cityId % 1000}`,
  species: (speciesId: number): string => `species/${speciesId}`,
  move: (moveId: number): string => `moves/${moveId}`,
  item: (list: ListName, id: string): string => `${list}/${id}`,
  clock: (uid: string): string => `clocks/${uid}`,
  block: (blockerId: string, blockedId: string): string => `blocks/${blockerId}_${blockedId}`,
  negotiation: (id: string): string => `negotiations/${id}`,
  partners: (one: string, other: string): string => `partners/${pairId(one, other)}`,
  conversation: (one: string, other: string): string => `conversations/${pairId(one, other)}`,
  messages: (one: string, other: string): string => `conversations/${pairId(one, other)}/messages`,
  sendLog: (uid: string): string => `sendLogs/${uid}`,
  report: (id: string): string => `reports/${id}`,
  deletion: (uid: string): string => `deletions/${uid}`,
};
