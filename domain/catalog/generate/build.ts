import pokemon from 'pokemon';
import { LEVEL } from '../../limits';
import type { MoveRow, NameRow, SpeciesRow } from '../rows';
import type { Species } from '../types';
import { ownableForms, type Form } from './forms';
import type { GameData, MoveReference, SpeciesTemplate } from './gameData';
import { elementType, moveName, speciesName } from './spelling';

export interface CatalogFiles {
  species: SpeciesRow[];
  moves: MoveRow[];
  names: NameRow[];
  cpMultipliers: number[];
}

const LANGUAGES = ['de', 'es', 'fr', 'ja', 'ko', 'ru', 'th', 'zh-Hans', 'zh-Hant'] as const;
const RARITIES: Record<string, Species['rarity']> = {
  POKEMON_CLASS_LEGENDARY: 'legendary',
  POKEMON_CLASS_MYTHIC: 'mythical',
  POKEMON_CLASS_ULTRA_BEAST: 'ultraBeast',
};
/** It copies its moves from other creatures, so the game lists none. */
const SMEARGLE = 235;
/** Second animations and battle effects, which no creature knows as a move. */
const UNUSED_MOVE = /_BLASTOISE$|^WRAP_|^GULP_MISSILE_/;
/** Moves that come only with the catch, and are in none of the game's lists. */
const UNLISTED_MOVES: Record<string, MoveReference[]> = {
  DIALGA_ORIGIN: ['ROAR_OF_TIME'],
  PALKIA_ORIGIN: ['SPACIAL_REND'],
};
/** A default form's id is its dex number; each further form adds this. */
export const FORM_ID_STEP = 10_000;

function ordinaryMoves({ quickMoves = [], cinematicMoves = [] }: SpeciesTemplate): MoveReference[] {
  return [...quickMoves, ...cinematicMoves];
}

function everyMove(template: SpeciesTemplate): MoveReference[] {
  const { eliteQuickMove = [], eliteCinematicMove = [], nonTmCinematicMoves = [], shadow } = template;
  return [
    ...ordinaryMoves(template),
    ...eliteQuickMove,
    ...eliteCinematicMove,
    ...nonTmCinematicMoves,
    ...(shadow ? [shadow.purifiedChargeMove, shadow.shadowChargeMove] : []),
  ];
}

/** Moves that come with changing into a form, such as Behemoth Blade, are listed on the form it was before. */
function movesGainedByChange({ template }: Form, templates: SpeciesTemplate[]): MoveReference[] {
  return templates
    .flatMap(({ formChange = [] }) => formChange)
    .filter(({ availableForm }) => availableForm.some((form) => form === template.form))
    .flatMap(({ moveReassignment = {} }) => Object.values(moveReassignment).flat())
    .flatMap(({ replacementMoves = [] }) => replacementMoves);
}

function englishName(dex: number): string {
  return pokemon.getName(dex).replace('’', "'");
}

/** The catalog as today's game data alone describes it. */
export function buildCatalog(game: GameData): CatalogFiles {
  const moves = game.moves.filter(({ key }) => !UNUSED_MOVE.test(key));

  function moveIds(references: MoveReference[]): number[] {
    const ids = references.map((reference) => {
      const move = moves.find(({ key, number }) => reference === key || reference === number);
      if (!move) throw new Error(`The game data names the move ${reference} and does not describe it.`);
      return move.number;
    });
    return [...new Set(ids)];
  }

  const species = game.formLists.flatMap(({ number: dex, data: formList }) => {
    const templates = game.species.filter(({ number }) => number === dex).map(({ data }) => data);
    return ownableForms(formList, templates).map((form, position, forms): SpeciesRow => {
      const { type, type2, stats, isTradable = false, pokemonClass = '' } = form.template;
      const ordinary = moveIds(dex === SMEARGLE ? moves.map(({ key }) => key) : ordinaryMoves(form.template));
      const all = moveIds([
        ...[form.template, ...form.looks].flatMap(everyMove),
        ...movesGainedByChange(form, templates),
        ...(UNLISTED_MOVES[form.template.form ?? ''] ?? []),
      ]);
      return [
        dex + position * FORM_ID_STEP,
        dex,
        form.key,
        forms.length > 1 ? speciesName(englishName(dex), form.key) : englishName(dex),
        type2 ? [elementType(type), elementType(type2)] : [elementType(type)],
        [stats.baseAttack, stats.baseDefense, stats.baseStamina],
        ordinary,
        all.filter((id) => !ordinary.includes(id)),
        isTradable,
        RARITIES[pokemonClass] ?? 'ordinary',
      ];
    });
  });

  return {
    species,
    moves: moves.map(({ number, key, data }) => [
      number,
      moveName(key),
      key.endsWith('_FAST') ? 'fast' : 'charged',
      elementType(data.pokemonType),
    ]),
    names: [...new Set(species.map(([, dex]) => dex))].map((dex) => {
      const translations = new Set(LANGUAGES.flatMap((language) => pokemon.all(language)[dex - 1] || []));
      translations.delete(pokemon.getName(dex));
      return [dex, englishName(dex), ...translations];
    }),
    // One level past the limit, which a temporary boost reaches.
    cpMultipliers: game.cpMultipliers.slice(0, LEVEL.max + 1),
  };
}
