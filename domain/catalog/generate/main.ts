import { countOf } from '../../wording';
import { buildCatalog } from './build';
import { readCatalog, writeCatalog } from './files';
import { readGameData } from './gameData';
import { mergeCatalog } from './merge';

const published = readCatalog();
const catalog = mergeCatalog(published, buildCatalog(readGameData()));
writeCatalog(catalog);

console.log(
  `${countOf(catalog.species.length, 'form')} (${catalog.species.length - published.species.length} new) and ` +
    `${countOf(catalog.moves.length, 'move')} (${catalog.moves.length - published.moves.length} new)`,
);
