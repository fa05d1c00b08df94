import { fold } from '../text';
import table from './data/cities.json';
import names from './data/names.json';
import { areaWordsAt, cityAt, FIELD, LINE, unpack, unpackNumber, type NameShelves } from './format';
import type { City } from './types';

interface Hit {
  position: number;
  /** Ten more for ten times the people. */
  weight: number;
}

const shelves: NameShelves = names;

/** A name typed in full beats the start of a name up to thirty times its size: "bath" is Bath, not Bathinda. */
const WHOLE_NAME = 15;
/** In "san j", the last word is more likely the rest of a name than the start of a region. */
const UNFINISHED_AREA = -25;
/** More than the places that share any one name. */
const MAX_HITS = 200;
const MAX_WORDS = 12;

function linesStarting(start: string): Hit[] {
  const shelf = shelves[start.charAt(0)] ?? '';
  const hits: Hit[] = [];
  let at = shelf.indexOf(LINE + start);
  while (at >= 0 && hits.length < MAX_HITS) {
    const end = shelf.indexOf(LINE, at + 1);
    const [, position, weight] = unpack(shelf.slice(at + 1, end));
    hits.push({ position: unpackNumber(position), weight: unpackNumber(weight) });
    at = shelf.indexOf(LINE + start, end);
  }
  return hits;
}

function weighted(hits: Hit[], extra: number): Hit[] {
  return hits.map(({ position, weight }) => ({ position, weight: weight + extra }));
}

function within(hits: Hit[], words: string[]): Hit[] {
  return hits.flatMap((hit) => {
    const area = `${areaWordsAt(table, hit.position)} `;
    if (!words.every((word) => area.includes(` ${word}`))) return [];
    return weighted([hit], words.every((word) => area.includes(` ${word} `)) ? 0 : UNFINISHED_AREA);
  });
}

/** Cities for what a trainer has typed so far: a name, and perhaps its region or country after it. */
export function findCities(text: string, limit = 20): City[] {
  const typed = fold(text);
  const words = typed.split(' ');
  if (typed === '' || words.length > MAX_WORDS) return [];

  const hits = words.flatMap((_, last) => {
    const name = words.slice(0, last + 1).join(' ');
    const whole = weighted(linesStarting(name + FIELD), WHOLE_NAME);
    return name === typed
      ? [...whole, ...linesStarting(name)]
      : within([...whole, ...linesStarting(`${name} `)], words.slice(last + 1));
  });
  hits.sort((one, other) => other.weight - one.weight || one.position - other.position);

  const positions = [...new Set(hits.map((hit) => hit.position))];
  return positions.slice(0, limit).map((position) => cityAt(table, position));
}
