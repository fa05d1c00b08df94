import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PASSWORD } from './demo/arrange';
import { PROJECT_ID } from './stack/addresses';
import { ROOT } from './stack/environment';
import { exportApp } from './stack/expo';
import { runCommand, SetupError } from './stack/lifetime';

const PLATFORMS = ['ios', 'android'];
const OUTPUT = path.join(ROOT, 'client/dist');

function checkBundle(platform: string): void {
  const folder = path.join(OUTPUT, '_expo/static/js', platform);
  const file = path.join(folder, readdirSync(folder).find((name) => !name.endsWith('.map')) ?? '');
  const bundle = readFileSync(file);
  const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8')) as { sources: string[] };
  if (!sources.includes('/client/index.ts'))
    throw new SetupError(`The ${platform} bundle lacks the production entry point.`);

  const strays = [
    ...sources.filter((source) => /^\/(dev|test)\//.test(source)),
    ...[PASSWORD, PROJECT_ID].filter((text) => bundle.includes(text)),
  ];
  if (strays.length > 0)
    throw new SetupError(`The ${platform} bundle holds development code: ${strays.join(', ')}`);
  console.log(
    `${platform}: ${sources.length} modules, ${(bundle.length / 1e6).toFixed(1)} MB, nothing from dev/ or test/`,
  );
}

runCommand(async () => {
  await exportApp('client', OUTPUT, [
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--source-maps',
  ]);
  PLATFORMS.forEach(checkBundle);
  return 0;
});
