import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { startApp } from '@/app/start';
import { createServices } from '@/lib/firebase';
import { openFirebase } from '@/lib/firebase/handles';
import type { Settings } from '@/lib/settings';

import { addressesAt, PROJECT_ID } from './stack/addresses';

const servedFrom = new URL(`http://${Constants.expoConfig?.hostUri ?? location.host}`);
const { host, ports, appUrl, authUrl, siteUrl } = addressesAt(servedFrom.hostname, Number(servedFrom.port));

const settings: Settings = {
  apiKey: 'demo',
  appId: 'demo',
  authDomain: host,
  projectId: PROJECT_ID,
  siteUrl,
  appLinkBase: appUrl,
};
const handles = openFirebase(settings);
connectAuthEmulator(handles.auth, authUrl, { disableWarnings: true });
connectFirestoreEmulator(handles.db, host, ports.firestore);
connectFunctionsEmulator(handles.functions, host, ports.functions);

startApp(createServices(handles, settings));
