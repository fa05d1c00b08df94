import { randomInt } from 'node:crypto';

import { cityFields } from '@sparedex/domain/cities/documents';
import { paths } from '@sparedex/domain/documents';

import { db } from './fixtures';

/** A town of a test's own, so that no other test's listings turn up in it. Resolves to its id. */
export async function newCity() {
  const cityId = randomInt(1e9, 2e9);
  await db
    .doc(paths.city(cityId))
    .set(cityFields({ id: cityId, name: 'Pallet', region: 'Kanto', country: 'Japan', countryCode: 'JP' }), {
      merge: true,
    });
  return cityId;
}
