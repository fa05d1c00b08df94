import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context, type BuildContext } from 'esbuild';

import { packages as lockedPackages } from '../../package-lock.json';

/** Installed at deployment instead of bundled: the runtime loads the first two, and the rest ship binary files. */
const EXTERNAL_PACKAGES = [
  'firebase-admin',
  'firebase-functions',
  '@resvg/resvg-js',
  'satori',
  '@expo-google-fonts/poppins',
] as const;

/** Bundles the functions and the domain into a standalone package. The caller disposes of the context or watches. */
export async function bundleFunctions(outputDirectory: string): Promise<BuildContext> {
  const manifest = {
    name: 'sparedex-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    // The lockfile is not deployed, so a version range would install releases that no test has run against.
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name) => [name, lockedPackages[`node_modules/${name}`].version]),
    ),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

  const build = await context({
    entryPoints: [path.join(__dirname, '../index.ts')],
    outfile: path.join(outputDirectory, manifest.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    // ES modules can be tree-shaken. The CommonJS build of the icon set would add 3 MB to every cold start.
    mainFields: ['module', 'main'],
    external: [...EXTERNAL_PACKAGES],
  });
  await build.rebuild();
  return build;
}
