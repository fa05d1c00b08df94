import { addresses } from '../../support/stack';

/** What the browser and the Firebase SDK log when the network fails. */
export const NETWORK_ERRORS = /net::ERR_|Could not reach Cloud Firestore backend/;

/** What the browser logs when a function or Firebase Authentication refuses a request. */
export const REFUSED_REQUEST = /Failed to load resource: the server responded with a status of 4\d\d/;

const isApp = (url) => url.origin === addresses.appUrl;
const isBackend = (url) => !isApp(url);

/** Cuts a device off. The app's own files still load, as they do on a phone. Resolves to the way back. */
export async function goOffline(page) {
  const device = page.context();
  // Chromium takes a page that a route served for a public one, which may not call loopback unasked.
  await device.grantPermissions(['local-network-access']);
  await device.route(isApp, async (route) => route.fulfill({ response: await route.fetch() }));
  await device.setOffline(true);
  return async () => {
    await device.setOffline(false);
    await device.unroute(isApp);
  };
}

/** Leaves new requests to the backend unanswered while the device believes it is online. Resolves to the way back. */
export async function stallBackend(page) {
  const held = [];
  let stalled = true;
  await page.context().route(isBackend, (route) => (stalled ? held.push(route) : route.fallback()));
  return async () => {
    stalled = false;
    await Promise.allSettled(held.map((route) => route.abort()));
  };
}
