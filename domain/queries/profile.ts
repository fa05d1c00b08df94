import type { ListName } from '../documents';
import type { Profile } from '../profile/types';
import type { Condition, QuerySpec } from './spec';

const REWRITES_PER_BATCH = 400;

function ownItems(list: ListName, ownerId: string, condition: Condition): QuerySpec {
  return { collection: list, where: [['ownerId', '==', ownerId], condition], limit: REWRITES_PER_BATCH };
}

/**
 * Together these find a trainer's entries or wishes that disagree with their profile. A tombstone has neither
 * field, so none of them finds it.
 */
export function outdatedItemQueries(
  list: ListName,
  ownerId: string,
  { cityId, isPublic }: Pick<Profile, 'cityId' | 'isPublic'>,
): QuerySpec[] {
  return [
    ownItems(list, ownerId, ['ownerPublic', '==', !isPublic]),
    ownItems(list, ownerId, ['cityId', '<', cityId]),
    ownItems(list, ownerId, ['cityId', '>', cityId]),
  ];
}
