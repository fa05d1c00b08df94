import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';

// Cloud Functions hands in the project and its database's address through the environment.
initializeApp();
setGlobalOptions({ maxInstances: 50 });
