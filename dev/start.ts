import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { profileLink } from '@sparedex/domain/links';
import { seedCatalog } from '@sparedex/server/commands/catalog';

import { emailOf, PASSWORD } from './demo/arrange';
import { DEMO_TRAINERS, seedCommunity } from './demo/community';
import { addressesAt, LOOPBACK, type Addresses } from './stack/addresses';
import { connectAdmin } from './stack/admin';
import { startEmulators } from './stack/emulators';
import { LOCAL } from './stack/environment';
import { prebuildWebBundle, startExpo } from './stack/expo';
import { onEnd, runCommand } from './stack/lifetime';
import { printMailAsSent } from './stack/mail';
import { checkPrerequisites } from './stack/prerequisites';

function printWelcome({ appUrl, siteUrl }: Addresses): void {
  const logins = DEMO_TRAINERS.map(({ name, city }) => `  ${emailOf(name).padEnd(30)} ${city}`);
  console.log(
    [
      '',
      `App: ${appUrl}`,
      `Profile page: ${profileLink(siteUrl, DEMO_TRAINERS[0].name)}`,
      '',
      `Demo logins (made-up trainers), password ${PASSWORD}`,
      ...logins,
      '',
      'Sign-in and reset links appear here as they are sent. Ctrl-C saves the data and stops.',
      '',
    ].join('\n'),
  );
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { host: { type: 'string', default: LOOPBACK }, port: { type: 'string', default: '8400' } },
  });
  const addresses = addressesAt(values.host, Number(values.port));
  await checkPrerequisites(addresses, 'run: npm run dev -- --port=8600');

  console.log('Starting the Firebase emulators…');
  const folder = path.join(LOCAL, 'dev');
  const data = path.join(folder, 'data');
  const flags = [`--export-on-exit=${data}`, ...(existsSync(data) ? [`--import=${data}`] : [])];
  const emulators = await startEmulators(addresses, { folder, watch: true, flags });
  onEnd(() => console.log('\nSaving the data and stopping…'));

  console.log('Seeding the catalog and the demo community…');
  const admin = connectAdmin(addresses);
  await seedCatalog(admin.db);
  await seedCommunity(admin);

  const expo = await startExpo(addresses);
  console.log('Bundling the app. The first time takes a few minutes…');
  await prebuildWebBundle(addresses);
  printWelcome(addresses);
  printMailAsSent(addresses);
  return Promise.race([expo.exit, emulators.failure]);
}, 0);
