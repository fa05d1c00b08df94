import { CP, LEVEL } from '../limits';
import multipliers from './data/cpMultipliers.json';
import type { Species } from './types';

const MAX_HIDDEN = 15;
const LEVELS = Array.from(
  { length: (LEVEL.max - LEVEL.min) / LEVEL.step + 1 },
  (_, index) => LEVEL.min + index * LEVEL.step,
);

/** A half level's multiplier is the root mean square of its neighbours'. */
function squaredMultiplier(level: number): number {
  const below = multipliers[Math.floor(level) - 1] ?? 0;
  const above = multipliers[Math.ceil(level) - 1] ?? 0;
  return (below * below + above * above) / 2;
}

export function combatPower(
  { stats }: Species,
  level: number,
  hidden: readonly [attack: number, defense: number, stamina: number],
): number {
  const strength =
    (stats.attack + hidden[0]) * Math.sqrt((stats.defense + hidden[1]) * (stats.stamina + hidden[2]));
  return Math.max(CP.min, Math.floor((strength * squaredMultiplier(level)) / 10));
}

/** Whether the CP lies between the weakest and the strongest creature of that species and level. */
function withinCpRange(species: Species, level: number, cp: number): boolean {
  return (
    cp >= combatPower(species, level, [0, 0, 0]) &&
    cp <= combatPower(species, level, [MAX_HIDDEN, MAX_HIDDEN, MAX_HIDDEN])
  );
}

/** How many of the 4,096 sets of hidden values give exactly this CP. */
function waysToReach(species: Species, level: number, cp: number): number {
  if (!withinCpRange(species, level, cp)) return 0;
  let ways = 0;
  for (let defense = 0; defense <= MAX_HIDDEN; defense++) {
    // CP rises with each value, so the highest attack that does not overshoot only falls as stamina grows.
    let highest = MAX_HIDDEN;
    for (let stamina = 0; stamina <= MAX_HIDDEN; stamina++) {
      const cpWith = (attack: number): number => combatPower(species, level, [attack, defense, stamina]);
      while (highest >= 0 && cpWith(highest) > cp) highest--;
      for (let attack = highest; attack >= 0 && cpWith(attack) === cp; attack--) ways++;
    }
  }
  return ways;
}

/** Every level at which the species can have this CP, ascending. */
export function levelsFitting(species: Species, cp: number): number[] {
  return LEVELS.filter((level) => waysToReach(species, level, cp) > 0);
}

/** The fitting level that most sets of hidden values lead to. A half level only when no whole one fits. */
export function likelyLevel(species: Species, cp: number): number | null {
  const fitting = levelsFitting(species, cp);
  const whole = fitting.filter(Number.isInteger);
  const ranked = (whole.length > 0 ? whole : fitting)
    .map((level) => ({ level, ways: waysToReach(species, level, cp) }))
    .sort((one, other) => other.ways - one.ways || one.level - other.level);
  return ranked[0]?.level ?? null;
}

const WHOLE_LEVELS_FIRST = [...LEVELS.filter(Number.isInteger), ...LEVELS.filter((level) => level % 1 !== 0)];

/** The lowest level whose range of CP holds this one, whole if any is. Cheap enough for every row of a file. */
export function lowestLevelFor(species: Species, cp: number): number | null {
  return WHOLE_LEVELS_FIRST.find((level) => withinCpRange(species, level, cp)) ?? null;
}
