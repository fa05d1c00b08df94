import { cityFields } from '@sparedex/domain/cities/documents';
import { paths } from '@sparedex/domain/documents';
import { answer } from '@sparedex/server/site/answer';

import { addEntries, addWishes, CITY_IDS, makeProfile } from '../../dev/demo/arrange';
import { freshDatabase } from './stack';

export const SITE_URL = 'https://example.com/site';

/** The site over a database of its own. */
export function openSite() {
  const db = freshDatabase();
  const portland = { name: 'Portland', region: 'Oregon', country: 'United States', countryCode: 'US' };
  beforeAll(() =>
    db.doc(paths.city(CITY_IDS.Portland)).set(cityFields({ ...portland, id: CITY_IDS.Portland })),
  );
  afterAll(() => db.terminate());

  return {
    db,
    get: (url, method = 'GET') =>
      answer({ db, siteUrl: SITE_URL, appLinkBase: 'sparedex://' }, { method, url }),
    async trainerWith(fields, entries = [], wishes = []) {
      const trainer = await makeProfile(db, fields);
      await Promise.all([addEntries(db, trainer, entries), addWishes(db, trainer, wishes)]);
      return trainer;
    },
  };
}
