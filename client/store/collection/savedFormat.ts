/**
 * How lists are written to the device. The checks are plain functions because they run on 15,000 rows before the
 * first one shows. They judge types only: a row stays readable when a limit changes.
 */

const FORMAT_VERSION = 1;

type Check = (value: unknown) => boolean;
export type Shape<Value> = { [Key in keyof Value]-?: Check };

export const isNumber: Check = Number.isFinite;
export const isText: Check = (value) => typeof value === 'string';
export const isFlag: Check = (value) => typeof value === 'boolean';

export function orNull(check: Check): Check {
  return (value) => value === null || check(value);
}

export function oneOf(options: readonly unknown[]): Check {
  return (value) => options.includes(value);
}

export function listOf(check: Check): Check {
  return (value) => Array.isArray(value) && value.every(check);
}

export function shaped<Value>(shape: Shape<Value>): Check {
  const checks = Object.entries<Check>(shape);
  return (value) =>
    typeof value === 'object' &&
    value !== null &&
    checks.every(([key, check]) => check(Reflect.get(value, key)));
}

export function pack<Body extends object>(body: Body): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...body });
}

/** Null when the text is missing, damaged or of a version that this release doesn't know. */
export function unpack<Body>(text: string | null | undefined, shape: Shape<Body>): Body | null {
  try {
    const body = JSON.parse(text ?? '') as Body & { version: unknown };
    return body.version === FORMAT_VERSION && shaped(shape)(body) ? body : null;
  } catch {
    return null;
  }
}

export interface RowFormat<Value> {
  toRow(value: Value): unknown[];
  /** Null when the row is damaged. */
  fromRow(row: unknown): Value | null;
  same(one: Value, other: Value): boolean;
}

/** Saves a value as a list of its fields, without their names. The order of `columns` is the saved order. */
export function rowFormat<Value>(columns: Shape<Value>): RowFormat<Value> {
  const names = Object.keys(columns) as (keyof Value)[];
  const checks = Object.values<Check>(columns);
  const toRow = (value: Value): unknown[] => names.map((name) => value[name]);
  return {
    toRow,
    fromRow(row) {
      if (!Array.isArray(row) || !checks.every((check, column) => check(row[column]))) return null;
      // Overwriting a copy gives every value one compact layout, which adding fields one by one does not.
      const value: Record<keyof Value, unknown> = { ...columns };
      names.forEach((name, column) => (value[name] = row[column]));
      return value as Value;
    },
    same: (one, other) => JSON.stringify(toRow(one)) === JSON.stringify(toRow(other)),
  };
}
