import { number, type NumberSchema } from 'yup';

export interface Range {
  min: number;
  max: number;
  step?: number;
}

/** Typed text as a number: null when blank, NaN when it is none. Many keypads offer only a decimal comma. */
export function parseNumber(text: string): number | null {
  const trimmed = text.trim();
  if (trimmed === '') return null;
  return /^\d+([.,]\d{0,2})?$/.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}

export function isInRange(value: number, { min, max, step = 1 }: Range): boolean {
  return value >= min && value <= max && value % step === 0;
}

/** An optional number in a range, given as a number or as typed text. */
export function numberField(label: string, range: Range): NumberSchema<number | null> {
  const { min, max, step = 1 } = range;
  const message =
    step === 1
      ? `${label} must be a whole number from ${min} to ${max}`
      : `${label} must be from ${min} to ${max}, in steps of ${step}`;
  return number()
    .transform((value: number, typed: unknown) => (typeof typed === 'string' ? parseNumber(typed) : value))
    .typeError(message)
    .nullable()
    .defined()
    .test('range', message, (value) => value === null || isInRange(value, range));
}
