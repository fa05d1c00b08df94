const SUBSTITUTES: Record<string, string> = { '♀': ' (Female)', '♂': ' (Male)', Ħ: 'H', ħ: 'h', ǝ: 'ə' };

/** A species' or city's name within the card's font, which lacks the rarer accents and other scripts. */
export function drawable(name: string): string {
  return name
    .replace(/[♀♂Ħħǝ]/g, (sign) => SUBSTITUTES[sign] ?? sign)
    .replace(/[ơư\u1e00-\u1eff]/g, (letter) => letter.normalize('NFD'))
    .replace(/[\u0300-\u06ff]/g, '');
}
