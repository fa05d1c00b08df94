import { distance } from 'fastest-levenshtein';
import { foldName } from './names';

/** A name or a query, prepared for comparing. */
export interface Phrase {
  words: string[];
  /** The words run together, so that "hooh" finds Ho-Oh and "mew two" finds Mewtwo. */
  joined: string;
  /** A bit for each letter in it, which rules out most names before any text is compared. */
  letters: number;
}

/** How well a query fits a name, best first. */
export const FIT = { exact: 0, start: 1, wordStarts: 2, inside: 3, none: Infinity } as const;

const MIN_LETTERS_FOR_A_TYPO = 4;
const MIN_LETTERS_FOR_TWO_TYPOS = 7;

export function phraseOfWords(words: string[]): Phrase {
  const joined = words.join('');
  let letters = 0;
  for (let at = 0; at < joined.length; at++) letters |= 1 << (joined.charCodeAt(at) % 32);
  return { words, joined, letters };
}

export function phraseOf(text: string): Phrase {
  return phraseOfWords(foldName(text).split(' '));
}

function lacksMoreLettersThan(allowed: number, query: Phrase, name: Phrase): boolean {
  let lacking = query.letters & ~name.letters;
  for (let cleared = 0; cleared < allowed; cleared++) lacking &= lacking - 1;
  return lacking !== 0;
}

function typosAllowedIn(typed: string): number {
  return Number(typed.length >= MIN_LETTERS_FOR_A_TYPO) + Number(typed.length >= MIN_LETTERS_FOR_TWO_TYPOS);
}

/** Whether each word of the query has a word of the name to itself. Long words choose first. */
function pairsUp(query: Phrase, name: Phrase, fits: (typed: string, word: string) => boolean): boolean {
  if (!query.words.every((typed) => name.words.some((word) => fits(typed, word)))) return false;
  const free = [...name.words];
  return [...query.words]
    .sort((one, other) => other.length - one.length)
    .every((typed) => {
      const position = free.findIndex((word) => fits(typed, word));
      return position >= 0 && free.splice(position, 1).length > 0;
    });
}

export function fitOf(query: Phrase, name: Phrase): number {
  if (query.letters & ~name.letters) return FIT.none;
  const position = name.joined.indexOf(query.joined);
  if (position === 0) return name.joined === query.joined ? FIT.exact : FIT.start;
  if (name.words.length > 1 && pairsUp(query, name, (typed, word) => word.startsWith(typed)))
    return FIT.wordStarts;
  return position > 0 && name.words.some((word) => word.includes(query.joined)) ? FIT.inside : FIT.none;
}

function swapsTwoLetters(typed: string, word: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  return (
    typed[at] === word[at + 1] && typed[at + 1] === word[at] && typed.slice(at + 2) === word.slice(at + 2)
  );
}

function editsBetween(typed: string, word: string): number {
  const edits = distance(typed, word);
  return edits === 2 && swapsTwoLetters(typed, word) ? 1 : edits;
}

/** A word that is still being typed counts half a typo more than a whole one. */
function typosIn(typed: string, word: string): number {
  if (word.startsWith(typed)) return 0;
  const allowed = typosAllowedIn(typed);
  if (allowed === 0 || typed.length - word.length > allowed) return FIT.none;
  const inWhole = word.length - typed.length > allowed ? FIT.none : editsBetween(typed, word);
  if (inWhole <= allowed) return inWhole;
  return editsBetween(typed, word.slice(0, typed.length)) === 1 ||
    distance(typed, word.slice(0, typed.length + 1)) === 1
    ? 1.5
    : FIT.none;
}

/** How many typos the query would hold if it meant this name. */
export function typosOf(query: Phrase, name: Phrase): number {
  if (lacksMoreLettersThan(typosAllowedIn(query.joined), query, name)) return FIT.none;
  const asOneWord = typosIn(query.joined, name.joined);
  if (name.words.length === 1 || query.words.length > name.words.length) return asOneWord;
  let wordByWord = 0;
  for (const typed of query.words) wordByWord += lowest(name.words, (word) => typosIn(typed, word));
  return Math.min(asOneWord, wordByWord);
}

export function lowest<Item>(items: readonly Item[], score: (item: Item) => number): number {
  return Math.min(...items.map(score));
}

/** The items that score within `spread` of the best, lowest first, ties in their given order. */
export function ranked<Item>(
  items: readonly Item[],
  scoreOf: (item: Item) => number,
  spread: number = Infinity,
): Item[] {
  const scored = items
    .map((item, position) => ({ item, position, score: scoreOf(item) }))
    .filter(({ score }) => score < FIT.none)
    .sort((one, other) => one.score - other.score || one.position - other.position);
  const limit = (scored[0]?.score ?? 0) + spread;
  return scored.filter(({ score }) => score <= limit).map(({ item }) => item);
}
