import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import type { Addresses } from './addresses';
import { SetupError } from './lifetime';

const MIN_JAVA = 17;

export function findOnPath(...names: string[]): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
}

function isFree(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, host, () => probe.close(() => resolve(true)));
  });
}

/** `howToMove` tells the user how to choose other ports. */
export async function checkPrerequisites({ host, ports }: Addresses, howToMove: string): Promise<void> {
  const java = /version "(\d+)/.exec(String(spawnSync('java', ['-version']).stderr));
  if (Number(java?.[1] ?? 0) < MIN_JAVA)
    throw new SetupError(`The Firestore emulator needs Java ${MIN_JAVA} or newer on PATH.`);
  if (!findOnPath('firebase'))
    throw new SetupError('The Firebase CLI is not on PATH. Get it with: npm install -g firebase-tools@14');
  for (const port of Object.values(ports)) {
    if (!(await isFree(host, port)))
      throw new SetupError(`Port ${port} on ${host} is not free. Stop what uses it, or ${howToMove}.`);
  }
}
