import { ELEMENT_TYPES, type ElementType } from '../types';

/** Moves whose key is not the name that the game shows. */
const MOVE_NAMES: Record<string, string> = {
  FUTURESIGHT: 'Future Sight',
  LOCK_ON: 'Lock-On',
  MUD_SLAP: 'Mud-Slap',
  NATURES_MADNESS: "Nature's Madness",
  POWER_UP_PUNCH: 'Power-Up Punch',
  PYROBALL: 'Pyro Ball',
  SUPER_POWER: 'Superpower',
  V_CREATE: 'V-create',
  VICE_GRIP: 'Vise Grip',
  X_SCISSOR: 'X-Scissor',
};

/** Form keys that stand before the creature's name. */
const FORM_ADJECTIVES: Record<string, string> = {
  ALOLA: 'Alolan',
  GALARIAN: 'Galarian',
  HISUIAN: 'Hisuian',
  PALDEA: 'Paldean',
  ARMORED: 'Armored',
};

const FORM_NAMES: Record<string, string> = {
  NORMAL: '',
  STANDARD: '',
  EXCLAMATION_POINT: '!',
  QUESTION_MARK: '?',
  TEN_PERCENT: '10%',
  FIFTY_PERCENT: '50%',
  RED_STRIPED: 'Red-Striped',
  BLUE_STRIPED: 'Blue-Striped',
  WHITE_STRIPED: 'White-Striped',
  POKEBALL: 'Poké Ball',
  POMPOM: 'Pom-Pom',
  PAU: "Pa'u",
  TWO: 'Two-Segment',
  THREE: 'Three-Segment',
};

function titleCase(key: string): string {
  return key
    .split('_')
    .map((word) => (word === 'OF' ? 'of' : word.charAt(0) + word.slice(1).toLowerCase()))
    .join(' ');
}

export function moveName(key: string): string {
  const bare = key
    .replace(/_FAST$/, '')
    .replace(/^(WEATHER_BALL|TECHNO_BLAST|AURA_WHEEL)_.+/, '$1')
    .replace(/_PLUS/g, '+');
  return MOVE_NAMES[bare] ?? titleCase(bare);
}

/** "Alolan Vulpix", "Giratina (Origin)", "Paldean Tauros (Aqua)" */
export function speciesName(creature: string, formKey: string): string {
  const [first = '', ...rest] = formKey.split('_');
  const adjective = FORM_ADJECTIVES[first];
  const key = adjective ? rest.join('_') : formKey;
  // Spinda's patterns count from 0 in the data and from 1 among players.
  const form = /^\d\d$/.test(key) ? `Pattern ${Number(key) + 1}` : (FORM_NAMES[key] ?? titleCase(key));
  return [adjective, creature, form && `(${form})`].filter(Boolean).join(' ');
}

export function elementType(key: string): ElementType {
  const type = ELEMENT_TYPES.find((name) => key === `POKEMON_TYPE_${name.toUpperCase()}`);
  if (!type) throw new Error(`${key} is a new type: add it to ELEMENT_TYPES.`);
  return type;
}
