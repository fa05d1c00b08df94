import { paths } from '@sparedex/domain/documents';
import { chatOf } from '@sparedex/domain/messages/conversation';

export async function everyDocument(db) {
  const queries = [...(await db.listCollections()), db.collectionGroup('messages')];
  return (await Promise.all(queries.map((query) => query.get()))).flatMap(({ docs }) => docs);
}

export async function expectNoWrite(db, work) {
  const versions = async () => (await everyDocument(db)).map(({ ref, updateTime }) => [ref.path, updateTime]);
  const before = await versions();
  await work();
  expect(await versions()).toEqual(before);
}

export const expectRefused = (db, call, [code, message]) =>
  expectNoWrite(db, () =>
    expect(call()).rejects.toMatchObject({ code, message: expect.stringContaining(message) }),
  );

const conversationOf = async (db, one, other) =>
  (await db.doc(paths.conversation(one.id, other.id)).get()).data();

export const chatSeenBy = async (db, viewer, other) =>
  chatOf(await conversationOf(db, viewer, other), viewer.id);

export const bodiesOf = async (db, one, other) =>
  (await db.collection(paths.messages(one.id, other.id)).orderBy('createdAt').get()).docs.map((each) =>
    each.get('body'),
  );

export const NO_CONTACT = ['permission-denied', "You can't contact this trainer."];
export const NO_PROFILE = ['failed-precondition', 'Set up your profile'];
export const invalid = (message) => ['invalid-argument', message];
