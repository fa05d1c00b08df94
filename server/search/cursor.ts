import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { ListingPosition } from '@sparedex/domain/queries/search';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { Call } from '../shared/callable';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
/** Longer than any position, so that a cursor's length tells nothing either. */
const PADDED_LENGTH = 128;

const keys = new WeakMap<Firestore, Buffer>();

/** The first search makes the key, in a document that no client can read, so a deployment has no secret to set. */
async function keyOf(db: Firestore): Promise<Buffer> {
  const key =
    keys.get(db) ??
    (await db.runTransaction(async (transaction) => {
      const stored = await transaction.get(db.doc('meta/searchKey'));
      if (stored.exists) return stored.get('key') as Buffer;
      const made = randomBytes(KEY_BYTES);
      transaction.create(stored.ref, { key: made });
      return made;
    }));
  keys.set(db, key);
  return key;
}

/** A scan may pause on a row that the caller must not see, so its position travels encrypted. */
export async function sealCursor({ db, uid }: Call, position: ListingPosition): Promise<string> {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, await keyOf(db), nonce).setAAD(Buffer.from(uid));
  const sealed = [cipher.update(JSON.stringify(position).padEnd(PADDED_LENGTH)), cipher.final()];
  return Buffer.concat([nonce, ...sealed, cipher.getAuthTag()]).toString('base64url');
}

export async function openCursor({ db, uid }: Call, cursor: string): Promise<ListingPosition> {
  const key = await keyOf(db);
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
