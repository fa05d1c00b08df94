import { allSpecies } from '@sparedex/domain/catalog';
import { combatPower } from '@sparedex/domain/catalog/power';
import type { Species } from '@sparedex/domain/catalog/types';
import { tradeBan } from '@sparedex/domain/creatures/trading';
import type { EntryFields, Trait, WishFields } from '@sparedex/domain/creatures/types';
import { CP } from '@sparedex/domain/limits';

import { entryOf, wishOf } from './fields';

interface Dice {
  below: (limit: number) => number;
  chance: (percent: number) => boolean;
  pick: <Item>(items: readonly Item[]) => Item;
}

/** The same seed gives the same rolls. */
function diceFrom(seed: number): Dice {
  const MODULUS = 2 ** 31 - 1;
  let state = (((seed % MODULUS) + 1) * 1_000_003) % MODULUS;
  const below = (limit: number): number => {
    state = (state * 48_271) % MODULUS;
    return Math.floor((state / MODULUS) * limit);
  };
  return { below, chance: (percent) => below(100) < percent, pick: (items) => items[below(items.length)]! };
}

const NOTES = [
  'Community Day catch',
  'Raid catch, never powered up',
  'Hatched from a 10 km egg',
  'Looking for another shiny in return',
];
const COMMON_TRAITS: Trait[] = ['lucky', 'shadow', 'purified', 'traded', 'background'];

/** Plausible creatures: each CP fits its level, and each move its species. */
export function randomEntries(
  count: number,
  seed: number,
  pool: readonly Species[] = allSpecies(),
): EntryFields[] {
  const { below, chance, pick } = diceFrom(seed);
  return Array.from({ length: count }, () => {
    const species = pick(pool);
    const level = 15 + below(26);
    const traits = chance(15) ? [pick(COMMON_TRAITS)] : [];
    const learnable = species.chargedMoveIds.filter((id) => !species.eliteMoveIds.includes(id));
    return entryOf({
      speciesId: species.id,
      level,
      cp: Math.min(CP.max, combatPower(species, level, [below(16), below(16), below(16)])),
      shiny: chance(18),
      fastMoveId: pick(species.fastMoveIds) ?? null,
      chargedMoveIds: [
        ...new Set(
          Array.from({ length: Math.min(learnable.length, chance(25) ? 2 : 1) }, () => pick(learnable)),
        ),
      ],
      traits,
      note: chance(8) ? pick(NOTES) : '',
      tradeable: chance(65) && tradeBan({ speciesId: species.id, traits }) === null,
    });
  });
}

export function randomWishes(
  count: number,
  seed: number,
  pool: readonly Species[] = allSpecies(),
): WishFields[] {
  const { below, chance, pick } = diceFrom(seed);
  const first = below(pool.length);
  return Array.from({ length: count }, (_, index) => {
    const species = pool[(first + index * 7) % pool.length]!;
    return wishOf({
      speciesId: species.id,
      shinyRequired: chance(35),
      minLevel: chance(25) ? 20 + 5 * below(3) : null,
      wantedMoveIds: chance(25) && species.fastMoveIds.length > 0 ? [pick(species.fastMoveIds)] : [],
    });
  });
}
