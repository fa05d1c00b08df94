import { formsOf } from '../catalog';
import type { Species } from '../catalog/types';
import { movesFitting, toMoveset } from '../creatures/moves';
import { tradeBan } from '../creatures/trading';
import { catchDateIn } from './catchDate';
import { genderIn, numberIn, quote } from './cells';
import { readMark, readNote, readTraits } from './details';
import { createFingerprinter, keyIn } from './fingerprint';
import { identify, type Identity } from './identity';
import { learnMoves, movesNamedIn, type NamedMove } from './moveNames';
import { remembering } from './remember';
import { provesForm, readStrength, settleLevel, type Strength } from './strength';
import type { TableRow } from './table';
import type { FileSource, ImportRow, Unreadable } from './types';

const LABEL_COLUMNS = ['species', 'pokemon', 'name', 'dex'] as const;
const MOVE_COLUMNS = ['fastMove', 'chargedMove', 'chargedMove2', 'moves'] as const;

/** Where the name leaves the form open, the CP and then the moves may settle it. */
function likeliestForm({ forms }: Identity, strength: Strength, moves: NamedMove[]): Species {
  function evidence(species: Species): number {
    const known = moves.filter(({ ids }) => movesFitting(species.id, ids).length > 0).length;
    return known + (provesForm(species, strength) ? moves.length + 1 : 0);
  }
  return forms.reduce((best, species) => (evidence(species) > evidence(best) ? species : best));
}

function speciesAdjustments(
  { forms, unmatched, traits }: Identity,
  species: Species,
  mega: boolean,
): string[] {
  if (mega) return [`A Mega is temporary: saved as ${species.name}`];
  if (unmatched)
    return [`${quote(unmatched)} saved as ${species.name}${traits.includes('costume') ? ' in costume' : ''}`];
  // "Vulpix" means the plain one, while "Giratina" could be either.
  const isPlain = species === formsOf(species.dex)[0] && !species.name.endsWith(')');
  return forms.length > 1 && !isPlain ? [`Form not given: saved as ${species.name}`] : [];
}

/** Gives the reader for one file's rows, to be called in their order. */
export function createRowReader(source: FileSource): (row: TableRow) => ImportRow | Unreadable {
  const ours = source === 'sparedex';
  const identityOf = remembering(identify);
  const movesIn = remembering(movesNamedIn);
  const dateIn = remembering(catchDateIn);
  const fingerprint = createFingerprinter();

  return ({ row, cell, overflows }) => {
    if (overflows) return { reason: 'More cells than the header has' };
    if (numberIn(cell('ancestor')) === 1) return { reason: 'An earlier scan of a creature in another row' };

    const statedGender = genderIn(cell('gender'));
    // Our export names the exact form, which a gender must not overrule.
    const identity = identityOf(
      LABEL_COLUMNS.map(cell).filter(Boolean),
      cell('form'),
      ours ? null : statedGender,
    );
    if ('reason' in identity) return identity;
    const strength = readStrength(cell);
    if ('reason' in strength) return strength;

    const { cp, levels, hidden } = strength;
    const moves = MOVE_COLUMNS.map(cell)
      .filter(Boolean)
      .flatMap((text) => movesIn(text));
    const species = likeliestForm(identity, strength, moves);
    const adjustments = speciesAdjustments(
      identity,
      species,
      identity.mega || /mega|primal/i.test(cell('calcyMega')),
    );
    const level = settleLevel(species, strength, adjustments);
    if (level === null) return { reason: `Level is empty, and no ${species.name} has CP ${cp}` };

    const { fastMoveId, chargedMoveIds } = toMoveset(learnMoves(species, moves, adjustments));
    const shiny = identity.shiny || readMark(cell, 'shiny', adjustments);
    const traits = readTraits(cell, identity.traits, adjustments);
    const gender = statedGender ?? identity.gender;
    const date = cell('catchDate');
    const caught = date ? dateIn(date) : null;
    if (date && !caught) adjustments.push(`Catch date dropped: ${quote(date)} has no possible year`);

    // What the file says, never what the catalog made of it, so that a newer catalog gives the same key.
    const facts = [
      species.dex,
      identity.words,
      cp,
      levels?.[0],
      shiny,
      traits,
      gender,
      caught?.year,
      caught?.dayAndMonth,
    ];
    // A scan is told apart by its hidden values, and may gain its moves in a later export.
    const marks =
      source === 'genie' || source === 'calcy'
        ? [numberIn(cell('hp')), hidden]
        : moves.map(({ key }) => key).sort();

    return {
      row,
      adjustments,
      fields: {
        speciesId: species.id,
        cp,
        level,
        shiny,
        fastMoveId,
        chargedMoveIds,
        traits,
        gender,
        catchYear: caught?.year ?? null,
        note: readNote(cell, adjustments),
        tradeable:
          ours && readMark(cell, 'tradeable', adjustments) && !tradeBan({ speciesId: species.id, traits }),
        importKey: keyIn(cell('key')) ?? fingerprint([...facts, ...marks]),
      },
    };
  };
}
