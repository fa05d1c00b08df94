import { speciesById } from '@sparedex/domain/catalog';

import type { Admin } from '../stack/admin';
import { addEntries, addWishes, CITY_IDS, makeTrainer, type MadeTrainer } from './arrange';
import { randomEntries, randomWishes } from './collections';
import { seedThreads } from './threads';
import { seedTrades } from './trades';

/** Made-up trainers. The first has the trades and the threads. */
export const DEMO_TRAINERS = [
  { name: 'MossyTrail', city: 'Portland', level: 44, creatures: 180 },
  { name: 'RoseCityRaider', city: 'Portland', level: 50, creatures: 90 },
  { name: 'DrizzleDex', city: 'Portland', level: 38, creatures: 45 },
  { name: 'BridgeHopper', city: 'Portland', level: 41, creatures: 60 },
  { name: 'fern_and_fog', city: 'Portland', level: 33, creatures: 25 },
  { name: 'TaborShinies', city: 'Portland', level: 47, creatures: 70 },
  { name: 'ThamesWalker', city: 'London', level: 45, creatures: 80 },
  { name: 'NightBus88', city: 'London', level: 36, creatures: 35 },
  { name: 'HeathHatcher', city: 'London', level: 42, creatures: 50 },
  { name: 'YamanoteLoop', city: 'Tokyo', level: 50, creatures: 110 },
  { name: 'ginkgo-leaf', city: 'Tokyo', level: 39, creatures: 40 },
  { name: 'UenoEggs', city: 'Tokyo', level: 29, creatures: 20 },
] as const;

/** Species that players often trade, so that the trainers' offers and wishes meet. */
const SOUGHT_AFTER = [
  3, 6, 9, 25, 59, 65, 68, 83, 94, 115, 122, 128, 130, 131, 133, 143, 145, 149, 150, 181, 196, 197, 212, 214,
  222, 248, 254, 257, 260, 282, 330, 350, 373, 376, 382, 384, 445, 448, 464, 468, 473, 530, 609, 635, 700,
  10038, 10103,
];

/** Fills a new database with the demo community, and leaves one that has it alone. */
export async function seedCommunity(admin: Admin): Promise<void> {
  const seeded = admin.db.doc('meta/demo');
  if ((await seeded.get()).exists) return;
  await seeded.set({});

  const pool = SOUGHT_AFTER.map(speciesById);
  const trainers: MadeTrainer[] = [];
  for (const [seed, { name, city, level, creatures }] of DEMO_TRAINERS.entries()) {
    const trainer = await makeTrainer(admin, {
      trainerName: name,
      cityId: CITY_IDS[city],
      trainerLevel: level,
    });
    await addEntries(admin.db, trainer, randomEntries(creatures, seed, pool));
    await addWishes(admin.db, trainer, randomWishes(12 - (seed % 7), seed, pool));
    trainers.push(trainer);
  }

  const neighbours = trainers.filter(({ cityId }) => cityId === CITY_IDS.Portland);
  await seedTrades(admin.db, neighbours);
  await seedThreads(admin.db, neighbours);
}
