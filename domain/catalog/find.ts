import { allMoves, allSpecies } from '.';
import { CREATURE_NAMES } from './names';
import { FIT, fitOf, lowest, phraseOf, phraseOfWords, ranked, typosOf, type Phrase } from './rank';
import type { Move, Species } from './types';

interface NamedSpecies {
  species: Species;
  english: Phrase[];
  translated: Phrase[];
}

let namedSpecies: NamedSpecies[] | undefined;
let namedMoves: { move: Move; name: Phrase }[] | undefined;

/** Each name is there alone and with the form's words, so that "vulpix" fits every Vulpix equally well. */
function nameEverySpecies(): NamedSpecies[] {
  const creatures = new Map(CREATURE_NAMES.map(([dex, ...names]) => [dex, names.map(phraseOf)]));
  return allSpecies().map((species) => {
    const shown = phraseOf(species.name);
    const [creature = shown, ...translations] = creatures.get(species.dex) ?? [];
    const form = shown.words.filter((word) => !creature.words.includes(word));
    if (form.length === 0) return { species, english: [creature], translated: translations };

    function withForm({ words }: Phrase): Phrase {
      return phraseOfWords([...words, ...form]);
    }
    return {
      species,
      english: [creature, shown, withForm(creature)],
      translated: [...translations, ...translations.map(withForm)],
    };
  });
}

function rankSpecies(score: (named: NamedSpecies) => number, spread?: number): Species[] {
  namedSpecies ??= nameEverySpecies();
  return ranked(namedSpecies, score, spread).map(({ species }) => species);
}

function rankMoves(score: (name: Phrase) => number): Move[] {
  namedMoves ??= allMoves()
    .map((move) => ({ move, name: phraseOf(move.name) }))
    .sort((one, other) => Number(one.move.name > other.move.name) - Number(one.move.name < other.move.name));
  return ranked(namedMoves, ({ name }) => score(name)).map(({ move }) => move);
}

/** A whole translated name ranks just below an English start, and part of one below every English match. */
function byName(query: Phrase, partsOfTranslations: boolean): Species[] {
  return rankSpecies(({ english, translated }) => {
    const inEnglish = lowest(english, (name) => fitOf(query, name));
    const inTranslation = lowest(translated, (name) => fitOf(query, name));
    if (inTranslation === FIT.exact) return Math.min(inEnglish, FIT.start + 0.5);
    return partsOfTranslations ? Math.min(inEnglish, FIT.inside + inTranslation) : inEnglish;
  });
}

function typosFor(query: Phrase, { english, translated }: NamedSpecies): number {
  return Math.min(
    lowest(english, (name) => typosOf(query, name)),
    lowest(translated, (name) => typosOf(query, name)) + 0.75,
  );
}

/** Null unless the query starts with a number. Words after it narrow the forms, as in "37 alola". */
function byNumber({ words: [first = '', ...words] }: Phrase, mayBeUnfinished: boolean): Species[] | null {
  if (!/^\d+$/.test(first)) return null;
  const digits = first.replace(/^0+/, '');
  const rest = phraseOf(words.join(' '));
  return rankSpecies(({ species: { dex }, english }) => {
    const fits = mayBeUnfinished ? String(dex).startsWith(digits) : String(dex) === digits;
    return fits ? lowest(english, (name) => fitOf(rest, name)) : FIT.none;
  });
}

function orNull<Item>(found: Item[]): Item[] | null {
  return found.length > 0 ? found : null;
}

/** For a picker: every species that the text may mean, best first. No text gives them all. */
export function findSpecies(text: string): Species[] {
  const query = phraseOf(text);
  if (query.joined === '') return [...allSpecies()];
  return (
    byNumber(query, true) ?? orNull(byName(query, true)) ?? rankSpecies((named) => typosFor(query, named))
  );
}

/** Every move that the text may mean, best first. No text gives them all, by name. */
export function findMoves(text: string): Move[] {
  const query = phraseOf(text);
  return orNull(rankMoves((name) => fitOf(query, name))) ?? rankMoves((name) => typosOf(query, name));
}

/** For filtering by name, number or move. A loose match counts only when neither kind has a proper one. */
export function meaningsOf(text: string): { species: Species[]; moves: Move[] } {
  const query = phraseOf(text);
  const moves = rankMoves((name) => fitOf(query, name));
  const species = byNumber(query, false) ?? orNull(byName(query, false));
  if (species || moves.length > 0) return { species: species ?? [], moves };
  const translated = orNull(byName(query, true));
  if (translated) return { species: translated, moves };
  return { species: rankSpecies((named) => typosFor(query, named), 0), moves: findMoves(text) };
}
