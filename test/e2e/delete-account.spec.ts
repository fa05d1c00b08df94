import { paths } from '@sparedex/domain/documents';
import { WORDING } from '@sparedex/domain/wording';

import { addEntries, PASSWORD } from '../../dev/demo/arrange';
import { unusedMail } from '../../dev/stack/mail';
import { say } from '../support/chat';
import { addresses } from '../support/stack';
import { expectAccessible } from './support/access';
import {
  admin,
  button,
  db,
  expect,
  field,
  heading,
  newTrainer,
  shown,
  signIn,
  submitSignIn,
  test,
} from './support/fixtures';
import { bubble, openThread, savedKeys } from './support/messages';
import { NETWORK_ERRORS, REFUSED_REQUEST } from './support/network';
import { storedProfile } from './support/profile';

async function openDeletion(page, trainer) {
  await signIn(page, trainer);
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  expect((await savedKeys(page)).join()).toContain(trainer.id);
}

async function givePassword(page, password) {
  await field(page, 'Password').fill(password);
  await button(page, 'Continue').click();
}

async function expectDeleted({ id }) {
  await expect.poll(async () => (await db.doc(paths.deletion(id)).get()).get('finishedAt')).toBeDefined();
  expect(await storedProfile(id)).toBeUndefined();
  await expect(admin.auth.getUser(id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

async function expectForgotten(page, { id }) {
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await savedKeys(page)).join()).not.toContain(id);
}

test('deleting by password clears the server and the device, and leaves messages under "Deleted trainer"', async ({
  page,
  consoleErrors,
}) => {
  consoleErrors.allow(REFUSED_REQUEST);
  const [ann, bob] = await Promise.all([newTrainer(), newTrainer()]);
  const [[entryId]] = await Promise.all([addEntries(db, ann, [{}]), say(db, ann, bob, 'Goodbye')]);
  await openDeletion(page, ann);
  await givePassword(page, 'not-the-password');
  await expect(shown(page, "don't match")).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeHidden();
  await expectAccessible(page);

  await givePassword(page, PASSWORD);
  await button(page, 'Delete my account').click();
  await expectForgotten(page, ann);
  await expectDeleted(ann);
  expect((await db.doc(paths.item('entries', entryId)).get()).exists).toBe(false);

  await submitSignIn(page, bob);
  await openThread(page, { trainerName: WORDING.deletedTrainer });
  await expect(heading(page, WORDING.deletedTrainer)).toBeVisible();
  await expect(bubble(page, 'Goodbye')).toBeVisible();
  await expect(button(page, 'Send')).toBeHidden();
});

test('an emailed link proves who is asking, and deletes nothing until a last tap', async ({ page }) => {
  const ann = await newTrainer();
  await openDeletion(page, ann);
  await button(page, 'Email me a link instead').click();
  await expect(shown(page, 'We emailed you a link')).toBeVisible();

  await page.goto((await unusedMail(addresses)).find(({ email }) => email === ann.email).oobLink);
  await expect(shown(page, `Delete ${ann.trainerName} for good?`)).toBeVisible();
  await expectAccessible(page);
  expect(await storedProfile(ann.id)).toBeDefined();
  await button(page, 'Delete my account').click();
  await expectForgotten(page, ann);
  await expectDeleted(ann);
});

test('a dropped request deletes nothing, and one whose answer is never seen still clears the device', async ({
  page,
  consoleErrors,
}) => {
  consoleErrors.allow(NETWORK_ERRORS, REFUSED_REQUEST);
  const ann = await newTrainer();
  await openDeletion(page, ann);
  await givePassword(page, PASSWORD);
  await page.route('**/deleteAccount', (route) => route.abort());
  const [request] = await Promise.all([
    page.waitForRequest('**/deleteAccount'),
    button(page, 'Delete my account').click(),
  ]);
  await expect(shown(page, "Can't reach Sparedex")).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeEnabled();
  expect(await storedProfile(ann.id)).toBeDefined();

  // The request gets through after all, while the app is closed.
  await page.goto('about:blank');
  await expect(
    await page.request.post(request.url(), { headers: request.headers(), data: request.postData() }),
  ).toBeOK();
  await expectDeleted(ann);
  await page.goto('/');
  await expectForgotten(page, ann);
});
