import { SetupError } from '../../../dev/stack/lifetime';
import { findOnPath } from '../../../dev/stack/prerequisites';

/** The headless shell comes first: it builds no browser window for each context, which halves the CPU time. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function chromiumPath() {
  const found = process.env.CHROMIUM_PATH ?? findOnPath(...EXECUTABLE_NAMES);
  if (!found)
    throw new SetupError('The browser tests need Chromium on PATH, or its location in CHROMIUM_PATH.');
  return found;
}

export const launchOptions = () => ({
  executablePath: chromiumPath(),
  // Keeps the browser on loopback.
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
});
