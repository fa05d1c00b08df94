import { combatPower, lowestLevelFor } from '../catalog/power';
import type { Species } from '../catalog/types';
import { CP, LEVEL } from '../limits';
import type { Range } from '../numberField';
import { numberIn, quote } from './cells';
import type { CellReader } from './table';
import type { Unreadable } from './types';

/** A best buddy's boost shows as one level more while it lasts. */
const BOOSTED_LEVEL = LEVEL.max + 1;

export interface Strength {
  cp: number;
  /** The lowest and highest level that the row allows, or none when it gives no level. */
  levels: [lowest: number, highest: number] | null;
  /** NaN where the row gives none. */
  hidden: [attack: number, defense: number, stamina: number];
}

function faultIn(label: string, cell: string, value: number, { min, max, step = 1 }: Range): string | null {
  if (cell === '') return `${label} is empty`;
  if (!Number.isFinite(value)) return `${label} ${quote(cell)} is not a number`;
  if (value < min) return `${label} ${value} is below ${min}`;
  if (value > max) return `${label} ${value} is above ${max}`;
  return value % step === 0 ? null : `${label} ${value} is not a whole${step === 1 ? '' : ' or half'} number`;
}

export function readStrength(cell: CellReader): Strength | Unreadable {
  const cp = numberIn(cell('cp'));
  const levelCell = cell('level') || cell('levelMax');
  // An unsure level comes in two columns, or in one as "27.5-28.5".
  const stated = levelCell
    .replace(/(\d)\s*[-–~]\s*(?=\d)/, '$1\n')
    .split('\n', 2)
    .map(numberIn);
  const levels = [...stated, ...[numberIn(cell('levelMax'))].filter((level) => level >= LEVEL.min)];
  const lowest = Math.min(...levels);

  const reason =
    faultIn('CP', cell('cp'), cp, CP) ??
    (levelCell &&
      faultIn('Level', levelCell, lowest <= BOOSTED_LEVEL ? Math.min(lowest, LEVEL.max) : lowest, LEVEL));
  if (reason) return { reason };
  return {
    cp,
    levels: levelCell ? [lowest, Math.max(...levels)] : null,
    hidden: [
      numberIn(cell('hiddenAttack')),
      numberIn(cell('hiddenDefense')),
      numberIn(cell('hiddenStamina')),
    ],
  };
}

/** Whether the row's level and hidden values give exactly its CP for this form. */
export function provesForm(species: Species, { cp, levels, hidden }: Strength): boolean {
  return levels !== null && combatPower(species, levels[0], hidden) === cp;
}

/** Never overstates: a trader who asks for a minimum level can rely on it. Null when no level fits. */
export function settleLevel(
  species: Species,
  { cp, levels }: Strength,
  adjustments: string[],
): number | null {
  if (!levels) {
    const level = lowestLevelFor(species, cp);
    adjustments.push(`No level given: saved as ${level}, the lowest that fits CP ${cp}`);
    return level;
  }
  const [lowest, highest] = levels;
  if (lowest > LEVEL.max) adjustments.push(`Level ${lowest} is a temporary boost: saved as ${LEVEL.max}`);
  else if (highest > lowest)
    adjustments.push(`Level is between ${lowest} and ${highest}: saved as ${lowest}`);
  return Math.min(lowest, LEVEL.max);
}
