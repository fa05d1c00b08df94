export type Operator = '==' | '!=' | '>' | '>=' | '<' | '<=' | 'in' | 'array-contains' | 'array-contains-any';
export type Condition = readonly [field: string, operator: Operator, value: unknown];
export type Ordering = readonly [field: string, direction: 'asc' | 'desc'];

/** Orders by document id, to break ties so that a cursor never skips or repeats a row. */
export const DOCUMENT_ID = '__name__';

/**
 * A Firestore query as data. The emulator ignores composite indexes, so every query is described in this
 * folder, where a test can hold it against `firestore.indexes.json`.
 */
export interface QuerySpec {
  collection: string;
  where: readonly Condition[];
  orderBy?: readonly Ordering[];
  /** One value for each ordering. */
  startAfter?: readonly unknown[];
  limit?: number;
}
