import { copyFile, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseEnv } from 'node:util';

/** Host names are lower case, so this also rejects the `PROJECT_ID` placeholder of `.env.example`. */
const SITE_URL_PATTERN = /^https:\/\/[a-z0-9.-]+(\/[^\s?#]*)?$/;

/**
 * Copies the `.env` files that the Firebase CLI reads at deployment.
 * Throws on an invalid `SITE_URL`, which the CLI would deploy unchecked.
 */
export async function copySettings(sourceDirectory: string, outputDirectory: string): Promise<void> {
  const fileNames = (await readdir(sourceDirectory)).filter(
    (name) => name.startsWith('.env') && name !== '.env.example',
  );
  for (const fileName of fileNames) {
    const file = path.join(sourceDirectory, fileName);
    const { SITE_URL: siteUrl } = parseEnv(await readFile(file, 'utf8')) as NodeJS.Dict<string>;
    if (siteUrl !== undefined && !SITE_URL_PATTERN.test(siteUrl))
      throw new Error(`SITE_URL in ${file} must be the https URL of the site function, got "${siteUrl}".`);
    await copyFile(file, path.join(outputDirectory, fileName));
  }
}
