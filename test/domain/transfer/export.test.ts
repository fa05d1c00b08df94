import { allSpecies } from '@sparedex/domain/catalog';
import { toMoveset } from '@sparedex/domain/creatures/moves';
import { tradeBan } from '@sparedex/domain/creatures/trading';
import { GENDERS, TRAITS, type EntryFields } from '@sparedex/domain/creatures/types';
import { planImport } from '@sparedex/domain/transfer/plan';
import { writeCollectionFile } from '@sparedex/domain/transfer/writeFile';
import fc from 'fast-check';

import { genieExport } from '../../support/collectionFiles';
import { fieldsIn, read, stored } from './reading';

const typedIn: EntryFields = { ...fieldsIn('Name,CP,Level\nDragonite,3000,30')[0]!, importKey: null };

const anyEntry = fc
  .constantFrom(...allSpecies())
  .chain(({ id, fastMoveIds, chargedMoveIds }) =>
    fc.record<EntryFields>({
      speciesId: fc.constant(id),
      cp: fc.integer({ min: 10, max: 9999 }),
      level: fc.integer({ min: 2, max: 100 }).map((halves) => halves / 2),
      shiny: fc.boolean(),
      fastMoveId: fc.constantFrom(null, ...fastMoveIds),
      chargedMoveIds: fc.shuffledSubarray([...chargedMoveIds]).map((ids) => ids.slice(0, 2)),
      traits: fc
        .subarray([...TRAITS])
        .filter((traits) => !traits.includes('shadow') || !traits.includes('purified')),
      gender: fc.constantFrom(null, ...GENDERS),
      catchYear: fc.option(fc.integer({ min: 2016, max: 2025 })),
      note: fc
        .oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: fc.constantFrom(...`'"=+-@?,;\t\n a`) }))
        .map((note) => note.trim()),
      tradeable: fc.boolean(),
      importKey: fc.constant(null),
    }),
  )
  .map((fields) => ({ ...fields, tradeable: fields.tradeable && !tradeBan(fields) }));

function expectRoundTrip(entries: EntryFields[]) {
  const { source, rows, leftOut } = read(writeCollectionFile(stored(entries)));
  expect({ source, leftOut, adjustments: rows.flatMap(({ adjustments }) => adjustments) }).toEqual({
    source: 'sparedex',
    leftOut: [],
    adjustments: [],
  });
  expect(rows.map(({ fields }) => ({ ...fields, importKey: null }))).toEqual(entries);
}

test('any storage imports back equal', () => {
  fc.assert(fc.property(fc.array(anyEntry, { minLength: 1 }), expectRoundTrip));
});

test('every form imports back as itself, whatever its gender', () => {
  expectRoundTrip(
    allSpecies().flatMap(({ id }) =>
      [null, ...GENDERS].map((gender) => ({ ...typedIn, speciesId: id, gender })),
    ),
  );
});

test('every move imports back as itself, even on Smeargle, who knows all that share a name', () => {
  const { fastMoveIds, chargedMoveIds, id } = allSpecies().find(({ name }) => name === 'Smeargle')!;
  expectRoundTrip(
    [...fastMoveIds, ...chargedMoveIds].map((move) => ({ ...typedIn, speciesId: id, ...toMoveset([move]) })),
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\nsecond line', "'=1"])(
  'the note %j stays text in a spreadsheet',
  (note) => {
    expect(writeCollectionFile(stored([{ ...typedIn, note }]))).toContain(`,"'${note}",`);
    expectRoundTrip([{ ...typedIn, note }]);
  },
);

describe('an export of typed and scanned entries', () => {
  const scans = genieExport(3);
  const storage = stored([typedIn, typedIn, ...fieldsIn(scans)]);
  const exported = writeCollectionFile(storage);

  test('adds nothing to the storage it came from, even after edits', () => {
    const edited = storage.map((entry) => ({ ...entry, cp: 10 }));
    expect(planImport(read(exported), edited)).toMatchObject({ newRows: [], alreadyInCount: 5 });
  });

  test('brings back just the entry that was deleted', () => {
    expect(planImport(read(exported), storage.slice(1)).newRows).toMatchObject([{ row: 2 }]);
  });

  test('in another account, still knows itself and the scanner file', () => {
    const restored = stored(fieldsIn(exported), 'other');
    expect([exported, scans].flatMap((file) => planImport(read(file), restored).newRows)).toEqual([]);
  });

  test('takes a copied row as a new creature', () => {
    expect(planImport(read(`${exported}${exported.split('\n')[1]}`), storage).newRows).toMatchObject([
      { row: 7 },
    ]);
  });
});

test('an export edited to list what the game will not trade lists nothing', () => {
  const exported = writeCollectionFile(stored([{ ...typedIn, tradeable: true, traits: ['shadow'] }]));
  expect(fieldsIn(exported)).toMatchObject([{ tradeable: false }]);
});
