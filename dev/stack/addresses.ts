export const PROJECT_ID = 'demo-sparedex';
export const LOOPBACK = '127.0.0.1';

const SERVICES = [
  'app',
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'socket',
] as const;

/** Where a local Sparedex listens. */
export interface Addresses {
  host: string;
  ports: Record<(typeof SERVICES)[number], number>;
  appUrl: string;
  authUrl: string;
  siteUrl: string;
}

/** The emulators take the ports after the app's, so the app finds them from the address that served it. */
export function addressesAt(host: string, appPort: number): Addresses {
  const ports = Object.fromEntries(
    SERVICES.map((name, offset) => [name, appPort + offset]),
  ) as Addresses['ports'];
  return {
    host,
    ports,
    appUrl: `http://${host}:${ports.app}`,
    authUrl: `http://${host}:${ports.auth}`,
    siteUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/site`,
  };
}
