import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { LOCAL, OFFLINE, ROOT } from '../../dev/stack/environment';
import firebaseConfig from '../../firebase.json';
import { bundleFunctions } from '../../server/commands/bundle';
import { copySettings } from '../../server/commands/settings';

const CLIENT_SDK_DEFAULT_REGION = 'us-central1';
const MAX_TRIGGER_TIMEOUT_SECONDS = 540;
const NEW_PROJECT_INSTANCE_QUOTA = 10;

mkdirSync(LOCAL, { recursive: true });
// Inside the repository, so that the bundle resolves its external packages.
const tempDirectory = mkdtempSync(path.join(LOCAL, 'deployment-'));
afterAll(() => rmSync(tempDirectory, { recursive: true }));

const readOutput = (fileName) => readFileSync(path.join(tempDirectory, fileName), 'utf8');

describe('the built package', () => {
  let packageJson, endpoints, params;

  beforeAll(async () => {
    await (await bundleFunctions(tempDirectory)).dispose();
    // The discovery step of `firebase deploy`.
    execFileSync(process.execPath, [path.join(ROOT, 'node_modules/.bin/firebase-functions')], {
      cwd: tempDirectory,
      env: {
        ...OFFLINE,
        GCLOUD_PROJECT: 'demo-deployment',
        FUNCTIONS_MANIFEST_OUTPUT_PATH: path.join(tempDirectory, 'manifest.json'),
      },
    });
    packageJson = JSON.parse(readOutput('package.json'));
    ({ endpoints, params } = JSON.parse(readOutput('manifest.json')));
  });

  const findEndpoints = (predicate) => Object.keys(endpoints).filter((name) => predicate(endpoints[name]));

  test('declares exactly the packages that the bundle requires', () => {
    const requireCalls = readOutput('index.js').matchAll(/\brequire(?:\.resolve)?\("((?:@[^/]+\/)?[^/"]+)/g);
    const packageNames = [...requireCalls].map(([, name]) => name).filter((name) => !isBuiltin(name));
    expect(new Set(packageNames)).toEqual(new Set(Object.keys(packageJson.dependencies)));
  });

  test('pins each dependency to the installed version', () => {
    for (const [name, version] of Object.entries(packageJson.dependencies)) {
      const installed = JSON.parse(
        readFileSync(path.join(ROOT, 'node_modules', name, 'package.json'), 'utf8'),
      );
      expect(`${name}@${version}`).toBe(`${name}@${installed.version}`);
    }
  });

  test('has a bundle under 1.5 MB', () => {
    expect(statSync(path.join(tempDirectory, 'index.js')).size).toBeLessThan(1_500_000);
  });

  test('names the same Node version as firebase.json', () => {
    expect(`nodejs${packageJson.engines.node}`).toBe(firebaseConfig.functions.runtime);
  });

  test('has each parameter in .env.example', () => {
    const example = parseEnv(readFileSync(path.join(ROOT, 'server/.env.example'), 'utf8'));
    expect(params.map(({ name }) => name).sort()).toEqual(Object.keys(example).sort());
  });

  test('runs every function beside the database, in the region that the app calls', () => {
    const regions = Object.values(endpoints).flatMap(({ region }) => region);
    expect(new Set([...regions, firebaseConfig.firestore.location])).toEqual(
      new Set([CLIENT_SDK_DEFAULT_REGION]),
    );
  });

  test("caps every function within a new project's instance quota", () => {
    const isWithinQuota = ({ maxInstances }) =>
      maxInstances > 0 && maxInstances <= NEW_PROJECT_INSTANCE_QUOTA;
    expect(findEndpoints(isWithinQuota)).toEqual(Object.keys(endpoints));
  });

  test.each([
    ['search', 512],
    ['site', 1024],
  ])('gives %s %i MiB, for 80 concurrent requests', (name, expectedMemory) => {
    expect(endpoints[name].availableMemoryMb).toBe(expectedMemory);
  });

  test('retries every trigger', () => {
    const triggers = findEndpoints(({ eventTrigger }) => eventTrigger);
    expect(triggers).not.toEqual([]);
    expect(findEndpoints(({ eventTrigger }) => eventTrigger?.retry)).toEqual(triggers);
  });

  test.each(['finishOnDeletion', 'relistOnProfileChange', 'spreadOnRename', 'spreadOnUnblock'])(
    'gives %s the maximum trigger timeout',
    (name) => {
      expect(endpoints[name].timeoutSeconds).toBe(MAX_TRIGGER_TIMEOUT_SECONDS);
    },
  );
});

describe('copySettings', () => {
  async function copyFiles(files) {
    const sourceDirectory = mkdtempSync(path.join(tempDirectory, 'source-'));
    const outputDirectory = mkdtempSync(path.join(tempDirectory, 'output-'));
    for (const [name, content] of Object.entries(files))
      writeFileSync(path.join(sourceDirectory, name), content);
    await copySettings(sourceDirectory, outputDirectory);
    return readdirSync(outputDirectory);
  }

  test('copies the shared and per-project files, but not the example', async () => {
    const files = {
      '.env': 'MIN_INSTANCES=1',
      '.env.staging': 'SITE_URL=https://example.com/site',
      '.env.example': 'SITE_URL=',
    };
    expect(await copyFiles(files)).toEqual(['.env', '.env.staging']);
  });

  test.each(['', 'example.com', 'http://example.com', 'https://example.com/site?a=1'])(
    'rejects SITE_URL="%s"',
    async (siteUrl) => {
      await expect(copyFiles({ '.env': `SITE_URL=${siteUrl}\nMIN_INSTANCES=0\n` })).rejects.toThrow(
        'SITE_URL in',
      );
    },
  );

  test('rejects an unedited copy of the example', async () => {
    const example = readFileSync(path.join(ROOT, 'server/.env.example'));
    await expect(copyFiles({ '.env': example })).rejects.toThrow('PROJECT_ID');
  });
});
