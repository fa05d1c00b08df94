import { paths } from '@sparedex/domain/documents';
import { MAX_MESSAGE_LENGTH, MESSAGES_PER_MINUTE } from '@sparedex/domain/limits';

import { makeProfile } from '../../dev/demo/arrange';
import { changeProfile, say, sayMany } from '../support/chat';
import { expectAccessible } from './support/access';
import { button, db, expect, field, heading, newTrainer, shown, signIn, tab, test } from './support/fixtures';
import { bubble, chatRow, openThread, write } from './support/messages';
import { goOffline, NETWORK_ERRORS, REFUSED_REQUEST } from './support/network';

const scrollBackTo = (page, body) =>
  expect(async () => {
    await page.getByRole('log').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(bubble(page, body)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });

test('check 8: a message sent on one device appears on the other, and the unread count updates', async ({
  page: anns,
  newDevice,
}) => {
  const [ann, bob] = await Promise.all([newTrainer(), newTrainer()]);
  const [bobs] = await Promise.all([signIn(await newDevice(), bob), signIn(anns, ann)]);
  await tab(bobs, 'Messages').click();
  await expect(heading(bobs, 'No messages yet')).toBeVisible();

  await anns.goto(`/profile/${bob.trainerName}`);
  await button(anns, 'Message').click();
  await expect(shown(anns, 'Meet in a public place')).toBeVisible();
  await expect(button(anns, 'Send')).toBeDisabled();
  await write(anns, 'Hi!');
  await write(anns, '<b>Still</b> got that Dragonite?');
  await expect(tab(bobs, 'Messages')).toHaveAccessibleName('Messages, 2 unread');
  await expect(chatRow(bobs, ann)).toHaveAccessibleName(/2 unread.*got that Dragonite/);
  await expectAccessible(bobs);

  await chatRow(bobs, ann).click();
  await expect(bubble(bobs, '<b>Still</b> got that Dragonite?')).toBeInViewport();
  await write(bobs, 'Yes');
  await expect(bubble(anns, 'Yes')).toBeInViewport();
  await expect(bubble(bobs, 'Yes')).toHaveCount(1);
  await expect
    .poll(async () => (await db.doc(paths.conversation(ann.id, bob.id)).get()).get('unreadFor'))
    .toBeNull();
  await expectAccessible(bobs);

  await test.step('a thread left open in another tab reads nothing', async () => {
    await tab(bobs, 'Storage').click();
    await expect(tab(bobs, 'Messages')).toHaveAccessibleName('Messages');
    await write(anns, 'Saturday?');
    await expect(tab(bobs, 'Messages')).toHaveAccessibleName('Messages, 1 unread');
  });

  await test.step('a new name reaches the thread', async () => {
    await changeProfile(db, ann, { trainerName: `${ann.trainerName}2` });
    await tab(bobs, 'Messages').click();
    await expect(heading(bobs, `${ann.trainerName}2`)).toBeVisible();
  });
});

test('check 9: offline, a thread shows saved messages and a banner and cannot send, also after a restart', async ({
  page,
  consoleErrors,
}) => {
  consoleErrors.allow(NETWORK_ERRORS);
  const [ann, bob] = await Promise.all([newTrainer(), makeProfile(db)]);
  await Promise.all([sayMany(db, bob, ann, 55), signIn(page, ann)]);
  await openThread(page, bob);
  await expect(bubble(page, 'Message 55')).toBeInViewport();
  await field(page, 'Message').fill('On my way');
  await expect(button(page, 'Send')).toBeEnabled();
  await scrollBackTo(page, 'Message 1');

  const goOnline = await goOffline(page);
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(bubble(page, 'Message 1')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  await page.goto('/messages');
  await expect(shown(page, "You're offline")).toBeVisible();
  await chatRow(page, bob).click();
  await expect(bubble(page, 'Message 55')).toBeInViewport();
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('On my way');
  await expect(button(page, 'Send')).toBeDisabled();
  await scrollBackTo(page, 'Message 6');
  await expect(bubble(page, 'Message 5')).toHaveCount(0);

  await goOnline();
  await scrollBackTo(page, 'Message 1');
  await button(page, 'Send').click();
  await expect(bubble(page, 'On my way')).toContainText(/\d:\d\d/);
  await expect(bubble(page, 'On my way')).toBeInViewport();
});

test('a send that drops, stalls or is refused keeps its text, and arrives once', async ({
  page,
  consoleErrors,
}) => {
  consoleErrors.allow(NETWORK_ERRORS, REFUSED_REQUEST);
  const [ann, bob] = await Promise.all([newTrainer(), makeProfile(db)]);
  await say(db, bob, ann);
  await page.clock.install();
  await openThread(await signIn(page, ann), bob);
  const catchNextSend = async (body) => {
    let caught;
    const route = new Promise((resolve) => (caught = resolve));
    await page.route('**/sendMessage', caught, { times: 1 });
    await write(page, body);
    return route;
  };
  const sendAgain = async (body) => {
    await expect(bubble(page, body)).toContainText('Not sent');
    await button(page, 'Send again').click();
    await expect(bubble(page, body)).toContainText(/\d:\d\d/);
  };

  await test.step('dropped, and the app restarted', async () => {
    await (await catchNextSend('Dropped')).abort();
    await expect(shown(page, "Can't reach Sparedex")).toBeVisible();
    await expectAccessible(page);
    await page.reload();
    await sendAgain('Dropped');
  });

  await test.step('stalled, with the first try arriving after the second', async () => {
    const firstTry = await catchNextSend('Stalled');
    await expect(bubble(page, 'Stalled')).toContainText('Sending');
    await page.clock.fastForward(16_000);
    await sendAgain('Stalled');
    await expect(await firstTry.fetch()).toBeOK();
  });

  await test.step('too fast', async () => {
    const log = db.doc(paths.sendLog(ann.id));
    await log.set({ sentAt: Array(MESSAGES_PER_MINUTE).fill(Date.now()) });
    await write(page, 'Hurried');
    await expect(shown(page, 'Slow down', { exact: true })).toBeVisible();
    await log.delete();
    await sendAgain('Hurried');
  });

  await field(page, 'Message').fill('x'.repeat(MAX_MESSAGE_LENGTH + 1));
  await expect(shown(page, 'at most 1,000 characters. This has 1,001.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  const stored = await db.collection(paths.messages(ann.id, bob.id)).orderBy('createdAt').get();
  expect(stored.docs.map((each) => each.get('body'))).toEqual(['Hello', 'Dropped', 'Stalled', 'Hurried']);
});
