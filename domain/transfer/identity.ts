import { formsOf } from '../catalog';
import type { Species } from '../catalog/types';
import { TRAITS, type Gender, type Trait } from '../creatures/types';
import { genderIn, numberIn, quote } from './cells';
import { formWords, splitName } from './speciesName';
import type { Unreadable } from './types';

const NIDORAN: Record<Gender, number> = { female: 29, male: 32 };
/** Calcy IV names some of Pikachu's costumes. */
const COSTUME_WORD = /^(libre|star|fly|flying|kariyushi|doctor|hat|clone)$/;
const OTHER_KNOWN_WORD = /^(shiny|normal|mega|x|y|z|\d+)$/;

/** What a row's name, number and form say about the creature. */
export interface Identity {
  /** The forms that fit equally well, the default first. */
  forms: [Species, ...Species[]];
  /** The words besides the creature's name, in a fixed order. */
  words: string[];
  shiny: boolean;
  mega: boolean;
  traits: Trait[];
  gender: Gender | null;
  /** What the file says, when some of it means nothing in the catalog. */
  unmatched: string | null;
}

function wordsOfForm({ name }: Species): string[] {
  const { extras } = splitName(name);
  return extras.length > 0 ? extras : ['normal'];
}

function formsNamedBy(dex: number, words: string[], gender: Gender | null): Species[] {
  const scored = formsOf(dex).map((species) => {
    const own = wordsOfForm(species);
    // Scanners call a female Frillish "Normal" too, so gender outweighs that word.
    const byGender = gender && own.includes(gender) ? 2 : 0;
    const named = own.filter((word) => words.includes(word)).length;
    // "Galarian" names all of one Darmanitan, and only half of the Galarian Zen one.
    return { species, score: named + byGender + (named === own.length ? 0.5 : 0) };
  });
  const best = Math.max(...scored.map(({ score }) => score));
  return scored.filter(({ score }) => score === best).map(({ species }) => species);
}

/** `labels` are the row's cells that may hold a name or a dex number, the most trusted first. */
export function identify(labels: string[], form: string, statedGender: Gender | null): Identity | Unreadable {
  const number = labels.map(numberIn).find(Number.isFinite);
  const name = labels.find((label) => Number.isNaN(numberIn(label))) ?? '';
  const { dexes, extras } = splitName(name);
  const words = [...new Set([...extras, ...formWords(form)])].sort();
  const namedGender = words.map(genderIn).find(Boolean) ?? null;

  let dex = dexes.find((candidate) => candidate === number) ?? dexes[0] ?? number;
  if (dex !== number && dexes.includes(NIDORAN.female) && dexes.includes(NIDORAN.male)) {
    const gender = namedGender ?? statedGender;
    if (!gender) return { reason: `${quote(name)} needs ♀ or ♂ after it` };
    dex = NIDORAN[gender];
  }
  if (dex === undefined) return { reason: name ? `No species is called ${quote(name)}` : 'Species is empty' };

  const [usual, ...others] = formsNamedBy(dex, words, namedGender ?? statedGender);
  if (!usual) return { reason: `No species has number ${dex}` };

  const ofForm = wordsOfForm(usual);
  const spare = words.filter((word) => !ofForm.includes(word));
  const costumed = spare.some((word) => COSTUME_WORD.test(word));
  const traits = TRAITS.filter((trait) => spare.includes(trait) || (trait === 'costume' && costumed));
  const understood =
    (number ?? dex) === dex &&
    spare.every(
      (word) => OTHER_KNOWN_WORD.test(word) || genderIn(word) || traits.some((trait) => trait === word),
    );
  return {
    forms: [usual, ...others],
    words: words.filter((word) => word !== 'normal'),
    shiny: spare.includes('shiny'),
    mega: spare.includes('mega'),
    traits,
    gender: spare.map(genderIn).find(Boolean) ?? null,
    unmatched: understood
      ? null
      : [name, form, (number ?? dex) !== dex && `#${number}`].filter(Boolean).join(' '),
  };
}
