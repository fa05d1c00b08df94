import { fold } from '../text';
import nameRows from './data/names.json';
import type { NameRow } from './rows';

export const CREATURE_NAMES = nameRows as NameRow[];

/** `fold`, with the signs that tell Nidoran's kinds and Unown's forms apart spelt out as words. */
export function foldName(name: string): string {
  return fold(
    name
      .replace(/♀\ufe0f?/g, ' female ')
      .replace(/♂\ufe0f?/g, ' male ')
      .replace(/(^|[\s(])!/, ' exclamation ')
      .replace(/(^|[\s(])\?/, ' question '),
  );
}
