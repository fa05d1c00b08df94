import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { allCities } from '../list';
import { KNOWN_LIMITS } from './boundaries';
import { chooseCities } from './choices';
import { readPlaces } from './sources';
import { toCityTable, toNameShelves } from './tables';

function write(file: string, data: object): void {
  writeFileSync(path.join(__dirname, '../data', file), `${JSON.stringify(data, null, 1)}\n`);
}

const published = allCities();
const choices = chooseCities(readPlaces(), published, KNOWN_LIMITS);
write('cities.json', toCityTable(choices));
write('names.json', toNameShelves(choices));
console.log(`${choices.length} cities, ${choices.length - published.length} of them new.`);
