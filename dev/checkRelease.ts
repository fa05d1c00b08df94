import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PASSWORD } from './demo/arrange';
import { PROJECT_ID } from './stack/addresses';
import { ROOT } from './stack/environment';
import { exportApp } from './stack/expo';
import { runCommand, SetupError } from './stack/lifetime';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(ROOT, 'client/dist');

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const file = path.join(directory, readdirSync(directory).find((name) => !name.endsWith('.map')) ?? '');
  const bundle = readFileSync(file);
  const { sources, sourcesContent } = JSON.parse(readFileSync(`${file}.map`, 'utf8')) as SourceMap;
  if (!sources.includes('/client/index.ts'))
    throw new SetupError(`The ${platform} bundle lacks the production entry point.`);

  // NativeWind's style module starts as an empty file, and the export succeeds even if it stays empty.
  const stylesIndex = sources.findIndex((source) => source.endsWith(`css-interop/.cache/${platform}.js`));
  if (!sourcesContent[stylesIndex]?.includes('bg-page'))
    throw new SetupError(`The ${platform} bundle lacks the compiled NativeWind styles.`);

  const developmentContent = [
    ...sources.filter((source) => /^\/(dev|test)\//.test(source)),
    ...[PASSWORD, PROJECT_ID].filter((text) => bundle.includes(text)),
  ];
  if (developmentContent.length > 0)
    throw new SetupError(
      `The ${platform} bundle contains development code: ${developmentContent.join(', ')}`,
    );
  console.log(
    `${platform}: ${sources.length} modules, ${(bundle.length / 1e6).toFixed(1)} MB, nothing from dev/ or test/`,
  );
}

runCommand(async () => {
  await exportApp('client', OUTPUT_DIRECTORY, [
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--source-maps',
  ]);
  PLATFORMS.forEach(checkBundle);
  return 0;
});
