import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { CatalogFiles } from './build';

function pathOf(name: string): string {
  return join(__dirname, '..', 'data', `${name}.json`);
}

function read<Name extends keyof CatalogFiles>(name: Name): CatalogFiles[Name] {
  return JSON.parse(readFileSync(pathOf(name), 'utf8')) as CatalogFiles[Name];
}

export function readCatalog(): CatalogFiles {
  return {
    species: read('species'),
    moves: read('moves'),
    names: read('names'),
    cpMultipliers: read('cpMultipliers'),
  };
}

/** One row a line, so that a refresh reads well as a diff. */
export function writeCatalog(catalog: CatalogFiles): void {
  for (const [name, rows] of Object.entries<unknown[]>({ ...catalog })) {
    writeFileSync(pathOf(name), `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`);
  }
}
