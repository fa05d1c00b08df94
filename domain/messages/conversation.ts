import { WORDING } from '../wording';
import { BOTH_PARTIES, type Chat, type Conversation, type Message } from './types';

const PREVIEW_LENGTH = 100;

type Tally = Omit<Conversation, 'unreadFor'>;

function unreadOf({ received, read }: Tally, uid: string): number {
  return (received[uid] ?? 0) - (read[uid] ?? 0);
}

function withUnreadFor(tally: Tally): Conversation {
  const behind = tally.partyIds.filter((uid) => unreadOf(tally, uid) > 0);
  return { ...tally, unreadFor: behind.length > 1 ? BOTH_PARTIES : (behind[0] ?? null) };
}

function counterpartOf(partyIds: string[], uid: string): string {
  return partyIds.find((id) => id !== uid)!;
}

/** `names` holds both parties. The first message has no conversation before it. */
export function afterMessage(
  before: Conversation | undefined,
  names: Conversation['names'],
  { senderId, body, createdAt }: Omit<Message, 'id'>,
): Conversation {
  const partyIds = Object.keys(names).sort();
  const recipientId = counterpartOf(partyIds, senderId);
  const { received = {}, read = {}, readAt = {} } = before ?? {};
  return withUnreadFor({
    partyIds,
    names,
    lastSenderId: senderId,
    // Cutting by code point leaves no half of an emoji.
    preview: [...body.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join(''),
    lastMessageAt: createdAt,
    received: { ...received, [recipientId]: (received[recipientId] ?? 0) + 1 },
    read,
    readAt,
  });
}

/** Undefined if the trainer had read that far already, so a mark that comes twice or late changes nothing. */
export function afterReading(
  before: Conversation,
  uid: string,
  count: number,
  now: number,
): Conversation | undefined {
  const read = Math.min(count, before.received[uid] ?? 0);
  if (read <= (before.read[uid] ?? 0)) return undefined;
  return withUnreadFor({
    ...before,
    read: { ...before.read, [uid]: read },
    readAt: { ...before.readAt, [uid]: now },
  });
}

export function chatOf(conversation: Conversation, uid: string): Chat {
  const { partyIds, names, preview, lastSenderId, lastMessageAt, received } = conversation;
  const trainerId = counterpartOf(partyIds, uid);
  return {
    trainerId,
    trainerName: names[trainerId]!,
    preview,
    sentByMe: lastSenderId === uid,
    lastMessageAt,
    received: received[uid] ?? 0,
    unread: unreadOf(conversation, uid),
  };
}

/** Nobody can take that name, because a trainer name has no space. */
export function isDeletedName(trainerName: string): boolean {
  return trainerName === WORDING.deletedTrainer;
}
