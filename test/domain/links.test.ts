import {
  APP_LINK_BASE,
  cardLink,
  parseCardLink,
  parseLink,
  profileLink,
  signInLink,
} from '@sparedex/domain/links';
import fc from 'fast-check';

const SITE = 'https://example.com/site';

const names = fc.oneof(
  fc.stringMatching(/^[A-Za-z0-9_-]{3,20}$/),
  fc.constantFrom('profile', 'sign-in', 'card'),
);
const bases = fc.constantFrom(APP_LINK_BASE, SITE, `${SITE}/`, 'https://example.com/profile');

test.each([
  [APP_LINK_BASE, 'sparedex://profile/Mossy_1'],
  [SITE, 'https://example.com/site/profile/Mossy_1'],
  [`${SITE}/`, 'https://example.com/site/profile/Mossy_1'],
])('a profile link under %s', (base, link) => {
  expect(profileLink(base, 'Mossy_1')).toBe(link);
});

test.each([
  ['the app link', 'sparedex://profile/Mossy', 'Mossy'],
  ['a bare path', 'profile/Mossy', 'Mossy'],
  ['capitals', 'SPAREDEX://PROFILE/MOSSY', 'MOSSY'],
  ['a trailing slash', `${SITE}/profile/Mossy/`, 'Mossy'],
  ['tracking parameters', `${SITE}/profile/Mossy?utm_source=x/profile/Other&fbclid=1`, 'Mossy'],
  ['a fragment', `${SITE}/profile/Mossy#lists`, 'Mossy'],
  ['percent-encoding', `${SITE}/profile/Mossy%5Ftrail%2d1`, 'Mossy_trail-1'],
  ['a Markdown escape', `${SITE}/profile/Mossy%5C_trail\\_1`, 'Mossy_trail_1'],
  ['broken percent-encoding, left as it is', `${SITE}/profile/Mossy%E0%A`, 'Mossy%E0%A'],
])('a profile link with %s', (_, url, name) => {
  expect(parseLink(url)).toEqual({ kind: 'profile', name });
});

test.each([
  '',
  'sparedex://',
  'sparedex://profile/',
  `${SITE}/profiles/Mossy`,
  `${SITE}/profile/Mossy/more`,
  `${SITE}/sign-in?mode=signIn`,
])('"%s" is no link', (url) => {
  expect(parseLink(url)).toBeNull();
  expect(parseCardLink(url)).toBeNull();
});

test.each([
  ['nothing more', {}, null, false],
  ['a profile to return to', { profile: 'Mossy' }, 'Mossy', false],
  ['a deletion to confirm', { confirm: 'deletion' }, null, true],
  [
    'a value that looks like more parameters',
    { profile: 'a&confirm=deletion#' },
    'a&confirm=deletion#',
    false,
  ],
])('a sign-in link with %s', (_, parameters, profile, confirmsDeletion) => {
  const url = signInLink(APP_LINK_BASE, { ...parameters, oobCode: 'code' });
  expect(parseLink(url)).toEqual({ kind: 'signIn', url, profile, confirmsDeletion });
});

test('every name comes back from its links, whatever is added to them', () => {
  const additions = fc.tuple(fc.constantFrom('', '/'), fc.constantFrom('?', '#'), fc.string());
  fc.assert(
    fc.property(bases, names, additions, (base, name, added) => {
      expect(parseLink(profileLink(base, name) + added.join(''))).toEqual({ kind: 'profile', name });
      expect(parseCardLink(cardLink(base, name) + added.join(''))).toBe(name);
      expect(parseLink(cardLink(base, name))).toBeNull();
    }),
  );
});

test('any text after profile/ is read without throwing', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'%%25CE_\\/?#é') }), (text) => {
      expect(() => parseLink(`sparedex://profile/${text}`)).not.toThrow();
    }),
  );
});
