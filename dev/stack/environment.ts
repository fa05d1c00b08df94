import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Addresses } from './addresses';

export const ROOT = path.join(__dirname, '../..');

/** The data, logs and reports of dev and tests. Deleting it starts afresh. */
export const LOCAL = path.join(ROOT, '.local');

/** Not under `LOCAL`: the functions emulator doesn't watch folders whose names start with a dot. */
export function buildFolder({ ports }: Addresses, part: 'functions' | 'web'): string {
  return path.join(ROOT, 'dev/dist', String(ports.app), part);
}

/** Stops the Admin SDK, the Firebase CLI and Expo from calling outside hosts. */
export const OFFLINE = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Settings for the Firebase CLI in which usage reports are off and its daily message counts as fetched. */
export function writeQuietCliConfig(folder: string): void {
  mkdirSync(path.join(folder, 'configstore'), { recursive: true });
  writeFileSync(
    path.join(folder, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
}
