import { speciesById } from '@sparedex/domain/catalog';
import { paths } from '@sparedex/domain/documents';
import { TOMBSTONE_DAYS } from '@sparedex/domain/limits';
import { millisecondsInDay } from 'date-fns/constants';
import { serverTimestamp } from 'firebase/firestore';

import { CITY_IDS, entryOf, wishOf } from '../../dev/demo/arrange';

export const [DRAGONITE, MEW] = [149, 151];
export const EARLIER = new Date(1_000_000);
export const EDITED_AT = EARLIER.getTime();

export const inDays = (days) => new Date(Date.now() + days * millisecondsInDay);

export const profile = (trainerName, fields = {}) => ({
  trainerName,
  cityId: CITY_IDS.Portland,
  trainerLevel: null,
  isPublic: true,
  formerNames: [],
  createdAt: EARLIER,
  ...fields,
});

const edit = { ownerId: 'owner', editedAt: EDITED_AT, updatedAt: serverTimestamp() };
const listed = {
  ...edit,
  deleted: false,
  cityId: CITY_IDS.Portland,
  ownerPublic: true,
  createdAt: EDITED_AT,
};

export const entry = (fields = {}) => ({ ...entryOf(), lockedInNegotiationId: null, ...listed, ...fields });
export const wish = (fields = {}) => ({ ...wishOf(), ...listed, ...fields });
export const tombstone = (fields = {}) => ({
  ...edit,
  deleted: true,
  expiresAt: inDays(TOMBSTONE_DAYS + 1),
  ...fields,
});

/** An entry, wish or tombstone that has arrived. */
export const stored = (item) => ({ ...item, updatedAt: EARLIER });

export const block = (blockerId, blockedId, fields = {}) => ({
  [paths.block(blockerId, blockedId)]: { blockerId, blockedId, createdAt: EARLIER, ...fields },
});

/** A profile and its name. The name is the uid unless the fields give another. */
export function trainer(uid, fields = {}) {
  const data = profile(uid, fields);
  return { [paths.profile(uid)]: data, [paths.name(String(data.trainerName))]: { ownerId: uid } };
}

export function species(id) {
  const { fastMoveIds, chargedMoveIds, tradable } = speciesById(id);
  return { [paths.species(id)]: { fastMoveIds, chargedMoveIds, tradable } };
}

/** The database before every attempt. Each uid says what that trainer is to `owner`. */
export const WORLD = {
  [paths.city(CITY_IDS.Portland)]: { [CITY_IDS.Portland]: { name: 'Portland' } },
  [paths.city(CITY_IDS.London)]: { [CITY_IDS.London]: { name: 'London' } },
  ...species(DRAGONITE),
  ...species(MEW),
  ...trainer('owner'),
  ...trainer('another'),
  ...trainer('blocked'),
  ...trainer('partner'),
  ...block('owner', 'blocked'),
  [paths.partners('owner', 'partner')]: { negotiationIds: ['trade'] },
};

export const OWNER_PRIVATE = trainer('owner', { isPublic: false });
export const OWNER_UNKNOWN = { [paths.profile('owner')]: null, [paths.name('owner')]: null };
/** The first step of deleting an account. Its other documents are still there. */
export const OWNER_DELETED = { [paths.profile('owner')]: null, [paths.deletion('owner')]: {} };
