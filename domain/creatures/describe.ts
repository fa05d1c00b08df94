import { moveById, speciesById } from '../catalog';
import { countOf, formatCount } from '../wording';
import type { Creature, EntryFields, Gender, Trait, WishFields } from './types';

export const TRAIT_LABELS: Record<Trait, string> = {
  shadow: 'Shadow',
  purified: 'Purified',
  lucky: 'Lucky',
  traded: 'Already traded',
  costume: 'Costume',
  background: 'Background',
  dynamax: 'Dynamax',
  gigantamax: 'Gigantamax',
};

export const GENDER_LABELS: Record<Gender, string> = { male: 'Male', female: 'Female' };

/** "#025" */
export function dexLabel(dex: number): string {
  return `#${String(dex).padStart(3, '0')}`;
}

/** "Dragon" */
export function typeLabel(type: string): string {
  return type.charAt(0).toUpperCase() + type.slice(1);
}

export function moveNames(moveIds: readonly number[]): string[] {
  return moveIds.map((id) => moveById(id).name);
}

/** What traders care about besides shininess: traits, gender and catch year. */
export function detailLabels({ traits, gender, catchYear }: Creature): string[] {
  return [
    ...traits.map((trait) => TRAIT_LABELS[trait]),
    ...(gender ? [GENDER_LABELS[gender]] : []),
    ...(catchYear ? [`Caught ${catchYear}`] : []),
  ];
}

/** "Shiny Dragonite, CP 3000, level 30" */
export function creatureLabel({ speciesId, shiny, cp, level }: Creature): string {
  return `${shiny ? 'Shiny ' : ''}${speciesById(speciesId).name}, CP ${cp}, level ${level}`;
}

/** "CP 2500+ · Level 30+", or "Any CP or level" */
export function wishMinimums({ minCp, minLevel }: WishFields): string {
  const minimums = [minCp && `CP ${minCp}+`, minLevel && `Level ${minLevel}+`].filter(Boolean);
  return minimums.join(' · ') || 'Any CP or level';
}

/** "Shiny Dragonite, CP 2500+" */
export function wishLabel(wish: WishFields): string {
  return `${wish.shinyRequired ? 'Shiny ' : ''}${speciesById(wish.speciesId).name}, ${wishMinimums(wish)}`;
}

/** "2,526 creatures · 128 tradeable · 41 shiny" */
export function storageSummary(entries: readonly EntryFields[]): string {
  const count = (flag: 'tradeable' | 'shiny'): string =>
    `${formatCount(entries.filter((entry) => entry[flag]).length)} ${flag}`;
  return [countOf(entries.length, 'creature'), count('tradeable'), count('shiny')].join(' · ');
}
