import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** The device's own choice of a 12- or 24-hour clock. */
const CLOCK = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function clockTime(time: number): string {
  return CLOCK.format(time);
}

export function dayName(time: number): string {
  if (isToday(time)) return 'Today';
  if (isYesterday(time)) return 'Yesterday';
  return format(time, isThisYear(time) ? 'd MMM' : 'd MMM yyyy');
}

export function shortTime(time: number): string {
  return isToday(time) ? clockTime(time) : dayName(time);
}
