import {
  mdiBoxingGlove,
  mdiBug,
  mdiDiamondStone,
  mdiEye,
  mdiFeather,
  mdiFire,
  mdiFlower,
  mdiGhost,
  mdiLeaf,
  mdiLightningBolt,
  mdiMoonWaningCrescent,
  mdiNut,
  mdiPaw,
  mdiSkull,
  mdiSnowflake,
  mdiTerrain,
  mdiWater,
  mdiWeatherHurricane,
} from '@mdi/js';
import { PALETTE, TONES, type TypeGlyph } from '@sparedex/domain/look';

export const GLYPH_PATHS: Record<TypeGlyph, string> = {
  paw: mdiPaw,
  fire: mdiFire,
  water: mdiWater,
  leaf: mdiLeaf,
  'lightning-bolt': mdiLightningBolt,
  snowflake: mdiSnowflake,
  'boxing-glove': mdiBoxingGlove,
  skull: mdiSkull,
  terrain: mdiTerrain,
  feather: mdiFeather,
  eye: mdiEye,
  bug: mdiBug,
  'diamond-stone': mdiDiamondStone,
  ghost: mdiGhost,
  'weather-hurricane': mdiWeatherHurricane,
  'moon-waning-crescent': mdiMoonWaningCrescent,
  nut: mdiNut,
  flower: mdiFlower,
};

const MARK = [
  "<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 100 100'>",
  `<rect x='15' y='17' width='46' height='62' rx='12' fill='${TONES.wanted.hue}' transform='rotate(-14 38 48)'/>`,
  `<g stroke='${PALETTE.page}' stroke-width='4' stroke-linecap='round' stroke-linejoin='round' transform='rotate(8 57 54)'>`,
  `<rect x='31' y='20' width='52' height='68' rx='14' fill='${TONES.brand.hue}'/>`,
  "<path d='M45 46h24m-7-7 7 7-7 7M69 63H45m7-7-7 7 7 7' fill='none'/></g>",
  `<path d='M83 9q2.5 11.5 14 14-11.5 2.5-14 14-2.5-11.5-14-14 11.5-2.5 14-14z' fill='${TONES.shiny.hue}'/></svg>`,
].join('');

/** The Sparedex mark, as an image that needs no request. */
export const MARK_URI = `data:image/svg+xml,${encodeURIComponent(MARK)}`;
