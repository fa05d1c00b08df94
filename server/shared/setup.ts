import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';

// Cloud Functions hands in the project and its database's address through the environment.
initializeApp();

setGlobalOptions({
  // The client SDK's default region, and the database location in firebase.json.
  region: 'us-central1',
  // A new project's Cloud Run quota can reject a deployment with a higher value.
  maxInstances: 10,
  // An instance serves up to 80 requests concurrently, and that many 400-document scans exceed the default 256 MiB.
  memory: '512MiB',
});
