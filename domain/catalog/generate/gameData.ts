import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import ts from 'typescript';

/** The game names a move by its key, or by its id while the key is still unpublished. */
export type MoveReference = string | number;

export interface SpeciesTemplate {
  form?: string;
  type: string;
  type2?: string;
  stats: { baseAttack: number; baseDefense: number; baseStamina: number };
  quickMoves?: MoveReference[];
  cinematicMoves?: MoveReference[];
  eliteQuickMove?: MoveReference[];
  eliteCinematicMove?: MoveReference[];
  nonTmCinematicMoves?: MoveReference[];
  formChange?: {
    availableForm: string[];
    moveReassignment?: Record<string, { replacementMoves?: MoveReference[] }[]>;
  }[];
  shadow?: { purifiedChargeMove: MoveReference; shadowChargeMove: MoveReference };
  isTradable?: boolean;
  pokemonClass?: string;
}

export interface FormList {
  pokemon: string;
  forms?: { form?: string; isCostume?: boolean }[];
}

/** `V0149_POKEMON_DRAGONITE` has the number 149 and the key `DRAGONITE`. */
interface Template<Data> {
  number: number;
  key: string;
  data: Data;
}

export interface GameData {
  species: Template<SpeciesTemplate>[];
  formLists: Template<FormList>[];
  moves: Template<{ pokemonType: string }>[];
  /** One for each whole level, from 1. */
  cpMultipliers: number[];
}

const PACKAGE_ROOT = dirname(
  ts.resolveModuleName('pogo-masterfile-types', __filename, { module: ts.ModuleKind.Preserve }, ts.sys)
    .resolvedModule!.resolvedFileName,
);

function valueOf(node: ts.Node): unknown {
  if (ts.isLiteralTypeNode(node)) return JSON.parse(node.getText());
  if (ts.isTupleTypeNode(node)) return node.elements.map(valueOf);
  if (ts.isTypeReferenceNode(node)) return node.typeArguments?.map(valueOf);
  if (!ts.isTypeLiteralNode(node) && !ts.isInterfaceDeclaration(node)) return undefined;
  return Object.fromEntries(
    node.members
      .filter(ts.isPropertySignature)
      .map(({ name, type }) => [name.getText(), type && valueOf(type)]),
  );
}

function statementsOf(group: string): ts.Statement[] {
  const folder = join(PACKAGE_ROOT, group, 'entries');
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.d.ts'))
    .flatMap((file) => [
      ...ts.createSourceFile(file, readFileSync(join(folder, file), 'utf8'), ts.ScriptTarget.Latest, true)
        .statements,
    ]);
}

/** Each template is declared as `S<Group<"TEMPLATE_ID", { …its values as literal types }>>`. */
function templatesOf<Data>(group: string): Template<Data>[] {
  return statementsOf(group)
    .filter(ts.isTypeAliasDeclaration)
    .flatMap((alias) => (valueOf(alias.type) ?? []) as [string, Data][])
    .flatMap(([templateId, data]) => {
      const [, number, key] = /^(?:FORMS_)?V(\d+)_(?:POKEMON|MOVE)_(.+)$/.exec(templateId) ?? [];
      return key ? [{ number: Number(number), key, data }] : [];
    })
    .sort((one, other) => one.number - other.number);
}

export function readGameData(): GameData {
  const levels = statementsOf('singletons')
    .filter(ts.isInterfaceDeclaration)
    .find(({ name }) => name.text === 'PlayerLevel');
  if (!levels) throw new Error('The game data has no PlayerLevel settings.');
  return {
    species: templatesOf('pokemon-settings'),
    formLists: templatesOf('form-settings'),
    moves: templatesOf('move-settings'),
    cpMultipliers: (valueOf(levels) as { data: { playerLevel: { cpMultiplier: number[] } } }).data.playerLevel
      .cpMultiplier,
  };
}
