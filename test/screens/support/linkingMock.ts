// Mocks expo-linking, whose native module keeps the latest URL until it is cleared.

const listeners = new Set();
let latestUrl = null;

export const createURL = (path) => `sparedex://${path}`;
export const getLinkingURL = () => latestUrl;
export const openURL = jest.fn(async () => true);

export function clearInitialURL() {
  latestUrl = null;
}

export function addEventListener(_type, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Delivers `url` as the operating system does, whether or not the app is mounted. */
export function receiveUrl(url) {
  latestUrl = url;
  listeners.forEach((listener) => listener({ url }));
}
