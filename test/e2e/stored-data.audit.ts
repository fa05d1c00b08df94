import { expect, test } from '@playwright/test';
import { GeoPoint } from 'firebase-admin/firestore';

import { addresses, appProject, freshDatabase } from '../support/stack';

/** What trainers type is theirs to word: a message may well name a meeting place. */
const TYPED_TEXT = ['body', 'preview', 'note', 'details'];

const PRIVATE_WORD =
  /\b(lat|latitude|lon|lng|longitude|coords?|coordinates?|geo\w*|gps|location|e?mails?)\b/i;
const PRIVATE_TEXT = /[\w.+-](@|%40)[\w-]+\.\w|\d\.\d{3,}\s*[,;\s]\s*-?\d{1,3}\.\d{3,}|^-?\d{1,3}\.\d{3,}$/;

const wordsOf = (name) => name.replace(/([a-z])([A-Z])|_/g, '$1 $2');

function isPrivate(value) {
  // Levels go in halves, and every other stored number is whole.
  if (typeof value === 'number') return Math.abs(value) <= 180 && !Number.isInteger(value * 2);
  return typeof value === 'string' ? PRIVATE_TEXT.test(value) : value instanceof GeoPoint;
}

function findingsIn(value, place) {
  if (isPrivate(value)) return [place];
  if (!Array.isArray(value) && value?.constructor !== Object) return [];
  return Object.entries(value).flatMap(([name, inner]) => {
    // Some maps are keyed by uid, whose random letters can spell anything.
    const isUid = name.length >= 28;
    if (isPrivate(name) || (!isUid && PRIVATE_WORD.test(wordsOf(name)))) return [`${place}.${name}`];
    return TYPED_TEXT.includes(name) && typeof inner === 'string'
      ? []
      : findingsIn(inner, `${place}.${name}`);
  });
}

/** The id of every collection at any depth, even below a document that is gone. The Admin SDK has no such query. */
async function collectionIds({ projectId }) {
  const root = `http://${addresses.host}:${addresses.ports.firestore}/v1/projects/${projectId}/databases/(default)`;
  const response = await fetch(`${root}/documents:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify({
      structuredQuery: { from: [{ allDescendants: true }], select: { fields: [{ fieldPath: '__name__' }] } },
    }),
  });
  return new Set((await response.json()).flatMap(({ document }) => document?.name.split('/').at(-2) ?? []));
}

async function audit(db) {
  const collections = [...(await collectionIds(db))];
  const findings = [];
  for (const id of collections) {
    const { docs } = await db.collectionGroup(id).get();
    findings.push(
      ...docs.flatMap((found) => findingsIn({ ...found.data(), __name__: found.id }, found.ref.path)),
    );
  }
  return { collections, findings };
}

test('check 12: nothing stored holds a coordinate or an email address', async () => {
  const { collections, findings } = await audit(appProject().db);
  expect(collections).toContain('cities');
  expect(findings).toEqual([]);
});

test('the audit finds each kind of leak, at any depth', async () => {
  const db = freshDatabase();
  await db.doc('gone/parent/below/ash@example.com').set({
    homeLat: 45,
    email: null,
    spot: new GeoPoint(45, -122),
    pair: [45.52, -122],
    nested: { contact: 'ash@example.com', where: '45.5231, -122.6765' },
    level: 30.5,
    relation: 'partner',
    body: 'Meet at 45.5231, -122.6765 or write to ash@example.com',
  });
  const { findings } = await audit(db);
  expect(findings.map((place) => place.split('.com.')[1]).sort()).toEqual([
    '__name__',
    'email',
    'homeLat',
    'nested.contact',
    'nested.where',
    'pair.0',
    'spot',
  ]);
});
