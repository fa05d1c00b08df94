import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { speciesById } from '@sparedex/domain/catalog';
import { findSpecies } from '@sparedex/domain/catalog/find';
import { moveNames } from '@sparedex/domain/creatures/describe';
import { moveIdsOf } from '@sparedex/domain/creatures/moves';
import { readCollectionFile } from '@sparedex/domain/transfer/readFile';
import { refuseIfTooLarge } from '@sparedex/domain/transfer/refusal';

function inspectImport(file: string): object {
  // npm runs scripts from the project's root, and names the caller's folder in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  refuseIfTooLarge(statSync(path).size);
  const { rows, leftOut } = readCollectionFile(readFileSync(path));
  const creatures = rows.map(({ fields }) => {
    const { dex, name } = speciesById(fields.speciesId);
    return {
      dex,
      name,
      cp: fields.cp,
      level: fields.level,
      shiny: fields.shiny,
      moves: moveNames(moveIdsOf(fields)),
    };
  });
  return { creatures, leftOut };
}

async function inspect([subject, ...words]: string[]): Promise<object> {
  const text = words.join(' ');
  if (subject === 'import' && text) return inspectImport(text);
  if (subject === 'species') return findSpecies(text).map(({ dex, name }) => ({ dex, name }));
  if (subject === 'city') {
    const { findCities } = await import('@sparedex/domain/cities/find');
    return findCities(text).map(({ name, region, countryCode }) => ({ name, region, countryCode }));
  }
  throw new Error('Usage: npm run -s inspect -- import FILE | species TEXT | city TEXT');
}

inspect(process.argv.slice(2)).then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
