import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import type { Settings } from '@/lib/settings';

import { sessionPersistence } from './sessionPersistence';

export interface FirebaseHandles {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export function openFirebase({ apiKey, authDomain, projectId, appId }: Settings): FirebaseHandles {
  const app = initializeApp({ apiKey, authDomain, projectId, appId });
  return {
    auth: initializeAuth(app, { persistence: sessionPersistence }),
    // The app keeps its own copy of the lists, so the SDK need not hold them in memory too.
    db: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app),
  };
}
