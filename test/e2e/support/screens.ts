import { randomBytes } from 'node:crypto';

import { allSpecies } from '@sparedex/domain/catalog';
import { allCities } from '@sparedex/domain/cities/list';
import { MAX_NOTE_LENGTH, TRAINER_NAME_LENGTH } from '@sparedex/domain/limits';

import { addEntries, addWishes } from '../../../dev/demo/arrange';
import { proposeTrade } from '../../../dev/demo/trades';
import { block, say } from '../../support/chat';
import { button, db, field, heading, newTrainer, sheet, shown, tab } from './fixtures';
import { chatRow, openThread } from './messages';
import { row } from './profile';
import { resultsOf } from './search';
import { entryRows, openTool } from './storage';
import { openTrade, tradeRows } from './trades';
import { chooseFile, openImport } from './transfer';

const findLongestNamed = (items) =>
  items.reduce((longest, item) => (item.name.length > longest.name.length ? item : longest));

/** Two trainers with the longest names and fullest fields, and a trade, a thread and a block. */
export async function createLongestContent() {
  const city = findLongestNamed(allCities());
  const species = findLongestNamed(allSpecies().filter(({ tradable }) => tradable));
  const [fastMoveId] = species.fastMoveIds;
  const chargedMoveIds = species.chargedMoveIds.slice(0, 2);
  const entry = {
    speciesId: species.id,
    cp: 9999,
    level: 48.5,
    shiny: true,
    fastMoveId,
    chargedMoveIds,
    traits: ['purified', 'costume', 'background', 'dynamax', 'gigantamax'],
    gender: 'female',
    catchYear: 2016,
    note: 'W'.repeat(MAX_NOTE_LENGTH),
  };
  const wish = {
    speciesId: species.id,
    minCp: 9999,
    minLevel: 48.5,
    shinyRequired: true,
    wantedMoveIds: [fastMoveId, ...chargedMoveIds],
  };

  const createTrainer = () =>
    newTrainer({
      trainerName: randomBytes(3).toString('hex').padStart(TRAINER_NAME_LENGTH.max, 'W'),
      cityId: city.id,
      trainerLevel: 50,
    });
  const [trainer, counterpart, blocked] = await Promise.all([
    createTrainer(),
    createTrainer(),
    createTrainer(),
  ]);
  const entryIds = [];
  for (const owner of [trainer, counterpart]) {
    entryIds.push(...(await addEntries(db, owner, [entry])));
    await addWishes(db, owner, [wish]);
  }
  await proposeTrade(db, counterpart, trainer, entryIds);
  await say(db, counterpart, trainer, 'W'.repeat(80));
  await block(db, trainer, blocked);
  return { trainer, counterpart };
}

const pressButtons = async (page, ...names) => {
  for (const name of names) await button(page, name).click();
};

/** Each `open` starts on Storage. `getLandmark` locates an element that appears once the screen has loaded. */
export const TRAINER_SCREENS = {
  Storage: { open: async () => undefined, getLandmark: (page) => entryRows(page) },
  'Storage filters': { open: (page) => pressButtons(page, 'Filters'), getLandmark: sheet },
  'Storage selection': {
    open: (page) => openTool(page, 'Select'),
    getLandmark: (page) => button(page, 'Done'),
  },
  'species picker': {
    open: (page) => pressButtons(page, 'Add'),
    getLandmark: (page) => field(page, 'Search species'),
  },
  'Creature Editor': {
    open: (page) =>
      entryRows(page)
        .first()
        .click({ position: { x: 30, y: 20 } }),
    getLandmark: (page) => heading(page, 'Edit creature'),
  },
  Import: { open: openImport, getLandmark: (page) => button(page, 'Choose a file') },
  'import preview': {
    async open(page) {
      await openImport(page);
      await chooseFile(page, 'Name,CP,Level\nDragonite,3000,51\nMissingno,500,20\n');
    },
    getLandmark: (page) => button(page, 'Import 1'),
  },
  Wishlist: {
    open: (page) => tab(page, 'Wishlist').click(),
    getLandmark: (page) => field(page, 'Search wishlist'),
  },
  Search: { open: (page) => tab(page, 'Search').click(), getLandmark: resultsOf },
  'Search filters': {
    async open(page) {
      await tab(page, 'Search').click();
      await pressButtons(page, 'Filters');
    },
    getLandmark: sheet,
  },
  'Public Profile': {
    open: (page, { trainerName }) => page.goto(`/profile/${trainerName}`),
    getLandmark: (page) => page.getByRole('article'),
  },
  Share: { open: (page) => pressButtons(page, 'Share your profile'), getLandmark: sheet },
  Trades: { open: (page) => tab(page, 'Trades').click(), getLandmark: tradeRows },
  Negotiation: { open: openTrade, getLandmark: (page) => button(page, 'Accept') },
  Messages: { open: (page) => tab(page, 'Messages').click(), getLandmark: chatRow },
  thread: { open: openThread, getLandmark: (page) => page.getByRole('article') },
  Settings: { open: (page) => pressButtons(page, 'Settings'), getLandmark: (page) => row(page, 'City') },
  rename: {
    async open(page) {
      await pressButtons(page, 'Settings');
      await row(page, 'Trainer name').click();
      await field(sheet(page), 'Trainer name').fill('M'.repeat(TRAINER_NAME_LENGTH.max));
    },
    getLandmark: sheet,
  },
  'Blocked trainers': {
    open: (page) => pressButtons(page, 'Settings', 'Blocked trainers'),
    getLandmark: (page) => shown(page, 'Unblock', { exact: true }),
  },
  'What Sparedex knows': {
    open: (page) => pressButtons(page, 'Settings', 'What Sparedex knows'),
    getLandmark: (page) => heading(page, 'What Sparedex knows'),
  },
  'Delete account': {
    open: (page) => pressButtons(page, 'Settings', 'Delete account'),
    getLandmark: (page) => field(page, 'Password'),
  },
};
