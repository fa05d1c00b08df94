import { ELEMENT_TYPES } from '@sparedex/domain/catalog/types';
import { emblemOf, PALETTE, TONES } from '@sparedex/domain/look';

const { page, card, field, well, raised, edge, title, body, muted } = PALETTE;

// The content security policy forbids style attributes, so every colour has a class.
const TONE_CLASSES = Object.entries(TONES).map(
  ([tone, { hue, pale }]) => `.${tone} { --fill: ${hue}21; --line: ${hue}80; --ink: ${pale} }`,
);
const TYPE_CLASSES = ELEMENT_TYPES.map((type) => {
  const [own, faded] = emblemOf([type]).colors;
  return `.${type} { --from: ${own}; --to: ${faded} } .emblem.and-${type} { --to: ${own} }`;
});

const FRAME = `
* { box-sizing: border-box; margin: 0; padding: 0 }
html { color-scheme: dark; background: ${page}; -webkit-text-size-adjust: 100% }
body {
  display: flex; flex-direction: column; max-width: 1200px; min-height: 100dvh; margin: auto; padding: 0 16px;
  color: ${body}; font: 0.875rem/1.4 system-ui, sans-serif; overflow-wrap: anywhere
}
h1, h3, b, dd { color: ${title} }
h1 { font-size: 1.25rem; font-weight: 800; line-height: 1.25 }
h2, dt { color: ${muted}; font-size: 0.6875rem; font-weight: 600; text-transform: uppercase }
h3 { font-size: 1rem; font-weight: 600; line-height: 1.3 }
a { color: inherit; text-decoration: none }
a:hover, button:hover { filter: brightness(1.25) }
a:active, button:active { opacity: 0.6 }
:focus-visible { outline: 2px solid ${TONES.brand.hue}; outline-offset: 2px }
svg { flex: none; width: 18px; height: 18px; fill: currentColor }
header { display: flex; align-items: center; gap: 8px; min-height: 60px }
header b { flex: none; font-size: 1.125rem; font-weight: 800 }
time { margin-left: auto; color: ${muted}; font-size: 0.75rem; text-align: right }
footer { display: grid; gap: 6px; margin-top: auto; padding: 32px 8px 24px; color: ${muted}; font-size: 0.75rem; text-align: center }
`;

const PARTS = `
.card { border: 1px solid ${edge}; border-radius: 24px; background: ${card} }
.buttons { display: flex; flex-wrap: wrap; justify-content: center; gap: 8px }
.buttons .button { flex-grow: 1 }
.button {
  display: flex; flex: none; align-items: center; justify-content: center; gap: 6px; min-height: 44px; padding: 0 14px;
  border: 1px solid ${edge}; border-radius: 22px; background: ${field}; color: ${title}; font-weight: 600
}
.primary { border-color: ${TONES.brand.hue}; background: ${TONES.brand.hue}; color: ${page} }
.tinted { border: 1px solid var(--line); background: var(--fill); color: var(--ink) }
.badges { display: flex; flex-wrap: wrap; gap: 4px; padding: 4px 0 }
.badges span { padding: 0 8px; border-radius: 12px; font-weight: 600 }
.buttons:empty, .badges:empty { display: none }
.avatar, .symbol, .emblem { display: grid; flex: none; place-items: center; width: 54px; height: 54px }
.notice { display: grid; justify-items: center; gap: 12px; max-width: 340px; margin: auto auto 0; padding: 32px 0; text-align: center }
.notice .button { margin-top: 8px; padding: 0 32px }
.symbol { width: 64px; height: 64px; border-radius: 24px }
.symbol svg, .emblem svg { width: 30px; height: 30px }
`;

const TRAINER = `
.profile, .trainer, .lists, .lists section, .filters { display: grid; grid-template-columns: minmax(0, 1fr); align-items: start; gap: 12px }
.trainer { padding: 16px; background: radial-gradient(260px 150px at 0 0, ${TONES.brand.hue}1c, transparent) ${card} }
.who { display: flex; align-items: center; gap: 12px }
.who p { margin-top: 2px; color: ${muted}; font-size: 0.8125rem }
.who svg { width: 14px; height: 14px; vertical-align: -2px }
.avatar { border-radius: 50%; font-size: 22px; font-weight: 800 }
dl { display: flex; gap: 8px }
dl div { flex: 1; padding: 7px 2px 5px; border: 1px solid var(--line); border-radius: 16px; background: ${well}; text-align: center }
dt { letter-spacing: 0.05em }
dd { font-size: 1.125rem; font-weight: 800 }
`;

const FILTERS = `
nav { display: flex; border-radius: 24px; background: ${card}; box-shadow: inset 0 0 0 1px ${edge} }
nav a { display: grid; flex: 1; place-items: center; min-height: 46px; border: 5px solid transparent; border-radius: 24px; color: ${muted}; font-weight: 600 }
nav [aria-current] { background: ${raised} padding-box; color: ${title} }
form { display: flex; gap: 8px }
.field { display: flex; flex: 1; min-width: 0; border: 1px solid ${edge}; border-radius: 16px; background: ${field} }
.field:focus-within { border-color: ${TONES.brand.hue} }
.field input { flex: 1; min-width: 0; border: 0; outline: 0; background: none; color: ${title}; font: inherit; font-size: 1rem; appearance: none }
.field ::placeholder { color: ${muted} }
.field ::-webkit-search-cancel-button { display: none }
.field a, .field button { display: grid; flex: none; place-items: center; width: 44px; height: 44px; border: 0; border-radius: 16px; background: none; color: ${muted}; cursor: pointer }
`;

const LISTS = `
.lists { scroll-margin-top: 12px }
h2 { margin: 8px 4px -4px; letter-spacing: 0.18em }
.empty { padding: 32px 16px; border: 1px dashed ${edge}; border-radius: 24px; text-align: center }
.tiles { display: grid; grid-template-columns: repeat(var(--across, 2), minmax(0, 1fr)); gap: 12px; list-style: none }
.tiles li { display: flex; flex-direction: column; overflow: hidden; padding: 12px; color: ${muted}; font-size: 0.75rem }
.top { display: flex; order: -1; justify-content: space-between; margin-bottom: 6px }
.top .badges { flex-direction: column; align-items: start; padding: 0; white-space: nowrap }
.emblem { position: relative; margin: 2px 2px 0 0; border-radius: 16px; background: linear-gradient(135deg, var(--from), var(--to)); color: ${title} }
.ringed { box-shadow: 0 0 0 2px ${card}, 0 0 0 4px ${TONES.shiny.hue} }
.emblem svg + svg { position: absolute; top: -8px; right: -8px; width: 20px; height: 20px; padding: 3px; overflow: visible; border-radius: 50%; background: ${TONES.shiny.hue}; color: ${page} }
.power { margin: 2px 0; color: ${body}; font-size: 0.8125rem }
.note { margin-top: 2px; font-style: italic }
`;

const WIDTHS = `
@media (max-width: 374px) {
  form .button span { display: none }
  dt { letter-spacing: 0 }
  h3 { font-size: 0.9375rem }
  .emblem { width: 46px; height: 46px }
}
@media (min-width: 560px) { .tiles { --across: 3 } .lists .buttons .button { flex: 0 0 220px } }
@media (min-width: 720px) { .filters { grid-template-columns: 5fr 7fr } .field input { width: 0 } }
@media (min-width: 1060px) {
  header { min-height: 80px }
  .profile { grid-template-columns: 340px minmax(0, 1fr); gap: 24px }
  .trainer { position: sticky; top: 12px }
  .tiles { --across: 4 }
}
`;

export const STYLES = [FRAME, PARTS, TRAINER, FILTERS, LISTS, WIDTHS, ...TONE_CLASSES, ...TYPE_CLASSES].join(
  '',
);
