import { allMoves, moveById } from '../catalog';
import { ELEMENT_TYPES, type Move, type Species } from '../catalog/types';
import { typeLabel } from '../creatures/describe';
import { fitsSlots, movesFitting } from '../creatures/moves';
import { fold } from '../text';
import { quote } from './cells';

/** A move as a file names it, and every catalog move that goes by that name. */
export interface NamedMove {
  text: string;
  key: string;
  ids: number[];
}

/** What files add after a move's name: Hidden Power's type, Techno Blast's drive, or a remark. */
const SUFFIX = new RegExp(
  `(${[...ELEMENT_TYPES, 'burn', 'chill', 'douse', 'shock', 'elite', 'legacy'].join('|')})$`,
);

let idsByKey: Map<string, number[]> | undefined;

function moveKey(name: string): string {
  return fold(name.replace(/\+/g, 'plus')).replace(/ /g, '').replace('vicegrip', 'visegrip');
}

function nameWithType({ name, type }: Move): string {
  return `${name} (${typeLabel(type)})`;
}

function indexMoves(): Map<string, number[]> {
  const index = new Map<string, number[]>();
  for (const move of allMoves()) {
    for (const key of [move.name, nameWithType(move)].map(moveKey))
      index.set(key, [...(index.get(key) ?? []), move.id]);
  }
  return index;
}

/** A cell may list several moves, such as "Counter / Cross Chop". */
export function movesNamedIn(cell: string): NamedMove[] {
  const index = (idsByKey ??= indexMoves());
  return cell
    .split(/[/,;|&·\n]|\s\+\s/)
    .map((text) => ({ text: text.trim(), key: moveKey(text) }))
    .filter(({ key }) => key !== '')
    .map(({ text, key }) => ({ text, key, ids: index.get(key) ?? index.get(key.replace(SUFFIX, '')) ?? [] }));
}

/** The named moves that the species can know and has room for. `adjustments` gets a line for each other. */
export function learnMoves(species: Species, named: NamedMove[], adjustments: string[]): number[] {
  const learnt: number[] = [];
  for (const { text, ids } of named) {
    const [id] = movesFitting(species.id, ids);
    if (id === undefined) adjustments.push(`Move dropped: ${species.name} has none called ${quote(text)}`);
    else if (learnt.includes(id)) continue;
    else if (fitsSlots([...learnt, id])) learnt.push(id);
    else adjustments.push(`Move dropped: ${quote(text)} is one ${moveById(id).kind} move too many`);
  }
  return learnt;
}

/** A name that reads back as this very move: with its type, where the species has two of that name. */
export function distinctMoveName(speciesId: number, moveId: number): string {
  const move = moveById(moveId);
  const namesakes = movesNamedIn(move.name).flatMap(({ ids }) => ids);
  return movesFitting(speciesId, namesakes).length > 1 ? nameWithType(move) : move.name;
}
