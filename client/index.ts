import { reportMissingSettings, startApp } from '@/app/start';
import { createServices } from '@/lib/firebase';
import { openFirebase } from '@/lib/firebase/handles';
import { readSettings } from '@/lib/settings';

const settings = readSettings();
if ('missing' in settings) reportMissingSettings(settings.missing);
else startApp(createServices(openFirebase(settings), settings));
