import { paths } from '../documents';
import { BOTH_PARTIES } from '../messages/types';
import type { QuerySpec } from './spec';

/** Each adds at least one to a badge that stops counting at 99. */
const MAX_UNREAD_CONVERSATIONS = 100;

export function everyConversationQuery(uid: string): QuerySpec {
  return { collection: 'conversations', where: [['partyIds', 'array-contains', uid]] };
}

export function latestConversationsQuery(uid: string, limit: number): QuerySpec {
  return { ...everyConversationQuery(uid), orderBy: [['lastMessageAt', 'desc']], limit };
}

export function unreadConversationsQuery(uid: string): QuerySpec {
  const { collection, where } = everyConversationQuery(uid);
  return {
    collection,
    where: [...where, ['unreadFor', 'in', [uid, BOTH_PARTIES]]],
    limit: MAX_UNREAD_CONVERSATIONS,
  };
}

export function latestMessagesQuery(uid: string, trainerId: string, limit: number): QuerySpec {
  return { collection: paths.messages(uid, trainerId), where: [], orderBy: [['createdAt', 'desc']], limit };
}
