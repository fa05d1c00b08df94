import { object, type ObjectSchema } from 'yup';

import { numberField, type Range } from './numberField';

/** A filter's range. Either end may be open. */
export interface Bounds {
  from: number | null;
  to: number | null;
}

export const UNBOUNDED: Bounds = { from: null, to: null };

export function isWithin(value: number, { from, to }: Bounds): boolean {
  return (from === null || value >= from) && (to === null || value <= to);
}

/** "CP 100–1500", "Level 30+" or "CP up to 1500"; null when both ends are open. */
export function boundsLabel(label: string, { from, to }: Bounds): string | null {
  if (to === null) return from === null ? null : `${label} ${from}+`;
  return from === null ? `${label} up to ${to}` : `${label} ${from}–${to}`;
}

/** Bounds whose ends are numbers or typed text. */
export function boundsField(label: string, range: Range): ObjectSchema<Bounds> {
  const end = numberField(label, range);
  return object({
    from: end,
    to: end.test(
      'order',
      `${label} must run from the lower to the higher`,
      (to, { parent }) => to === null || to >= ((parent as Bounds).from || 0),
    ),
  }).required();
}
