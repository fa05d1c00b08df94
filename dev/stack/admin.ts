import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { PROJECT_ID, type Addresses } from './addresses';
import { OFFLINE } from './environment';

export interface Admin {
  auth: Auth;
  db: Firestore;
}

/** The Admin SDK on the emulators. Functions run only for the default project. */
export function connectAdmin({ host, ports }: Addresses, projectId: string = PROJECT_ID): Admin {
  Object.assign(process.env, OFFLINE, {
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  });
  const app = getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return { auth: getAuth(app), db: getFirestore(app) };
}
