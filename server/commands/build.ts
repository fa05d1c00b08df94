import { copyFile, readdir } from 'node:fs/promises';
import path from 'node:path';

import { bundleFunctions } from './bundle';

const SERVER = path.join(__dirname, '..');
const DIST = path.join(SERVER, 'dist');

async function build(): Promise<void> {
  await (await bundleFunctions(DIST)).dispose();
  const settings = (await readdir(SERVER)).filter(
    (name) => name.startsWith('.env') && name !== '.env.example',
  );
  await Promise.all(settings.map((name) => copyFile(path.join(SERVER, name), path.join(DIST, name))));
}

void build();
