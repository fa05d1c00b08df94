import type { ElementType } from './catalog/types';

/** The colours that the app, the profile page and its preview card draw with. */
export const PALETTE = {
  page: '#020617',
  card: '#0c1426',
  field: '#0f172a',
  well: '#040919',
  raised: '#1e293b',
  edge: '#334155',
  title: '#f8fafc',
  body: '#cbd5e1',
  muted: '#94a3b8',
} as const;

/** Each meaning has one hue, and a pale shade for text on that hue's tint. */
export const TONES = {
  brand: { hue: '#0cd3f1', pale: '#a5f3fc' },
  shiny: { hue: '#facc15', pale: '#fef08a' },
  wanted: { hue: '#fb7185', pale: '#fecdd3' },
  tradeable: { hue: '#6dda5f', pale: '#bbf7b0' },
  warning: { hue: '#f59e0b', pale: '#fde68a' },
  error: { hue: '#f43f5e', pale: '#fda4af' },
  neutral: { hue: '#94a3b8', pale: '#e2e8f0' },
} as const;
export type Tone = keyof typeof TONES;

/** Each type's colour, and the Material Design Icons glyph that stands in for artwork. */
export const TYPE_LOOK = {
  normal: { color: '#94a3b8', glyph: 'paw' },
  fire: { color: '#ea580c', glyph: 'fire' },
  water: { color: '#0ea5e9', glyph: 'water' },
  grass: { color: '#10b981', glyph: 'leaf' },
  electric: { color: '#eab308', glyph: 'lightning-bolt' },
  ice: { color: '#06b6d4', glyph: 'snowflake' },
  fighting: { color: '#dc2626', glyph: 'boxing-glove' },
  poison: { color: '#a855f7', glyph: 'skull' },
  ground: { color: '#d97706', glyph: 'terrain' },
  flying: { color: '#6366f1', glyph: 'feather' },
  psychic: { color: '#ec4899', glyph: 'eye' },
  bug: { color: '#84cc16', glyph: 'bug' },
  rock: { color: '#78716c', glyph: 'diamond-stone' },
  ghost: { color: '#8b5cf6', glyph: 'ghost' },
  dragon: { color: '#4f46e5', glyph: 'weather-hurricane' },
  dark: { color: '#52525b', glyph: 'moon-waning-crescent' },
  steel: { color: '#6b7280', glyph: 'nut' },
  fairy: { color: '#e879f9', glyph: 'flower' },
} as const satisfies Record<ElementType, { color: string; glyph: string }>;

export type TypeGlyph = (typeof TYPE_LOOK)[ElementType]['glyph'];

/** A species' emblem: its first type's glyph on a gradient of its types' colours. */
export function emblemOf(types: readonly [ElementType, ...ElementType[]]): {
  glyph: TypeGlyph;
  colors: [string, string];
} {
  const first = TYPE_LOOK[types[0]];
  return {
    glyph: first.glyph,
    colors: [first.color, types[1] ? TYPE_LOOK[types[1]].color : `${first.color}80`],
  };
}
