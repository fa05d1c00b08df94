import { APP_LINK_BASE } from '@sparedex/domain/links';
import compression from 'compression';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest, type HttpsOptions } from 'firebase-functions/https';
import { defineString } from 'firebase-functions/params';

const siteUrl = defineString('SITE_URL', { description: 'The public https address of the site function.' });
const appLinkBase = defineString('APP_LINK_BASE', {
  description: 'What stands before profile/{name} in a link that opens the app.',
  default: APP_LINK_BASE,
});

const compress = compression();

const OPTIONS: HttpsOptions = {
  // Anyone can call this, so few instances may run: a flood of requests slows the site, not the app.
  maxInstances: 5,
  // An instance serves up to 80 requests concurrently, and rendering that many cards exceeds 512 MiB.
  memory: '1GiB',
};

export const site = onRequest(OPTIONS, async (request, response) => {
  const { answer } = await import('./answer');
  const { status, headers, body } = await answer(
    { db: getFirestore(), siteUrl: siteUrl.value(), appLinkBase: appLinkBase.value() },
    request,
  );
  compress(request, response, () => response.status(status).set(headers).end(body));
});
