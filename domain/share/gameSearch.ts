import { speciesById } from '../catalog';
import type { Creature, WishFields } from '../creatures/types';
import { MAX_CHAT_MESSAGE_LENGTH } from './limits';

/** The game has no parentheses: a search is clauses joined by `&`, each of alternatives joined by `,`. */
type Clause = string[];

const STILL_TRADEABLE: Clause[] = [['!traded'], ['!shadow']];

function written(clauses: Clause[]): string {
  return [...clauses, ...STILL_TRADEABLE].map((clause) => clause.join(',')).join('&');
}

/** 3, 1, 2 and 7 as "1-3" and "7". */
function ranges(numbers: number[]): string[] {
  const all = new Set(numbers);
  const firsts = [...all].filter((number) => !all.has(number - 1)).sort((one, other) => one - other);
  return firsts.map((first) => {
    let last = first;
    while (all.has(last + 1)) last++;
    return last === first ? `${first}` : `${first}-${last}`;
  });
}

type Group<Item> = [dex: number, items: Item[]];

/** The game searches by number, so a creature's forms go together. A species this catalog lacks has no number. */
function byDex<Item extends { speciesId: number }>(items: readonly Item[]): Group<Item>[] {
  const groups = new Map<number, Item[]>();
  for (const item of items) {
    const { dex } = speciesById(item.speciesId);
    const group = groups.get(dex);
    if (group) group.push(item);
    else if (dex > 0) groups.set(dex, [item]);
  }
  return [...groups];
}

function anyOf<Item>(groups: Group<Item>[]): Clause {
  return ranges(groups.map(([dex]) => dex));
}

/** Demands the term of just those species whose every item has it. */
function demand<Item>(term: string, groups: Group<Item>[], has: (item: Item) => boolean): Clause[] {
  const exempt = groups.filter(([, items]) => !items.every(has));
  return exempt.length === groups.length ? [] : [[term, ...anyOf(exempt)]];
}

function lowestCp(wishes: WishFields[]): number {
  return Math.min(...wishes.map(({ minCp }) => minCp ?? 0));
}

/** A shiny fills any wish for its species, and so may have a lower bar than a plain one. */
function cpBars([dex, wishes]: Group<WishFields>): Clause[] {
  const forShiny = lowestCp(wishes);
  const forPlain = lowestCp(wishes.filter(({ shinyRequired }) => !shinyRequired));
  const clauses: Clause[] = [];
  if (forShiny > 0) clauses.push([`!${dex}`, `cp${forShiny}-`]);
  if (forPlain > forShiny && forPlain < Infinity) clauses.push([`!${dex}`, 'shiny', `cp${forPlain}-`]);
  return clauses;
}

/** Finds, in anyone's game, what fills these wishes by species, shininess and CP. Null if there are none. */
export function wishSearch(wishes: readonly WishFields[]): string | null {
  const groups = byDex(wishes);
  if (groups.length === 0) return null;
  return written([
    anyOf(groups),
    ...demand('shiny', groups, ({ shinyRequired }) => shinyRequired),
    ...groups.flatMap(cpBars),
  ]);
}

/** Finds these offers in their owner's game: by species and shininess, and by CP while that fits a chat message. */
export function offerSearch(offers: readonly Creature[]): string | null {
  const groups = byDex(offers);
  if (groups.length === 0) return null;
  const byKind = [
    anyOf(groups),
    ...demand('shiny', groups, ({ shiny }) => shiny),
    ...demand('!shiny', groups, ({ shiny }) => !shiny),
  ];
  const withCp = written([...byKind, ranges(offers.map(({ cp }) => cp)).map((range) => `cp${range}`)]);
  return withCp.length <= MAX_CHAT_MESSAGE_LENGTH ? withCp : written(byKind);
}
