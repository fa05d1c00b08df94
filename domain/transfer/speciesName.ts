import { CREATURE_NAMES, foldName } from '../catalog/names';

const MAX_WORDS_IN_A_NAME = 3;

/** Other spellings of the words in the catalog's form names. */
const SYNONYMS = new Map(
  Object.entries({
    alola: 'alolan',
    dalola: 'alolan',
    galar: 'galarian',
    hisui: 'hisuian',
    paldea: 'paldean',
    armor: 'armored',
    armoured: 'armored',
    pompom: 'pom',
    pokeball: 'ball',
    standard: 'normal',
    roaming: 'normal',
    kanto: 'normal',
    kantonian: 'normal',
    primal: 'mega',
    gmax: 'gigantamax',
  }),
);

const FILLER = /^(|forme?|mode|style|size|breed|cloak|drive|trim|pattern|flower|plumage|of|de)$/;

let dexesByName: Map<string, number[]> | undefined;

/** English comes first, so that it wins where another language gives its name to another creature. */
function indexNames(): Map<string, number[]> {
  const index = new Map<string, number[]>();
  function add(dex: number, name: string): void {
    const key = foldName(name).replace(/ /g, '');
    index.set(key, [...(index.get(key) ?? []).filter((other) => other !== dex), dex]);
    if (/[♀♂]/.test(name)) add(dex, name.slice(0, -1));
  }
  for (const [dex, english] of CREATURE_NAMES) add(dex, english);
  for (const [dex, , ...translations] of CREATURE_NAMES) translations.forEach((name) => add(dex, name));
  return index;
}

export function formWords(text: string): string[] {
  return foldName(text)
    .split(' ')
    .filter((word) => !FILLER.test(word))
    .map((word) => SYNONYMS.get(word) ?? word);
}

interface SplitName {
  /** The creatures that go by the name: none when it is unknown, and two for a plain "Nidoran". */
  dexes: number[];
  /** The words around the name, such as "alolan" and "shadow". */
  extras: string[];
}

/** Finds a creature's name, in any catalog language, among the words of a cell. */
export function splitName(text: string): SplitName {
  dexesByName ??= indexNames();
  const words = foldName(text).split(' ');
  for (let length = MAX_WORDS_IN_A_NAME; length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const dexes = dexesByName.get(words.slice(start, start + length).join(''));
      if (dexes) {
        words.splice(start, length);
        return { dexes, extras: formWords(words.join(' ')) };
      }
    }
  }
  return { dexes: [], extras: formWords(text) };
}
