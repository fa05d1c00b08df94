import { randomUUID } from 'node:crypto';

import { speciesById } from '@sparedex/domain/catalog';
import { entryFromDocument } from '@sparedex/domain/creatures/documents';
import { paths } from '@sparedex/domain/documents';
import { toItem } from '@sparedex/domain/trades/items';
import type { Action, NegotiationDocument, TradeItem } from '@sparedex/domain/trades/types';
import type { Firestore } from 'firebase-admin/firestore';

import { takeStep } from '../../server/trades/act';
import { addEntries, type MadeTrainer } from './arrange';
import { randomEntries } from './collections';

interface MadeTrade {
  id: string;
  read: () => Promise<NegotiationDocument>;
  /** Acts on the latest revision. A counter names all its entries, of both sides. */
  take: (actor: MadeTrainer, action: Action, entryIds?: string[]) => Promise<void>;
}

export function readItems(db: Firestore, entryIds: string[]): Promise<TradeItem[]> {
  return Promise.all(
    entryIds.map(async (id) => {
      const entry = await db.doc(paths.item('entries', id)).get();
      return toItem(entryFromDocument(id, entry.data()!), entry.get('ownerId'));
    }),
  );
}

/** Proposes the entries, of both sides, through the server's own handler. */
export async function proposeTrade(
  db: Firestore,
  proposer: MadeTrainer,
  responder: MadeTrainer,
  proposedIds: string[],
): Promise<MadeTrade> {
  const id = randomUUID();
  const document = db.doc(paths.negotiation(id));
  const take: MadeTrade['take'] = async (actor, action, entryIds = []) =>
    takeStep(
      { db, uid: actor.id, signedInAt: Date.now() },
      {
        action,
        negotiationId: id,
        counterpartId: actor.id === proposer.id ? responder.id : proposer.id,
        items: await readItems(db, entryIds),
        revision: (await document.get()).get('revision'),
      },
    );
  await take(proposer, 'propose', proposedIds);
  return { id, take, read: async () => (await document.get()).data() as NegotiationDocument };
}

/** What follows each proposal. The two take turns, beginning with the responder. */
const STORIES: { proposer: 'own' | 'other'; steps: Action[] }[] = [
  { proposer: 'other', steps: [] },
  { proposer: 'own', steps: ['counter'] },
  { proposer: 'other', steps: ['counter', 'accept'] },
  { proposer: 'own', steps: ['accept', 'complete', 'complete'] },
  { proposer: 'own', steps: ['decline'] },
  { proposer: 'other', steps: ['cancel'] },
];

const TRADED_SPECIES = [6, 94, 115, 130, 149, 214, 248, 282, 376, 445, 448, 635];

/** Gives the first neighbour a trade in each status. */
export async function seedTrades(db: Firestore, [own, ...others]: MadeTrainer[]): Promise<void> {
  const twoEntries = (owner: MadeTrainer, seed: number): Promise<string[]> =>
    addEntries(
      db,
      owner,
      randomEntries(2, seed, TRADED_SPECIES.map(speciesById)).map((entry) => ({
        ...entry,
        traits: [],
        tradeable: true,
      })),
    );

  for (const [index, story] of STORIES.entries()) {
    const other = others[index % others.length]!;
    const [proposer, responder] = story.proposer === 'own' ? [own!, other] : [other, own!];
    const given = await twoEntries(proposer, 100 + index);
    const wanted = await twoEntries(responder, 200 + index);
    const trade = await proposeTrade(db, proposer, responder, [given[0]!, wanted[0]!]);
    for (const [turn, action] of story.steps.entries())
      await trade.take(turn % 2 === 0 ? responder : proposer, action, [...given, ...wanted]);
  }
}
