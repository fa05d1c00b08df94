import { readFileSync } from 'node:fs';

import { GENDERS, TRAITS } from '@sparedex/domain/creatures/types';
import { EDIT_CLOCK_SLACK_MS, WRITES_PER_BATCH } from '@sparedex/domain/limits';

// These tests read the rules' source, for the properties that no request to the emulator can establish.

const MAX_ACCESS_CALLS_PER_OPERATION = 10;
const MAX_ACCESS_CALLS_PER_BATCH = 20;

const rules = readFileSync(require.resolve('../../server/firestore.rules'), 'utf8');

const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map(([, capture]) => capture);

const functionBodies = new Map(
  [...rules.matchAll(/function (\w+)\(.*?\) \{(.*?return .*?);/gs)].map(([, name, body]) => [name, body]),
);

/** An upper bound that assumes no caching. The emulator caches repeated calls; Firestore does not promise to. */
function countAccessCalls(expression) {
  let callCount = 0;
  for (const name of findCaptures(expression, /(?<![.\w])(\w+)\(/g)) {
    if (functionBodies.has(name)) callCount += countAccessCalls(functionBodies.get(name));
    else if (['get', 'getAfter', 'exists', 'existsAfter'].includes(name)) callCount++;
  }
  return callCount;
}

test("the clock tolerance equals the domain's, to the millisecond", () => {
  const tolerances = findCaptures(rules, /request\.time\.toMillis\(\) \+ (\d+)/g).map(Number);
  expect(new Set(tolerances)).toEqual(new Set([EDIT_CLOCK_SLACK_MS]));
});

test.each([
  ['traits', /data\.traits\.hasOnly\(\[(.*?)\]/, TRAITS],
  ['genders', /data\.gender in \[(.*?)\]/, GENDERS],
])("the allowed %s equal the domain's", (_, listPattern, expected) => {
  expect(new Set(findCaptures(listPattern.exec(rules)[1], /'(\w+)'/g))).toEqual(new Set(expected));
});

test("no rule exceeds Firestore's limit on document access calls", () => {
  const callCounts = findCaptures(rules, /allow [a-z, ]+: if (.*?);/gs).map(countAccessCalls);
  expect(Math.max(...callCounts)).toBeGreaterThan(0);
  expect(Math.max(...callCounts)).toBeLessThanOrEqual(MAX_ACCESS_CALLS_PER_OPERATION);
});

test.each(['isEntry', 'isWish', 'isTombstone'])(
  "a full batch validated by %s is within Firestore's limit on document access calls",
  (validator) => {
    const callsPerWrite = countAccessCalls(`isItemId() replacesOlderEdit() isOwnEdit() ${validator}()`);
    expect(callsPerWrite).toBeGreaterThan(0);
    expect(callsPerWrite * WRITES_PER_BATCH).toBeLessThanOrEqual(MAX_ACCESS_CALLS_PER_BATCH);
  },
);
