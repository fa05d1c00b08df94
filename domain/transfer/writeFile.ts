import Papa from 'papaparse';

import { speciesById } from '../catalog';
import { GENDER_LABELS, TRAIT_LABELS } from '../creatures/describe';
import { TRAITS, type Entry } from '../creatures/types';
import { HEADERS } from './columns';
import { FORMULA_START } from './details';
import { keyOf } from './fingerprint';
import { distinctMoveName } from './moveNames';
import { remembering } from './remember';

/** Without it, Excel reads UTF-8 as the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';

type ExportColumn = [header: string, valueOf: (entry: Entry) => string | number | null];

function mark(on: boolean): string {
  return on ? 'Yes' : 'No';
}

/** A storage as CSV, which `readCollectionFile` reads back equal. */
export function writeCollectionFile(storage: readonly Entry[]): string {
  const moveName = remembering((speciesId: number, moveId?: number | null) =>
    moveId ? distinctMoveName(speciesId, moveId) : '',
  );
  const columns: ExportColumn[] = [
    [HEADERS.species[0], ({ speciesId }) => speciesById(speciesId).name],
    [HEADERS.dex[0], ({ speciesId }) => speciesById(speciesId).dex],
    [HEADERS.cp[0], ({ cp }) => cp],
    [HEADERS.level[0], ({ level }) => level],
    [HEADERS.shiny[0], ({ shiny }) => mark(shiny)],
    [HEADERS.fastMove[0], ({ speciesId, fastMoveId }) => moveName(speciesId, fastMoveId)],
    [HEADERS.chargedMove[0], ({ speciesId, chargedMoveIds }) => moveName(speciesId, chargedMoveIds[0])],
    [HEADERS.chargedMove2[0], ({ speciesId, chargedMoveIds }) => moveName(speciesId, chargedMoveIds[1])],
    [HEADERS.tradeable[0], ({ tradeable }) => mark(tradeable)],
    ...TRAITS.map((trait): ExportColumn => [
      TRAIT_LABELS[trait],
      ({ traits }) => mark(traits.includes(trait)),
    ]),
    [HEADERS.gender[0], ({ gender }) => gender && GENDER_LABELS[gender]],
    [HEADERS.catchDate[0], ({ catchYear }) => catchYear],
    [HEADERS.note[0], ({ note }) => note],
    [HEADERS.key[0], keyOf],
  ];
  const rows = [
    columns.map(([header]) => header),
    ...storage.map((entry) => columns.map(([, valueOf]) => valueOf(entry))),
  ];
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
}
