import { createHash } from 'node:crypto';

import { allMoves, allSpecies } from '@sparedex/domain/catalog';
import { cityFields } from '@sparedex/domain/cities/documents';
import { allCities } from '@sparedex/domain/cities/list';
import { paths } from '@sparedex/domain/documents';
import type { Firestore } from 'firebase-admin/firestore';

const BATCH_SIZE = 100;

type Document = readonly [path: string, data: object];

function catalogDocuments(): Document[] {
  const cities = new Map<string, object>();
  for (const city of allCities()) {
    const path = paths.city(city.id);
    cities.set(path, Object.assign(cities.get(path) ?? {}, cityFields(city)));
  }
  return [
    ...allSpecies().map(({ id, name, dex, fastMoveIds, chargedMoveIds, tradable }): Document => [
      paths.species(id),
      { name, dex, fastMoveIds, chargedMoveIds, tradable },
    ]),
    ...allMoves().map(({ id, name, kind }): Document => [paths.move(id), { name, kind }]),
    ...cities,
  ];
}

/** Writes the species, moves and cities that the rules check against. Returns how many: none if they are current. */
export async function seedCatalog(db: Firestore): Promise<number> {
  const documents = catalogDocuments();
  const digest = createHash('sha256').update(JSON.stringify(documents)).digest('hex');
  const seeded = db.doc('meta/catalog');
  if ((await seeded.get()).get('digest') === digest) return 0;

  for (let start = 0; start < documents.length; start += BATCH_SIZE) {
    const batch = db.batch();
    for (const [path, data] of documents.slice(start, start + BATCH_SIZE)) batch.set(db.doc(path), data);
    await batch.commit();
  }
  await seeded.set({ digest });
  return documents.length;
}
