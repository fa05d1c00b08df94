import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.join(__dirname, '../..');

/** Everything that dev and tests generate. Deleting it starts afresh. */
export const LOCAL = path.join(ROOT, '.local');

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
