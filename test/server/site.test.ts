import { createHash } from 'node:crypto';

import { paths } from '@sparedex/domain/documents';
import { WORDING } from '@sparedex/domain/wording';

import { openSite, SITE_URL } from '../support/site';
import { addresses } from '../support/stack';

const { db, get, trainerWith } = openSite();

const MARKUP = '"><script>alert(1)</script>';
const textOf = ({ body }) => body.split('<body>')[1].replace(/(<[^>]*>|\s)+/g, ' ');

let mossy;
beforeAll(async () => {
  mossy = await trainerWith(
    { trainerName: 'Mossy_1', trainerLevel: 44, formerNames: ['oldmoss'] },
    [
      { shiny: true, cp: 1500, fastMoveId: 204, chargedMoveIds: [277], traits: ['costume'], note: MARKUP },
      { speciesId: 25, lockedInNegotiationId: 'trade-1' },
      { speciesId: 150, shiny: true, tradeable: false, note: 'Not for anyone' },
    ],
    [
      { speciesId: 94, minLevel: 30 },
      { speciesId: 1, deleted: true },
    ],
  );
});

describe('a profile page', () => {
  test('shows the trainer, the counts and both lists', async () => {
    const page = await get('/profile/Mossy_1');
    expect(page.status).toBe(200);
    for (const part of [
      'Mossy_1 Portland, Oregon · Level 44',
      'For trade 2 Shiny 1 Wanted 1',
      'Dragonite #149 Shiny CP 1500 · Level 30 Dragon Breath Outrage Costume',
      'Pikachu #025 CP 3000 · Level 30 Reserved',
      'Gengar #094 Level 30+',
      'Updated ',
      WORDING.disclaimer,
    ])
      expect(textOf(page)).toContain(part);
    expect(page.body.match(/href="sparedex:\/\/profile\/Mossy_1"/g)).toHaveLength(2);
  });

  test('holds nothing unlisted, and no ids', async () => {
    const { body } = await get('/profile/Mossy_1');
    for (const secret of ['Mewtwo', 'Not for anyone', 'Bulbasaur', 'trade-1', mossy.id])
      expect(body).not.toContain(secret);
  });

  test('dates itself by what is listed alone', async () => {
    await trainerWith(
      { trainerName: 'Quiet' },
      [{ editedAt: Date.UTC(2024, 0, 1) }, { tradeable: false }],
      [{ editedAt: Date.UTC(2024, 5, 1) }],
    );
    expect((await get('/profile/Quiet')).body).toMatch(/<time datetime="2024-06-01T/i);
  });

  test('describes itself to chat apps', async () => {
    const { body } = await get('/profile/mossy_1?q=pika');
    expect(body).toContain('property="og:title" content="Mossy_1 trades in Portland, Oregon"');
    expect(body).toContain('property="og:description" content="2 for trade · 1 shiny · 1 wanted"');
    expect(body).toContain(`property="og:url" content="${SITE_URL}/profile/Mossy_1"`);
    expect(body).toContain(`property="og:image" content="${SITE_URL}/card/Mossy_1.png?v=`);
  });

  test.each([
    '/profile/MOSSY_1',
    // A proxy in front of the function may keep the path prefix of SITE_URL.
    '/site/profile/Mossy_1',
    '/Profile/mossy_1/',
    '/profile/Mossy%5C_1',
    '/profile/Mossy_1?utm_source=chat&list=x&after=%',
  ])('opens at %s', async (url) => {
    expect(textOf(await get(url))).toMatch(/Mossy_1 .* Dragonite .* Gengar/);
  });

  test('keeps markup in a note or a search as text', async () => {
    const escaped = '&quot;>&lt;script>alert(1)&lt;/script>';
    const withNote = await get('/profile/Mossy_1');
    const withSearch = await get(`/profile/Mossy_1?q=${encodeURIComponent(MARKUP)}`);
    expect(withNote.body).toContain(`>${escaped}</p>`);
    expect(withSearch.body).toContain(`value="${escaped}"`);
    expect(withNote.body + withSearch.body).not.toContain('<script');
  });

  test('allows its own styles and nothing else', async () => {
    const { headers, body } = await get('/profile/Mossy_1');
    const digest = createHash('sha256')
      .update(/<style>(.*)<\/style>/s.exec(body)[1])
      .digest('base64');
    expect(headers['Content-Security-Policy']).toBe(
      `default-src 'none'; style-src 'sha256-${digest}'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
    );
  });
});

describe('privacy', () => {
  test.each([
    ['going private', 'Hider', (profile) => profile.update({ isPublic: false })],
    ['deleting the account', 'Leaver', (profile) => profile.delete()],
  ])('after %s, every address answers as an unknown name does', async (_, name, hide) => {
    const { id } = await trainerWith({ trainerName: name, formerNames: [`ex${name.toLowerCase()}`] }, [{}]);
    const getAll = () =>
      Promise.all([`/profile/${name}`, `/card/${name}.png`, `/profile/ex${name}`].map((url) => get(url)));
    expect((await getAll()).map(({ status }) => status)).toEqual([200, 200, 302]);

    await hide(db.doc(paths.profile(id)));
    const unknown = await get('/profile/Nobody');
    expect(unknown.status).toBe(404);
    expect(textOf(unknown)).toContain(WORDING.profileUnavailable);
    expect(await getAll()).toEqual([unknown, unknown, unknown]);
  });

  test.each(['ab', 'a'.repeat(21), 'a%2Fb%2Fc', '__ash__', '%E0%A4%A', '%3Cb%3E'])(
    'so does the name %s',
    async (name) => {
      expect(await get(`/profile/${name}`)).toEqual(await get('/profile/Nobody'));
    },
  );

  test.each([
    '/profile/Mossy_1',
    '/card/Mossy_1.png',
    '/profile/OldMoss',
    '/profile/Nobody',
    '/sign-in?oobCode=1',
  ])('%s may be neither stored nor indexed', async (url) => {
    expect((await get(url)).headers).toMatchObject({
      'Cache-Control': 'private, no-store',
      'X-Robots-Tag': 'noindex, nofollow',
      'Referrer-Policy': 'no-referrer',
    });
  });
});

test('a kept former name leads to the current one, with its search', async () => {
  expect(await get('/profile/OldMoss?q=pika')).toMatchObject({
    status: 302,
    headers: { Location: `${SITE_URL}/profile/Mossy_1?q=pika` },
  });
});

describe('an emailed sign-in link', () => {
  test('is handed to the app with its parameters', async () => {
    const { headers, body } = await get('/sign-in?profile=Mossy_1&oobCode=a%22%0Ab');
    expect(headers.Refresh).toBe('0; url=sparedex://sign-in?profile=Mossy_1&oobCode=a%22%0Ab');
    expect(body).toContain('href="sparedex://sign-in?profile=Mossy_1&amp;oobCode=a%22%0Ab"');
  });

  test('says so when its code is cut off', async () => {
    const page = await get('/sign-in?profile=Mossy_1');
    expect(page.headers.Refresh).toBeUndefined();
    expect(textOf(page)).toContain('This link is incomplete');
  });
});

test.each([
  ['HEAD', 200],
  ['POST', 405],
])('%s answers %d', async (method, status) => {
  expect((await get('/profile/Mossy_1', method)).status).toBe(status);
});

test.each([
  ['gzip', 'gzip'],
  ['identity', null],
])('the running function honours Accept-Encoding: %s', async (accepted, used) => {
  const response = await fetch(`${addresses.siteUrl}/profile/no`, {
    headers: { 'Accept-Encoding': accepted },
  });
  expect(response.headers.get('Content-Encoding')).toBe(used);
  expect(await response.text()).toContain(WORDING.profileUnavailable);
});
