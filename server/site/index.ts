import { APP_LINK_BASE } from '@sparedex/domain/links';
import compression from 'compression';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { defineString } from 'firebase-functions/params';

const siteUrl = defineString('SITE_URL', { description: 'The public https address of the site function.' });
const appLinkBase = defineString('APP_LINK_BASE', {
  description: 'What stands before profile/{name} in a link that opens the app.',
  default: APP_LINK_BASE,
});

const compress = compression();

/** Anyone can call this, so few instances may run: a flood of requests slows the site, not the app. */
export const site = onRequest({ maxInstances: 5, memory: '512MiB' }, async (request, response) => {
  const { answer } = await import('./answer');
  const { status, headers, body } = await answer(
    { db: getFirestore(), siteUrl: siteUrl.value(), appLinkBase: appLinkBase.value() },
    request,
  );
  compress(request, response, () => response.status(status).set(headers).end(body));
});
