import { allSpecies, speciesById } from '@sparedex/domain/catalog';
import { tradeBan } from '@sparedex/domain/creatures/trading';
import { GENDERS, TRAITS } from '@sparedex/domain/creatures/types';
import { paths } from '@sparedex/domain/documents';
import {
  CATCH_YEAR,
  CP,
  LEVEL,
  MAX_CHARGED_MOVES,
  MAX_IMPORT_KEY_LENGTH,
  MAX_NOTE_LENGTH,
  WRITES_PER_BATCH,
} from '@sparedex/domain/limits';

import { ALLOWED, attempt, fieldCase, rangeCases, refusals, REFUSED } from './attempt';
import { DRAGONITE, entry, MEW, species, stored, tombstone, wish } from './world';

const { fastMoveIds, chargedMoveIds } = speciesById(DRAGONITE);
const [fast, secondFast] = fastMoveIds;
const [charged] = chargedMoveIds;
const [VINE_WHIP, SOLAR_BEAM] = [214, 116];
const fullSlots = chargedMoveIds.slice(0, MAX_CHARGED_MOVES);
const overfullSlots = chargedMoveIds.slice(0, MAX_CHARGED_MOVES + 1);

const lengthCase = (field, letter, max) => [
  `a ${field} of ${max + 1} × ${letter}`,
  { [field]: letter.repeat(max + 1) },
  { [field]: letter.repeat(max / letter.length) },
];

describe('an entry', () => {
  const path = paths.item('entries', 'one');
  const save = (fields) => ({ write: { [path]: entry(fields) } });

  refusals(save, [
    ...rangeCases('cp', CP),
    ...rangeCases('level', LEVEL),
    ...rangeCases('catchYear', CATCH_YEAR),
    fieldCase('cp', null, CP.min),
    ['a level that is no number', { level: NaN }],
    fieldCase('shiny', 1, true),
    fieldCase('tradeable', 'no', false),
    ...GENDERS.map((gender) => fieldCase('gender', gender.toUpperCase(), gender)),
    ...['a', '竜', '🐉'].map((letter) => lengthCase('note', letter, MAX_NOTE_LENGTH)),
    fieldCase('note', { latitude: 45.52 }, 'Raid catch'),
    lengthCase('importKey', 'a', MAX_IMPORT_KEY_LENGTH),
    fieldCase('importKey', ['key'], 'key'),

    ["another species' fast move", { fastMoveId: VINE_WHIP }, { fastMoveId: fast }],
    ['a charged move as the fast one', { fastMoveId: charged }, { fastMoveId: fast }],
    ["another species' charged move", { chargedMoveIds: [SOLAR_BEAM] }, { chargedMoveIds: [charged] }],
    ['a fast move as a charged one', { chargedMoveIds: [fast] }, { chargedMoveIds: [charged] }],
    ['a charged move twice', { chargedMoveIds: [charged, charged] }, { chargedMoveIds: fullSlots }],
    ['a charged move too many', { chargedMoveIds: overfullSlots }, { chargedMoveIds: fullSlots }],
    fieldCase('chargedMoveIds', '', []),

    fieldCase('traits', ['mega'], ['costume']),
    fieldCase('traits', ['costume', 'costume'], ['costume', 'background']),
    fieldCase('traits', {}, []),
    [
      'shadow and purified at once',
      { tradeable: false, traits: ['shadow', 'purified'] },
      { tradeable: false, traits: ['shadow'] },
    ],
    ["listing a species that the game won't trade", { speciesId: MEW }, { speciesId: MEW, tradeable: false }],
    ['a lock of its own making', { lockedInNegotiationId: 'trade' }],
  ]);

  test.each(TRAITS)('%s can be stored, and listed only if the game trades it', async (trait) => {
    const creature = { speciesId: DRAGONITE, traits: [trait] };
    expect(await attempt(save({ ...creature, tradeable: false }))).toBe(ALLOWED);
    expect(await attempt(save(creature))).toBe(tradeBan(creature) ? REFUSED : ALLOWED);
  });

  const locked = { lockedInNegotiationId: 'trade' };
  refusals(
    ({ was = entry(), becomes = entry() }) => ({
      given: { [path]: stored(was) },
      write: { [path]: becomes },
    }),
    [
      ['locking itself', { becomes: entry(locked) }],
      ['unlocking itself', { was: entry(locked) }],
      [
        'an edit while locked',
        { was: entry(locked), becomes: entry({ ...locked, cp: 10 }) },
        { becomes: entry({ cp: 10 }) },
      ],
      ['a deletion while locked', { was: entry(locked), becomes: tombstone() }, { becomes: tombstone() }],
      [
        'coming back after it was traded away',
        { was: tombstone({ tradedAway: true }) },
        { was: tombstone() },
      ],
      [
        'forgetting that it was traded away',
        { was: tombstone({ tradedAway: true }), becomes: tombstone() },
        { was: tombstone(), becomes: tombstone() },
      ],
    ],
  );

  test('a full batch of the fullest edits, each of another species, is within the limits on rules', async () => {
    const request = { given: {}, write: {} };
    for (const kind of allSpecies().slice(0, WRITES_PER_BATCH)) {
      const fullest = entry({
        speciesId: kind.id,
        fastMoveId: kind.fastMoveIds[0],
        chargedMoveIds: kind.chargedMoveIds.slice(0, MAX_CHARGED_MOVES),
        traits: TRAITS.filter((trait) => !tradeBan({ speciesId: kind.id, traits: [trait] })),
        gender: GENDERS[0],
        catchYear: CATCH_YEAR.min,
        importKey: 'key',
      });
      const at = paths.item('entries', String(kind.id));
      Object.assign(request.given, species(kind.id), { [at]: stored(entry()) });
      request.write[at] = fullest;
    }
    expect(await attempt(request)).toBe(ALLOWED);
  });
});

describe('a wish', () => {
  const moves = (name, refused, allowed) => [name, { wantedMoveIds: refused }, { wantedMoveIds: allowed }];
  refusals(
    (fields) => ({ write: { [paths.item('wishlist', 'one')]: wish(fields) } }),
    [
      ...rangeCases('minCp', CP),
      ...rangeCases('minLevel', LEVEL),
      fieldCase('shinyRequired', 'yes', true),
      fieldCase('wantedMoveIds', null, []),
      moves("another species' move", [SOLAR_BEAM], [charged]),
      moves('a move twice', [charged, charged], fullSlots),
      moves('two fast moves', [fast, secondFast], [fast, charged]),
      moves('a charged move too many', overfullSlots, [fast, ...fullSlots]),
    ],
  );
});
