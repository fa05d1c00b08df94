import { fold } from '../text';
import nameRows from './data/names.json';
import type { NameRow } from './rows';

export const CREATURE_NAMES = nameRows as NameRow[];

const HIRAGANA_TO_KATAKANA = 0x60;

/** `fold`, with the signs that tell Nidoran's kinds and Unown's forms apart spelt out as words. */
export function foldName(name: string): string {
  return fold(
    name
      .replace(/♀\ufe0f?/g, ' female ')
      .replace(/♂\ufe0f?/g, ' male ')
      .replace(/(^|[\s(])!/, ' exclamation ')
      .replace(/(^|[\s(])\?/, ' question ')
      // Japanese names are in katakana, which keyboards type as hiragana first.
      .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA)),
  ).replace(/ forme?\b/, '');
}
