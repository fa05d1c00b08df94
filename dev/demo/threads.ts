import { randomUUID } from 'node:crypto';

import { markRead } from '@sparedex/server/messages/markRead';
import { send } from '@sparedex/server/messages/send';
import type { Firestore } from 'firebase-admin/firestore';

import type { MadeTrainer } from './arrange';

type Line = [minutesAgo: number, from: 'me' | 'them', body: string];

/** The first neighbour's made-up chats, one with each of the next. What nobody answered is unread. */
const THREADS: Line[][] = [
  [
    [1510, 'them', 'Hi! A couple of your spares are on my wishlist. Are they still going?'],
    [1490, 'me', 'They are. Have a look at my wishlist and send an offer.'],
    [14, 'them', 'Had a look, I think we can make it work.'],
    [12, 'them', "We aren't friends in the game yet, so the stardust will sting. Gifts for a week first?"],
  ],
  [
    [320, 'me', 'Are you going to Community Day on Saturday?'],
    [305, 'them', "Yes, from two. I'm usually by the fountain on the waterfront."],
    [301, 'me', 'Perfect, see you at the fountain. Green rain jacket.'],
  ],
  [
    [2950, 'me', 'Would the library steps on Sunday at noon suit you?'],
    [95, 'them', "Noon works. I'll save my special trade for you."],
  ],
  [
    [7300, 'them', 'Do you ever get regionals? I still need a Heracross.'],
    [7240, 'me', "Now and then. I'll list any that I hatch."],
  ],
];

export async function seedThreads(db: Firestore, [me, ...others]: MadeTrainer[]): Promise<void> {
  const now = Date.now();
  for (const [index, lines] of THREADS.entries()) {
    const them = others[index]!;
    for (const [minutesAgo, from, body] of lines) {
      const [uid, trainerId] = from === 'me' ? [me!.id, them.id] : [them.id, me!.id];
      const call = { db, uid, signedInAt: now };
      await send(call, { id: randomUUID(), trainerId, body }, () => now - minutesAgo * 60_000);
      await markRead(call, { trainerId, count: lines.length });
    }
  }
}
