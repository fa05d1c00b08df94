import { buildCatalog } from '@sparedex/domain/catalog/generate/build';
import { readCatalog } from '@sparedex/domain/catalog/generate/files';
import { readGameData, type GameData } from '@sparedex/domain/catalog/generate/gameData';
import { mergeCatalog } from '@sparedex/domain/catalog/generate/merge';

const published = readCatalog();
const today = readGameData();

function refreshedAfter(change: (game: GameData) => void) {
  const game = structuredClone(today);
  change(game);
  return mergeCatalog(published, buildCatalog(game));
}

test('the committed catalog is what the generator gives', () => {
  expect(refreshedAfter(() => {})).toEqual(published);
});

test.each([
  [37, 37, 'NORMAL'],
  [10037, 37, 'ALOLA'],
  [20052, 52, 'GALARIAN'],
  [487, 487, 'ALTERED'],
  [10487, 487, 'ORIGIN'],
  [280201, 201, 'QUESTION_MARK'],
])('id %i stays dex %i, form %s', (id, dex, form) => {
  expect(published.species.find(([each]) => each === id)?.slice(1, 3)).toEqual([dex, form]);
});

test('a form listed ahead of the others takes a new id and moves none', () => {
  const { species } = refreshedAfter((game) => {
    const vulpix = game.species.find(({ key }) => key === 'VULPIX_ALOLA')!;
    game.species.push({ ...vulpix, data: { ...vulpix.data, form: 'VULPIX_PALDEA' } });
    game.formLists.find(({ number }) => number === 37)!.data.forms!.unshift({ form: 'VULPIX_PALDEA' });
  });
  expect(species.filter(([id]) => id !== 20037)).toEqual(published.species);
  expect(species.find(([id]) => id === 20037)?.[3]).toBe('Paldean Vulpix');
});

test('a species and a move that the game drops stay', () => {
  const { species, moves, names } = refreshedAfter((game) => {
    game.formLists = game.formLists.filter(({ number }) => number !== 37);
    game.moves = game.moves.filter(({ key }) => key !== 'FISSURE');
  });
  expect(species.map((row) => row.slice(0, 4))).toEqual(published.species.map((row) => row.slice(0, 4)));
  expect({ moves, names }).toEqual({ moves: published.moves, names: published.names });
});

test('a move that a species stops learning stays, as an elite move', () => {
  const { species } = refreshedAfter((game) => {
    for (const { data } of game.species.filter(({ number }) => number === 149))
      data.quickMoves = ['DRAGON_TAIL_FAST'];
  });
  const [, , , , , , ordinary, elite] = species.find(([id]) => id === 149)!;
  expect([ordinary.includes(204), elite.includes(204)]).toEqual([false, true]);
});
