import { paths } from '@sparedex/domain/documents';
import { chatOf } from '@sparedex/domain/messages/conversation';
import type { Chat, Conversation, Message } from '@sparedex/domain/messages/types';
import {
  latestConversationsQuery,
  latestMessagesQuery,
  unreadConversationsQuery,
} from '@sparedex/domain/queries/messages';
import type { QuerySpec } from '@sparedex/domain/queries/spec';
import { doc, onSnapshot, type QueryDocumentSnapshot } from 'firebase/firestore';

import type { MessageService } from '@/lib/services/messages';
import type { Unsubscribe, Watcher } from '@/lib/services/watch';

import type { FirebaseHandles } from './handles';
import { watchQuery } from './query';
import { callFunction, toServiceError } from './request';

function toMessage(snapshot: QueryDocumentSnapshot): Message {
  const { senderId, body, createdAt } = snapshot.data() as Message;
  return { id: snapshot.id, senderId, body, createdAt };
}

export function createMessageService({ db, functions }: FirebaseHandles): MessageService {
  function watchAsChats(uid: string, spec: QuerySpec, { next, error }: Watcher<Chat[]>): Unsubscribe {
    return watchQuery(db, spec, {
      next: (found) => next(found.map((conversation) => chatOf(conversation.data() as Conversation, uid))),
      error,
    });
  }

  return {
    watchChats: (uid, limit, watcher) => watchAsChats(uid, latestConversationsQuery(uid, limit), watcher),
    watchUnreadChats: (uid, watcher) => watchAsChats(uid, unreadConversationsQuery(uid), watcher),

    watchChat: (uid, trainerId, { next, error }) =>
      onSnapshot(
        doc(db, paths.conversation(uid, trainerId)),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (snapshot.metadata.fromCache) return;
          next(snapshot.exists() ? chatOf(snapshot.data() as Conversation, uid) : null);
        },
        (failure) => error(toServiceError(failure)),
      ),

    watchMessages: (uid, trainerId, limit, { next, error }) =>
      watchQuery(db, latestMessagesQuery(uid, trainerId, limit), {
        next: (found) => next(found.map(toMessage)),
        error,
      }),

    send: (message) => callFunction(functions, 'sendMessage', message),
    markRead: (mark) => callFunction(functions, 'markThreadRead', mark),
  };
}
