import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import { LOOPBACK, type Addresses } from './addresses';
import { OFFLINE, ROOT } from './environment';
import { becomesReady, SetupError, supervise } from './lifetime';

function expo(args: string[], env: Record<string, string> = {}): ChildProcess {
  const unattended = process.stdin.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };
  return spawn(process.execPath, ['--dns-result-order=ipv4first', require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(ROOT, 'dev'),
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE, ...unattended, ...env },
  });
}

/** Serves the app from its source. */
export async function startExpo({ host, ports, appUrl }: Addresses): Promise<{ exit: Promise<number> }> {
  const reach = host === LOOPBACK ? '--localhost' : '--lan';
  const child = expo(['start', reach, `--port=${ports.app}`], { REACT_NATIVE_PACKAGER_HOSTNAME: host });
  const exit = supervise(child);
  const answers = (): Promise<boolean> =>
    fetch(`${appUrl}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  if (!(await becomesReady(child, answers))) throw new SetupError('Expo did not start.');
  return { exit };
}

/** Writes the minified browser build. */
export async function exportWebApp(folder: string): Promise<void> {
  if ((await supervise(expo(['export', '--platform=web', `--output-dir=${folder}`]))) !== 0) {
    throw new SetupError('The browser build failed.');
  }
}
