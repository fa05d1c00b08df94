import { readFileSync } from 'node:fs';

import type { Font } from 'satori';

export const FONTS: Font[] = [
  {
    name: 'Poppins',
    weight: 500,
    data: readFileSync(require.resolve('@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf')),
  },
  {
    name: 'Poppins',
    weight: 700,
    data: readFileSync(require.resolve('@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf')),
  },
];

const SUBSTITUTES: Record<string, string> = { '♀': ' (Female)', '♂': ' (Male)', Ħ: 'H', ħ: 'h', ǝ: 'ə' };

/** A species' or city's name within the card's font, which lacks the rarer accents and other scripts. */
export function drawable(name: string): string {
  return name
    .replace(/[♀♂Ħħǝ]/g, (sign) => SUBSTITUTES[sign] ?? sign)
    .replace(/[ơư\u1e00-\u1eff]/g, (letter) => letter.normalize('NFD'))
    .replace(/[\u0300-\u06ff]/g, '');
}
