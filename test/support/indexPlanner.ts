import { DOCUMENT_ID } from '@sparedex/domain/queries/spec';

/** Real Firestore's choice of indexes, which the emulator does not make. An index is a list of `[field, mode]`. */

const INEQUALITIES = ['<', '<=', '>', '>=', '!='];
const MODES = { ASCENDING: 'asc', DESCENDING: 'desc', CONTAINS: 'contains' };

const modeOf = ({ order, arrayConfig }) => MODES[order ?? arrayConfig];
const inCollection = ({ queryScope }) => queryScope === 'COLLECTION';
const lastDirection = (fields) => (fields.at(-1)?.[1] === 'desc' ? 'desc' : 'asc');

/** Every index and every query ends with the document's id, in the direction of the field before it. */
const withId = (fields) =>
  fields.at(-1)?.[0] === DOCUMENT_ID ? fields : [...fields, [DOCUMENT_ID, lastDirection(fields)]];

/** The modes in which a field has an index of its own. */
export function singleFieldModes({ fieldOverrides }, group, field) {
  const override = (path) =>
    fieldOverrides.find((each) => each.collectionGroup === group && each.fieldPath === path);
  return (override(field) ?? override('*'))?.indexes.filter(inCollection).map(modeOf) ?? Object.values(MODES);
}

function indexesFor(config, { collection, where, orderBy = [] }) {
  const group = collection.split('/').at(-1);
  const composites = config.indexes
    .filter((index) => index.collectionGroup === group && inCollection(index))
    .map(({ fields }) => fields.map((field) => [field.fieldPath, modeOf(field)]));
  const singles = [...where, ...orderBy]
    .filter(([field]) => field !== DOCUMENT_ID)
    .flatMap(([field]) => singleFieldModes(config, group, field).map((mode) => [[field, mode]]));
  return [[], ...singles, ...composites].map(withId);
}

/**
 * An index fits if it starts with fields that the query fixes and ends with exactly the query's order. Several that
 * fit can be merged to cover all the fixed fields, unless the query has an inequality. With an array
 * condition, only composites count: Firestore's documentation warns that merging single-field indexes is slow there.
 */
export function isServed(config, query) {
  const { where, orderBy = [] } = query;
  const fixed = where.filter(([, operator]) => !INEQUALITIES.includes(operator));
  const ranged = new Set(where.filter((condition) => !fixed.includes(condition)).map(([field]) => field));
  const implied = [...ranged].filter((field) => !orderBy.some(([ordered]) => ordered === field)).sort();
  const order = withId([...orderBy, ...implied.map((field) => [field, lastDirection(orderBy)])]);

  const conditionFor = ([field, mode]) =>
    fixed.find(
      ([name, operator]) => name === field && operator.startsWith('array') === (mode === 'contains'),
    );
  const covers = indexesFor(config, query)
    .filter((index) => String(index.slice(-order.length)) === String(order))
    .map((index) => index.slice(0, -order.length).map(conditionFor))
    .filter((conditions) => conditions.every(Boolean));

  const coversAll = (conditions) => fixed.every((condition) => conditions.includes(condition));
  const hasArrayCondition = fixed.some(([, operator]) => operator.startsWith('array'));
  const mergeable = covers.filter((conditions) => !hasArrayCondition || conditions.length > 1);
  return covers.some(coversAll) || (ranged.size === 0 && mergeable.length > 1 && coversAll(mergeable.flat()));
}

/** A query may have 30 disjunctions, and 100 filters, orderings and parents once they are multiplied out. */
export function isWithinLimits({ collection, where, orderBy = [] }) {
  const disjunctions = where
    .filter(([, operator]) => operator === 'in' || operator === 'array-contains-any')
    .reduce((product, [, , values]) => product * values.length, 1);
  const parts = disjunctions * where.length + withId(orderBy).length + Number(collection.includes('/'));
  const arrayConditions = where.filter(([, operator]) => operator.startsWith('array'));
  return disjunctions >= 1 && disjunctions <= 30 && parts <= 100 && arrayConditions.length <= 1;
}
