import { paths } from '@sparedex/domain/documents';
import { MAX_FORMER_NAMES, TRAINER_LEVEL, TRAINER_NAME_LENGTH } from '@sparedex/domain/limits';
import { planRename } from '@sparedex/domain/profile/rename';
import { serverTimestamp } from 'firebase/firestore';

import { CITY_IDS } from '../../dev/demo/arrange';
import {
  ALLOWED,
  attempt,
  attemptTogether,
  fieldCase,
  rangeCases,
  refusals,
  REFUSED,
  shapeCases,
} from './attempt';
import { EARLIER, profile, trainer } from './world';

const { min, max } = TRAINER_NAME_LENGTH;

const signUp = (fields = {}, as = 'newcomer') => ({
  as,
  write: trainer(as, { createdAt: serverTimestamp(), ...fields }),
});
const change = (fields) => ({ write: { [paths.profile('owner')]: profile('owner', fields) } });

describe.each([
  ['a new profile', signUp],
  ['a changed profile', change],
])('%s', (_, toRequest) => {
  refusals(toRequest, [
    ...shapeCases(profile('owner')),
    ...rangeCases('trainerLevel', TRAINER_LEVEL),
    ['a city that is not on the list', { cityId: 1 }, { cityId: CITY_IDS.London }],
    ["an unknown city in a known one's document", { cityId: CITY_IDS.Portland + 1000 }],
    fieldCase('cityId', String(CITY_IDS.London), CITY_IDS.London),
    fieldCase('isPublic', 'no', false),
    ['a former name that it never had', { formerNames: ['another'] }],
    ['a creation time of its own choosing', { createdAt: new Date(EARLIER.getTime() + 1) }],
  ]);
});

describe('claiming a name', () => {
  refusals(signUp, [
    fieldCase('trainerName', 'a'.repeat(min - 1), 'a'.repeat(min)),
    fieldCase('trainerName', 'a'.repeat(max + 1), 'a'.repeat(max)),
    fieldCase('trainerName', 'Ash K9', 'Ash-K9'),
    fieldCase('trainerName', '..ash..', '__ash__'),
    fieldCase('trainerName', 'Zoë', 'Zoe'),
    fieldCase('trainerName', 'Ash\n', 'Ash'),
    fieldCase('trainerName', 1234, '1234'),
    ['a name that is taken in another case', { trainerName: 'OWNER' }, { trainerName: 'OWNER2' }],
  ]);

  const claim = paths.name('newcomer');
  refusals(
    ({ given, write }) => ({ as: 'newcomer', given, write: { ...signUp().write, ...write } }),
    [
      ['a claim for someone else', { write: { [claim]: { ownerId: 'another' } } }],
      ['a claim with a role', { write: { [claim]: { ownerId: 'newcomer', role: 'admin' } } }],
      ['a second name', { write: { [paths.name('spare')]: { ownerId: 'newcomer' } } }],
      ["a deleted account's new profile", { given: { [paths.deletion('newcomer')]: {} } }],
    ],
  );

  refusals(
    ({ holder }) => ({ ...change({}), given: { [paths.name('owner')]: holder } }),
    [
      ['a profile whose name is unclaimed', { holder: null }, { holder: { ownerId: 'owner' } }],
      [
        "a profile under someone else's name",
        { holder: { ownerId: 'another' } },
        { holder: { ownerId: 'owner' } },
      ],
    ],
  );

  // Each half of a sign-up guards itself, even where the other half is already there.
  const [own, name] = [paths.profile('owner'), paths.name('owner')];
  refusals(
    ({ as }) => ({ as, given: { [own]: null }, ...change({ createdAt: serverTimestamp() }) }),
    [['a profile made by someone else', { as: 'another' }]],
  );
  refusals(
    ({ ownerId = 'owner' }) => ({ given: { [name]: null }, write: { [name]: { ownerId } } }),
    [['a name that leads to someone else', { ownerId: 'another' }]],
  );

  test('of several trainers who claim a name at once, exactly one gets it', async () => {
    const racers = ['Red', 'RED', 'red', 'rEd'].map((trainerName, index) =>
      signUp({ trainerName }, `racer${index}`),
    );
    expect((await attemptTogether(racers)).sort()).toEqual([ALLOWED, REFUSED, REFUSED, REFUSED]);
  });
});

describe('renaming', () => {
  const FULL = Array.from({ length: MAX_FORMER_NAMES }, (_, index) => `former${index}`);
  const names = (list, data) => Object.fromEntries(list.map((name) => [paths.name(name), data]));

  const rename = ({ before = [], to = 'Fresh', formerNames = [], claim = true, release = [] }) => ({
    given: { ...trainer('owner', { formerNames: before }), ...names(before, { ownerId: 'owner' }) },
    write: {
      ...change({ trainerName: to, formerNames }).write,
      ...names(claim ? [to] : [], { ownerId: 'owner' }),
      ...names(release, null),
    },
  });

  refusals(rename, [
    ['holding on to a dropped name', {}, { release: ['owner'] }],
    [
      'releasing a name that it keeps',
      { formerNames: ['owner'], release: ['owner'] },
      { formerNames: ['owner'] },
    ],
    ["another trainer's name", { to: 'Another', release: ['owner'] }, { release: ['owner'] }],
    ['a former name twice', { formerNames: ['owner', 'owner'] }, { formerNames: ['owner'] }],
    [
      'its own name as a former one',
      { to: 'Owner', claim: false, formerNames: ['owner'] },
      { to: 'Owner', claim: false },
    ],
    [
      'one former name too many',
      { before: FULL, formerNames: [...FULL, 'owner'] },
      { before: FULL.slice(1), formerNames: [...FULL.slice(1), 'owner'] },
    ],
    [
      'dropping two names and releasing one',
      { before: ['former'], release: ['former'] },
      { before: ['former'], release: ['former'], formerNames: ['owner'] },
    ],
  ]);

  test.each(
    ['Fresh', 'OWNER', 'Former0', 'Former1'].flatMap((to) => [
      [to, true],
      [to, false],
    ]),
  )("allows the app's plan for %s, keeping old links: %s", async (to, keep) => {
    const plan = planRename(profile('owner', { formerNames: FULL }), to, keep);
    expect(await attempt(rename({ before: FULL, to, ...plan }))).toBe(ALLOWED);
  });

  refusals(
    ({ as }) => ({ as, given: names(['stray'], { ownerId: 'owner' }), write: names(['stray'], null) }),
    [["releasing another trainer's name", { as: 'another' }]],
  );
});
