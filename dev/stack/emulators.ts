import { spawn } from 'node:child_process';
import { mkdirSync, mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { bundleFunctions } from '@sparedex/server/commands/bundle';

import deployConfig from '../../firebase.json';
import { PROJECT_ID, type Addresses } from './addresses';
import { buildFolder, OFFLINE, ROOT, writeQuietCliConfig } from './environment';
import { becomesReady, onEnd, SetupError, supervise } from './lifetime';

interface Options {
  /** Holds the logs. */
  folder: string;
  /** Rebuilds the functions as their source changes. */
  watch: boolean;
  /** More arguments for `firebase emulators:start`. */
  flags?: string[];
}

/** The CLI refuses paths outside its config's folder, so the merged config stands in the project's root. */
function writeConfig({ host, ports }: Addresses, functionsFolder: string): string {
  const { app, socket, ...emulatorPorts } = ports;
  const listeners = Object.fromEntries(
    Object.entries(emulatorPorts).map(([name, port]) => [name, { host, port }]),
  );
  const file = path.join(ROOT, `firebase.${app}.json`);
  const config = {
    firestore: deployConfig.firestore,
    functions: { ...deployConfig.functions, source: path.relative(ROOT, functionsFolder) },
    emulators: {
      ...listeners,
      firestore: { ...listeners.firestore, websocketPort: socket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(file, JSON.stringify(config));
  return file;
}

/** Builds the functions and starts the emulators, which stop when the command ends. */
export async function startEmulators(
  addresses: Addresses,
  { folder, watch, flags = [] }: Options,
): Promise<{ failure: Promise<never> }> {
  const functionsFolder = buildFolder(addresses, 'functions');
  const build = await bundleFunctions(functionsFolder);
  await (watch ? build.watch() : build.dispose());
  writeFileSync(
    path.join(functionsFolder, '.env'),
    `SITE_URL=${addresses.siteUrl}\nAPP_LINK_BASE=${addresses.appUrl}\nMIN_INSTANCES=0\n`,
  );

  const config = writeConfig(addresses, functionsFolder);
  const scratch = mkdtempSync(path.join(tmpdir(), 'sparedex-'));
  writeQuietCliConfig(scratch);
  onEnd(() => [config, scratch].forEach((made) => rmSync(made, { recursive: true, force: true })));

  mkdirSync(folder, { recursive: true });
  const log = path.join(folder, 'emulators.log');
  const output = openSync(log, 'w');
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${config}`,
      ...flags,
    ],
    {
      cwd: folder,
      stdio: ['ignore', output, output],
      // Ctrl-C must reach the CLI only once, through us: a second signal aborts its export.
      detached: true,
      env: {
        ...process.env,
        ...OFFLINE,
        XDG_CONFIG_HOME: scratch,
        // The CLI finds its hub through a file here, which dev and tests must not share.
        TMPDIR: scratch,
        // Without a cap, a burst of triggers starts a process for each.
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  const exit = supervise(cli);

  const logSays = (text: string): boolean => readFileSync(log, 'utf8').includes(text);
  if (
    !(await becomesReady(cli, () => logSays('All emulators ready'))) ||
    logSays('Failed to load function')
  ) {
    throw new SetupError(`The emulators did not start. See ${log}`);
  }
  const failure = exit.then(() => Promise.reject(new SetupError(`The emulators stopped. See ${log}`)));
  failure.catch(() => undefined);
  return { failure };
}
