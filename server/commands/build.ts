import { rm } from 'node:fs/promises';
import path from 'node:path';

import { bundleFunctions } from './bundle';
import { copySettings } from './settings';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(SOURCE_DIRECTORY, 'dist');

async function buildServer(): Promise<void> {
  // The whole directory is deployed, so a `.env` file from an earlier build must not survive.
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await (await bundleFunctions(OUTPUT_DIRECTORY)).dispose();
  await copySettings(SOURCE_DIRECTORY, OUTPUT_DIRECTORY);
}

buildServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
