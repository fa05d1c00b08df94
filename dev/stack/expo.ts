import { spawn, type ChildProcess } from 'node:child_process';
import { get } from 'node:http';
import path from 'node:path';

import { LOOPBACK, type Addresses } from './addresses';
import { OFFLINE, ROOT } from './environment';
import { becomesReady, SetupError, supervise } from './lifetime';

type Project = 'client' | 'dev';

/** Read at import, before `connectAdmin` adds `OFFLINE` to `process.env`. */
const USER_EXPO_OFFLINE = process.env.EXPO_OFFLINE;

function expo(project: Project, args: string[], env: Partial<NodeJS.ProcessEnv> = {}): ChildProcess {
  const unattended = process.stdin.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };
  return spawn(process.execPath, ['--dns-result-order=ipv4first', require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(ROOT, project),
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE, ...unattended, ...env },
  });
}

/** Serves the app from its source. */
export async function startExpo({ host, ports, appUrl }: Addresses): Promise<{ exit: Promise<number> }> {
  const isLoopback = host === LOOPBACK;
  const child = expo('dev', ['start', isLoopback ? '--localhost' : '--lan', `--port=${ports.app}`], {
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    // Expo Go on an iPhone requires a signed-in CLI, and the CLI has no account in offline mode.
    EXPO_OFFLINE: isLoopback ? '1' : USER_EXPO_OFFLINE,
  });
  const exit = supervise(child);
  const answers = (): Promise<boolean> =>
    fetch(`${appUrl}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  if (!(await becomesReady(child, answers))) throw new SetupError('Expo did not start.');
  return { exit };
}

/** Metro builds on the first request, which takes minutes with an empty cache and leaves the page blank meanwhile. */
export async function prebuildWebBundle({ appUrl }: Addresses): Promise<void> {
  const html = await (await fetch(appUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new SetupError(`The page at ${appUrl} has no script tag.`);
  // `fetch` would time out after five minutes without response headers.
  await new Promise((resolve, reject) => {
    get(new URL(bundlePath, appUrl), (response) => resolve(response.resume())).on('error', reject);
  });
}

/** Writes minified bundles. */
export async function exportApp(project: Project, folder: string, flags: string[]): Promise<void> {
  const code = await supervise(expo(project, ['export', `--output-dir=${folder}`, ...flags]));
  if (code !== 0) throw new SetupError('The export failed.');
}
