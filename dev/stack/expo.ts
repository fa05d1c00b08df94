import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import { LOOPBACK, type Addresses } from './addresses';
import { OFFLINE, ROOT } from './environment';
import { becomesReady, SetupError, supervise } from './lifetime';

type Project = 'client' | 'dev';

function expo(project: Project, args: string[], env: Record<string, string> = {}): ChildProcess {
  const unattended = process.stdin.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };
  return spawn(process.execPath, ['--dns-result-order=ipv4first', require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(ROOT, project),
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE, ...unattended, ...env },
  });
}

/** Serves the app from its source. */
export async function startExpo({ host, ports, appUrl }: Addresses): Promise<{ exit: Promise<number> }> {
  const reach = host === LOOPBACK ? '--localhost' : '--lan';
  const child = expo('dev', ['start', reach, `--port=${ports.app}`], {
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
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

/** Writes minified bundles. */
export async function exportApp(project: Project, folder: string, flags: string[]): Promise<void> {
  const code = await supervise(expo(project, ['export', `--output-dir=${folder}`, ...flags]));
  if (code !== 0) throw new SetupError('The export failed.');
}
