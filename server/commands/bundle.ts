import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context, type BuildContext } from 'esbuild';

import { dependencies } from '../package.json';

/** Installed beside the bundle: the runtime looks for the first two, and the rest carry binary files. */
const INSTALLED = [
  'firebase-admin',
  'firebase-functions',
  '@resvg/resvg-js',
  'satori',
  '@expo-google-fonts/poppins',
] as const;

/** Builds the functions, with the domain, into a folder that deploys alone. Dispose of the result, or let it watch. */
export async function bundleFunctions(folder: string): Promise<BuildContext> {
  const manifest = {
    name: 'sparedex-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(INSTALLED.map((name) => [name, dependencies[name]])),
  };
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'package.json'), JSON.stringify(manifest, null, 2));

  const build = await context({
    entryPoints: [path.join(__dirname, '../index.ts')],
    outfile: path.join(folder, manifest.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...INSTALLED],
  });
  await build.rebuild();
  return build;
}
