import { moveIdsOf } from '@sparedex/domain/creatures/moves';
import { entrySchema } from '@sparedex/domain/creatures/schema';
import { readCollectionFile } from '@sparedex/domain/transfer/readFile';
import { ImportRefusal } from '@sparedex/domain/transfer/refusal';
import fc from 'fast-check';

import { genieExport } from '../../support/collectionFiles';
import { read } from './reading';

const HEADER = 'Name,CP,Level\n';
const ROW = 'Flabébé,340,12\n';
const TEN_MEGABYTES = 10 * 1024 * 1024;
const padded = (size: number) => Buffer.concat([Buffer.from(HEADER + ROW), Buffer.alloc(size, ' ')], size);

test.each([
  ['an empty file', Buffer.from(' \n'), 'This file is empty.'],
  ['a header alone', Buffer.from(HEADER), 'no rows below its header'],
  ['a file with no CP', Buffer.from('Name;Level\nMew;20'), 'no column headed CP.'],
  [
    'another kind of table',
    Buffer.from('Date,Amount\n2024-01-01,12'),
    'headed Name or Species, and none headed CP',
  ],
  ['JSON', Buffer.from('[{"name":"Mew","cp":500}]'), 'no column headed'],
  ['a workbook', Buffer.from('504b03041400060008000000210062ee9d68', 'hex'), 'save it as “CSV UTF-8”'],
  ['UTF-16', Buffer.from(`\ufeff${HEADER}${ROW}`, 'utf16le'), 'UTF-8 encoding'],
  ['Windows-1252', Buffer.from(HEADER + ROW, 'latin1'), 'UTF-8 encoding'],
  ['an open quotation mark', Buffer.from(`${HEADER}${ROW}"${ROW}${ROW}`), 'Row 3 has a quotation mark'],
  ['a byte over 10 MB', padded(TEN_MEGABYTES + 1), 'over 10 MB'],
  ['15,001 creatures', Buffer.from(HEADER + ROW.repeat(15_001)), 'more than 15,000 creatures'],
  ['15,001 rows of something else', Buffer.from(HEADER + 'x\n'.repeat(15_001)), "rows that aren't creatures"],
])('refuses %s', (_, bytes, cause) => {
  expect(() => readCollectionFile(bytes)).toThrow(ImportRefusal);
  expect(() => readCollectionFile(bytes)).toThrow(cause);
});

test('accepts a file at each limit', () => {
  expect(readCollectionFile(padded(TEN_MEGABYTES)).rows).toHaveLength(1);
  expect(read(HEADER + ROW.repeat(15_000)).rows).toHaveLength(15_000);
});

test('a damaged file is refused or gives valid entries, and nothing else happens', () => {
  const cells = genieExport(4).split(',');
  const junk = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.double().map(String),
    fc.constantFrom('"', '\n', '__proto__', 'constructor', '-1', '51', 'Mew', 'Return'),
  );
  const damaged = fc
    .array(fc.tuple(fc.nat(cells.length - 1), junk), { maxLength: 40, size: 'max' })
    .map((changes) => Buffer.from(Object.assign([...cells], Object.fromEntries(changes)).join(',')));

  fc.assert(
    fc.property(
      fc.oneof({ arbitrary: damaged, weight: 5 }, { arbitrary: fc.uint8Array(), weight: 1 }),
      (bytes) => {
        try {
          for (const { fields } of readCollectionFile(bytes).rows)
            entrySchema.validateSync({ ...fields, moveIds: moveIdsOf(fields) });
        } catch (error) {
          if (!(error instanceof ImportRefusal)) throw error;
        }
      },
    ),
    { numRuns: 300 },
  );
});
