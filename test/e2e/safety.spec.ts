import { paths } from '@sparedex/domain/documents';
import { WORDING } from '@sparedex/domain/wording';

import { addEntries, makeProfile } from '../../dev/demo/arrange';
import { proposeTrade } from '../../dev/demo/trades';
import { block, changeProfile, say } from '../support/chat';
import { expectAccessible } from './support/access';
import {
  button,
  db,
  expect,
  field,
  heading,
  newTrainer,
  sheet,
  shown,
  signIn,
  test,
} from './support/fixtures';
import { bubble, openThread, write } from './support/messages';
import { REFUSED_REQUEST } from './support/network';
import { newCity } from './support/newCity';
import { storedProfile } from './support/profile';
import { openSearch, resultsOf } from './support/search';

test('check 11: a blocked trainer cannot find the blocker in search, and sending fails with a notice', async ({
  page: anns,
  newDevice,
  consoleErrors,
}) => {
  consoleErrors.allow(REFUSED_REQUEST);
  const cityId = await newCity();
  const [ann, bob] = await Promise.all([newTrainer({ cityId }), newTrainer({ cityId })]);
  const entryIds = await Promise.all([ann, bob].map((owner) => addEntries(db, owner, [{}])));
  const trade = await proposeTrade(db, bob, ann, entryIds.flat());
  await say(db, bob, ann);
  const bobs = await newDevice();
  await Promise.all([openSearch(bobs, bob), signIn(anns, ann)]);
  await expect(resultsOf(bobs, ann)).toHaveCount(1);

  await openThread(anns, bob);
  await expect(button(anns, 'Open trade')).toBeVisible();
  await button(anns, 'Chat options').click();
  await button(sheet(anns), 'Block').click();
  await expect(sheet(anns)).toContainText('If they sign out, they can see your public profile');
  await expectAccessible(anns);
  await button(sheet(anns), 'Block').click();
  await expect(shown(anns, 'You blocked this trainer.')).toBeVisible();
  await expect(button(anns, 'Open trade')).toBeHidden();
  expect((await trade.read()).status).toBe('cancelled');

  await bobs.goto(`/profile/${ann.trainerName}`);
  await expect(heading(bobs, WORDING.profileUnavailable)).toBeVisible();
  await button(bobs, 'Back').click();
  await expect(heading(bobs, WORDING.noTrainersMatch)).toBeVisible();
  await openThread(bobs, ann);
  await write(bobs, 'Are you there?');
  await expect(shown(bobs, "You can't contact this trainer.", { exact: true })).toBeVisible();
  await expect(bubble(anns, 'Are you there?')).toHaveCount(0);

  await button(anns, 'Unblock').click();
  await expect(field(anns, 'Message')).toBeVisible();
  await button(bobs, 'Send again').click();
  await expect(bubble(anns, 'Are you there?')).toBeVisible();
});

test('a trainer is reported and blocked from their profile, and unblocked in Settings after hiding', async ({
  page,
  consoleErrors,
}) => {
  // Blocking refetches the open profile, and its counts are refused if Bob hides before they arrive.
  consoleErrors.allow(/status of 403.*runAggregationQuery/);
  const [ann, bob] = await Promise.all([newTrainer(), makeProfile(db)]);
  const read = async (path) => (await db.doc(path).get()).data();
  await signIn(page, ann);
  await page.goto(`/profile/${bob.trainerName}`);

  await button(page, 'Block or report').click();
  await button(sheet(page), 'Report').click();
  await field(page, 'What happened? (optional)').fill('Asked for money');
  await button(page, 'Send report').click();
  await expect(shown(page, 'Choose a reason')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Scam or selling' }).click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Report sent')).toBeVisible();
  expect(await read(paths.report(`${ann.id}_${bob.id}`))).toMatchObject({
    complaints: [{ reason: 'scam', details: 'Asked for money' }],
  });

  await button(page, 'Block or report').click();
  await button(sheet(page), 'Block').click();
  await page.getByRole('switch', { name: 'Private profile' }).click();
  await expect.poll(() => storedProfile(ann.id)).toMatchObject({ isPublic: false });
  await button(sheet(page), 'Block').click();
  await expect.poll(async () => (await read(paths.block(ann.id, bob.id)))?.blockedName).toBe(bob.trainerName);

  await Promise.all([changeProfile(db, bob, { isPublic: false }), block(db, bob, ann)]);
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await button(page, 'Blocked trainers').click();
  const row = page.getByRole('group', { name: bob.trainerName });
  await expect(row).toBeVisible();
  await expectAccessible(page);
  await button(row, 'Unblock').click();
  await expect(heading(page, "You haven't blocked anyone")).toBeVisible();
});
