import { createDrafts } from '@/store/drafts';

import { MemoryStorage } from '../support/memoryStorage';

/** As version 1 saves it. Every later release must open this. */
const DRAFT = {
  id: '0b6f4a52-9d0e-4f0b-8a55-3c1d2e7f9a10',
  counterpart: { id: 'bob', trainerName: 'Bob' },
  items: [
    {
      entryId: 'entry-1',
      ownerId: 'bob',
      creature: {
        speciesId: 149,
        cp: 3000,
        level: 30.5,
        shiny: true,
        fastMoveId: 204,
        chargedMoveIds: [83],
        traits: ['costume'],
        gender: null,
        catchYear: null,
      },
    },
  ],
  updatedAt: 1000,
};

const holding = (draft) => JSON.stringify({ version: 1, state: { drafts: [draft] } });

async function draftsIn(storage) {
  const { state } = createDrafts({ storage });
  await state.loaded;
  return state.getState().drafts;
}

test.each([
  ['a draft of version 1 opens whole', holding(DRAFT), [DRAFT]],
  ['text that was cut short opens as no drafts', holding(DRAFT).slice(0, 80), []],
  [
    'an item without its creature opens as no drafts',
    holding({ ...DRAFT, items: [{ entryId: 'a', ownerId: 'bob' }] }),
    [],
  ],
])('%s', async (_, text, drafts) => {
  expect(await draftsIn(new MemoryStorage({ drafts: text }))).toEqual(drafts);
});

const FOR_EVE = { ...DRAFT, counterpart: { id: 'eve', trainerName: 'Eve' } };
const EDITED = { ...DRAFT, id: 'edited' };

test.each([
  ['for another trainer joins the saved one', FOR_EVE, [FOR_EVE, DRAFT]],
  ['for the same trainer replaces it', EDITED, [EDITED]],
  ['without items removes it', { ...DRAFT, items: [] }, []],
])('a draft %s, even before that has been read', async (_, draft, drafts) => {
  const storage = new MemoryStorage({ drafts: holding(DRAFT) });
  await createDrafts({ storage }).save(draft);
  expect(await draftsIn(storage)).toEqual(drafts);
});
