import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { ListingPosition } from '@sparedex/domain/queries/search';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { Call } from '../shared/callable';
import { tryCommit } from '../shared/database';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
/** Longer than any position, so that a cursor's length tells nothing either. */
const PADDED_LENGTH = 128;

const keys = new WeakMap<Firestore, Buffer>();

/**
 * The first search creates the key, in a document that no client can read, so a deployment has no secret to set.
 * It uses no transaction, because concurrent first searches would deadlock on the document's lock.
 */
async function loadKey(db: Firestore): Promise<Buffer> {
  const stored = await db.doc('meta/searchKey').get();
  if (stored.exists) return stored.get('key') as Buffer;
  const key = randomBytes(KEY_BYTES);
  return (await tryCommit(db.batch().create(stored.ref, { key }))) ? key : loadKey(db);
}

async function getKey(db: Firestore): Promise<Buffer> {
  const key = keys.get(db) ?? (await loadKey(db));
  keys.set(db, key);
  return key;
}

/** A scan may pause on a row that the caller must not see, so its position travels encrypted. */
export async function sealCursor({ db, uid }: Call, position: ListingPosition): Promise<string> {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, await getKey(db), nonce).setAAD(Buffer.from(uid));
  const sealed = [cipher.update(JSON.stringify(position).padEnd(PADDED_LENGTH)), cipher.final()];
  return Buffer.concat([nonce, ...sealed, cipher.getAuthTag()]).toString('base64url');
}

export async function openCursor({ db, uid }: Call, cursor: string): Promise<ListingPosition> {
  const key = await getKey(db);
  const bytes = Buffer.from(cursor, 'base64url');
  try {
    const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, NONCE_BYTES), {
      authTagLength: TAG_BYTES,
    })
      .setAAD(Buffer.from(uid))
      .setAuthTag(bytes.subarray(-TAG_BYTES));
    const opened = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
    return JSON.parse(Buffer.concat(opened).toString()) as ListingPosition;
  } catch {
    throw new HttpsError('invalid-argument', "This search can't be continued. Start it again.");
  }
}
