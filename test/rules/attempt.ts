import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, getDocFromServer, getDocsFromServer, setLogLevel, writeBatch } from 'firebase/firestore';

import { toQuery } from '@/lib/firebase/query';

import { connectAdmin } from '../../dev/stack/admin';
import { addresses, freshProjectId } from '../support/stack';
import { WORLD } from './world';

// `toQuery` does not use this module, which imports React Native.
jest.mock('@/lib/firebase/request', () => ({}));
setLogLevel('silent');

export const ALLOWED = 'allowed';
export const REFUSED = 'permission-denied';

const projectId = freshProjectId();
const rulesOff = connectAdmin(addresses, projectId).db;
const clients = {};
let environment;

beforeAll(async () => {
  const rules = readFileSync(require.resolve('../../server/firestore.rules'), 'utf8');
  const firestore = { host: addresses.host, port: addresses.ports.firestore, rules };
  environment = await initializeTestEnvironment({ projectId, firestore });
  await arrange(WORLD);
});
afterAll(() => Promise.all([environment.cleanup(), rulesOff.terminate()]));

/** Documents are given by path, and null stands for none. */
async function arrange(documents) {
  if (Object.keys(documents).length === 0) return;
  const batch = rulesOff.batch();
  for (const [path, data] of Object.entries(documents)) {
    if (data) batch.set(rulesOff.doc(path), data);
    else batch.delete(rulesOff.doc(path));
  }
  await batch.commit();
}

function clientOf(actor) {
  clients[actor] ??= (
    actor === 'visitor' ? environment.unauthenticatedContext() : environment.authenticatedContext(actor)
  ).firestore({ ignoreUndefinedProperties: true });
  return clients[actor];
}

function send({ as = 'owner', get, list, write }) {
  const db = clientOf(as);
  if (get) return getDocFromServer(doc(db, get));
  if (list) return getDocsFromServer(toQuery(db, list));
  const batch = writeBatch(db);
  for (const [path, data] of Object.entries(write)) {
    if (data) batch.set(doc(db, path), data);
    else batch.delete(doc(db, path));
  }
  return batch.commit();
}

/** Sends requests at the same moment, then puts the world back. */
export async function attemptTogether(requests, given = {}) {
  await arrange(given);
  const settled = await Promise.allSettled(requests.map(send));
  const outcomes = settled.map(({ reason }) => (reason ? reason.code : ALLOWED));
  const written = requests.filter((_, index) => outcomes[index] === ALLOWED).map(({ write }) => write);
  const touched = Object.keys(Object.assign({}, given, ...written));
  await arrange(Object.fromEntries(touched.map((path) => [path, WORLD[path]])));
  return outcomes;
}

/**
 * Resolves to `ALLOWED` or an error code. A request is a path to `get`, a query to `list` or a batch to `write`, sent
 * `as` the owner unless it says otherwise, with the documents that it is `given` laid over the world.
 */
export async function attempt(request) {
  return (await attemptTogether([request], request.given))[0];
}

/** Each case names the facts of a request that is refused, then those of its twin that is allowed. */
export function refusals(toRequest, cases) {
  for (const [name, refused, allowed = {}] of cases) {
    test(`refuses ${name}`, async () => {
      expect(await attempt(toRequest(refused))).toBe(REFUSED);
      expect(await attempt(toRequest(allowed))).toBe(ALLOWED);
    });
  }
}

/** A case in which one field makes the difference. */
export const fieldCase = (field, refused, allowed) => [
  `${field} ${JSON.stringify(refused).slice(0, 40)}`,
  { [field]: refused },
  { [field]: allowed },
];

/** Holds a range in the rules to the domain's: its ends, its step and its type. */
export const rangeCases = (field, { min, max, step = 1 }) => [
  fieldCase(field, min - step, min),
  fieldCase(field, max + step, max),
  fieldCase(field, min + step / 2, min + step),
  fieldCase(field, String(min), min),
];

/** A document has all of its fields and no other. */
export const shapeCases = (document) => [
  ['a role', { role: 'admin' }],
  ['a paid flag', { paid: true }],
  ['a latitude', { latitude: 45.52 }],
  ...Object.keys(document).map((field) => [`a missing ${field}`, { [field]: undefined }]),
];
