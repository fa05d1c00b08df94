import { allSpecies, moveById } from '@sparedex/domain/catalog';
import { combatPower } from '@sparedex/domain/catalog/power';

export const GENIE_HEADER =
  'Index,Name,Form,Pokemon Number,Gender,CP,HP,Atk IV,Def IV,Sta IV,IV Avg,Level Min,Level Max,Quick Move,Charge Move,Charge Move 2,Scan Date,Catch Date,Weight,Height,Lucky,Shadow/Purified,Favorite,Dust,' +
  ['G', 'U', 'L']
    .flatMap((league) =>
      ['Rank %', 'Rank #', 'Stat Prod', 'Dust Cost', 'Candy Cost', 'Name', 'Form', 'Sha/Pur'].map(
        (name) => `${name} (${league})`,
      ),
    )
    .join(',');

export const CALCY_HEADER =
  'Ancestor?,Scan date,Nr,Name,Temp Evo,Gender,Nickname,Level,CP,HP,ØATT IV,ØDEF IV,ØHP IV,Fast move,Fast move (ID),Special move,Special move 2,Lucky?,Form,ShadowForm,Dynamax,Catch Date';

export type Cells = Record<string, string | number>;

/** A file with that header, from rows that name only the cells they fill. */
export function csvOf(header: string, rows: Cells[]): string {
  const columns = header.split(',');
  return [header, ...rows.map((row) => columns.map((column) => row[column] ?? '').join(','))].join('\n');
}

/** A made-up Poke Genie export with rows as long as real ones. */
export function genieExport(count: number, seed = 0): string {
  const plain = allSpecies().filter(({ name, tradable }) => tradable && !name.includes(' '));
  const rows = Array.from({ length: count }, (_, position): Cells => {
    const index = seed + position;
    const species = plain[(index * 37) % plain.length]!;
    const level = 1 + ((index * 7) % 40);
    const hidden = [index % 16, (index * 3) % 16, (index >> 4) % 16] as const;
    const ranks = GENIE_HEADER.split(',').filter((column) => column.endsWith(')'));
    return {
      ...Object.fromEntries(ranks.map((column) => [column, 1000 + (index % 3000)])),
      Index: position + 1,
      Name: species.name,
      'Pokemon Number': species.dex,
      Gender: index % 2 ? '♀' : '♂',
      CP: combatPower(species, level, hidden),
      HP: 10 + (index % 190),
      'Atk IV': hidden[0],
      'Def IV': hidden[1],
      'Sta IV': hidden[2],
      'Level Min': level.toFixed(1),
      'Level Max': level.toFixed(1),
      'Quick Move': index % 4 ? '' : moveById(species.fastMoveIds[0]!).name,
      'Charge Move': index % 4 ? '' : moveById(species.chargedMoveIds[0]!).name,
      'Scan Date': '"2025-11-02 18:40"',
      'Catch Date': `${1 + (index % 12)}/${1 + (index % 23)}/${2017 + (index % 7)}`,
      Lucky: 0,
      'Shadow/Purified': index % 13 === 12 ? 1 : 0,
    };
  });
  return csvOf(GENIE_HEADER, rows);
}
