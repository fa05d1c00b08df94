import { spawn } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';

import { seedCatalog } from '@sparedex/server/commands/catalog';
import sirv from 'sirv';

import { startEmulators } from '../dev/stack/emulators';
import { buildFolder, LOCAL, ROOT } from '../dev/stack/environment';
import { exportApp, startExpo } from '../dev/stack/expo';
import { runCommand, supervise } from '../dev/stack/lifetime';
import { checkPrerequisites } from '../dev/stack/prerequisites';
import { chromiumPath } from './e2e/support/chromium';
import { addresses, appProject } from './support/stack';

const [mode, ...args] = process.argv.slice(2);
const folder = path.join(LOCAL, `test-${addresses.ports.app}`);

const node = (script, ...flags) =>
  supervise(spawn(process.execPath, [require.resolve(script), ...flags], { cwd: ROOT, stdio: 'inherit' }));
const playwright = (suite) => node('@playwright/test/cli', 'test', `--config=test/${suite}`, ...args);

async function startBackend({ watch = false } = {}) {
  await startEmulators(addresses, { folder, watch });
  await seedCatalog(appProject().db);
}

async function serveMinifiedApp() {
  const web = buildFolder(addresses, 'web');
  await exportApp('dev', web, ['--platform=web']);
  createServer(sirv(web, { single: true, maxAge: 3600 })).listen(addresses.ports.app, addresses.host);
}

const startEverything = () => Promise.all([startBackend(), serveMinifiedApp()]);

const MODES = {
  async all() {
    await startEverything();
    return (await node('jest/bin/jest')) || playwright('e2e');
  },
  e2e: () => startEverything().then(() => playwright('e2e')),
  bench: () => startEverything().then(() => playwright('bench')),
  async serve() {
    await startBackend({ watch: true });
    const { exit } = await startExpo(addresses);
    console.log('Ready for `npx jest` and `npx playwright test -c test/e2e`.');
    return exit;
  },
};

runCommand(async () => {
  chromiumPath();
  await checkPrerequisites(addresses, 'set TEST_PORT');
  return MODES[mode]();
});
