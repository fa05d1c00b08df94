/** A document of a conversation's `messages`, with its id. */
export interface Message {
  id: string;
  senderId: string;
  body: string;
  /** Later than that of every message before it in the conversation. */
  createdAt: number;
}

/** No uid holds an underscore. */
export const BOTH_PARTIES = '_both';

/** A `conversations` document. Its records are keyed by uid. */
export interface Conversation {
  partyIds: string[];
  names: Record<string, string>;
  lastSenderId: string;
  /** How the last message begins. */
  preview: string;
  lastMessageAt: number;
  /** How many messages each party has been sent, and how many of those they have read. Both only grow. */
  received: Record<string, number>;
  read: Record<string, number>;
  readAt: Record<string, number>;
  /** Who has unread messages: a uid, `BOTH_PARTIES` or null. It serves the query behind the tab's badge. */
  unreadFor: string | null;
}

/** A conversation as one of its parties sees it. */
export interface Chat {
  trainerId: string;
  trainerName: string;
  preview: string;
  sentByMe: boolean;
  lastMessageAt: number;
  received: number;
  unread: number;
}
