import { MAX_FORMER_NAMES } from '@sparedex/domain/limits';
import { planRename } from '@sparedex/domain/profile/rename';
import { isTrainerName } from '@sparedex/domain/profile/schema';
import fc from 'fast-check';

const profileOf = (trainerName: string, formerNames: string[]) => ({
  trainerName,
  formerNames,
  cityId: 1,
  trainerLevel: null,
  isPublic: true,
});

test.each([
  ['abc', 'ab'],
  ['a'.repeat(20), 'a'.repeat(21)],
  ['Mossy_Trail', 'Mossy Trail'],
  ['Zoe-7', 'Zoë-7'],
  ['__ash__', '../ash'],
  ['ash', 'ash\n'],
])('%j is a trainer name and %j is not', (allowed, refused) => {
  expect([allowed, refused].map(isTrainerName)).toEqual([true, false]);
});

test.each([
  ['keeping links holds the old name', [], 'Fern', true, { formerNames: ['moss'], claim: true, release: [] }],
  [
    'dropping links releases it',
    ['elm'],
    'Fern',
    false,
    { formerNames: ['elm'], claim: true, release: ['moss'] },
  ],
  [
    'a change of case claims and releases nothing',
    [],
    'MOSS',
    false,
    { formerNames: [], claim: false, release: [] },
  ],
  [
    'a former name is taken back',
    ['elm', 'oak'],
    'Elm',
    true,
    { formerNames: ['oak', 'moss'], claim: false, release: [] },
  ],
  [
    'a fourth kept name releases the oldest',
    ['elm', 'oak', 'yew'],
    'Fern',
    true,
    { formerNames: ['oak', 'yew', 'moss'], claim: true, release: ['elm'] },
  ],
])('%s', (_, formerNames, newName, keepOldLinks, plan) => {
  expect(planRename(profileOf('Moss', formerNames), newName, keepOldLinks)).toEqual(plan);
});

test('after any renames, a trainer holds exactly the names on their profile', () => {
  const rename = fc.tuple(fc.constantFrom('Moss', 'moss', 'Elm', 'Oak', 'Yew', 'Fern', 'FERN'), fc.boolean());
  fc.assert(
    fc.property(fc.array(rename, { maxLength: 20 }), (renames) => {
      let profile = profileOf('Moss', []);
      let held = ['moss'];
      for (const [name, keepOldLinks] of renames) {
        const { formerNames, claim, release } = planRename(profile, name, keepOldLinks);
        profile = profileOf(name, formerNames);
        held = [...held.filter((each) => !release.includes(each)), ...(claim ? [name.toLowerCase()] : [])];
        expect([...held].sort()).toEqual([...formerNames, name.toLowerCase()].sort());
        expect(formerNames.length).toBeLessThanOrEqual(MAX_FORMER_NAMES);
        // The rules allow no more.
        expect(release.length).toBeLessThanOrEqual(1);
      }
    }),
  );
});
