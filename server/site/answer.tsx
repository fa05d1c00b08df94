import { parseCardLink, parseLink, profileLink, signInLink } from '@sparedex/domain/links';
import * as logger from 'firebase-functions/logger';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';

import { HEADERS, PAGE_HEADERS } from './headers';
import { FailedPage, IncompleteLinkPage, SignInPage, UnavailablePage } from './page/Notices';
import { ProfilePage } from './page/ProfilePage';
import { readProfile } from './page/readProfile';
import { readView } from './page/view';
import { findPublicOwner } from './trainers';
import type { Answer, Site } from './types';

function page(status: number, content: VNode, headers: Answer['headers'] = {}): Answer {
  return { status, headers: { ...PAGE_HEADERS, ...headers }, body: `<!doctype html>${render(content)}` };
}

function unavailable(): Answer {
  return page(404, <UnavailablePage />);
}

async function answerProfile(site: Site, name: string, query: URLSearchParams): Promise<Answer> {
  const owner = await findPublicOwner(site.db, name);
  if (!owner) return unavailable();
  if (owner.trainerName.toLowerCase() !== name.toLowerCase()) {
    const current = new URL(profileLink(site.siteUrl, owner.trainerName));
    current.search = query.toString();
    // Never permanent: a former name can be released, and then be someone else's.
    return { status: 302, headers: { ...HEADERS, Location: current.href }, body: '' };
  }
  const view = readView(query);
  return page(200, <ProfilePage links={site} view={view} {...await readProfile(site.db, owner, view)} />);
}

async function answerCard({ db }: Site, name: string): Promise<Answer> {
  const owner = await findPublicOwner(db, name);
  if (!owner) return unavailable();
  // The drawing libraries are slow to load, and pages don't need them.
  const { drawCard } = await import('./card/draw');
  return {
    status: 200,
    headers: { ...HEADERS, 'Content-Type': 'image/png' },
    body: await drawCard(db, owner),
  };
}

/** A page rather than a redirect, so that a browser which won't open an app unasked still shows the button. */
function answerSignIn({ appLinkBase }: Site, query: URLSearchParams): Answer {
  const appLink = signInLink(appLinkBase, Object.fromEntries(query));
  return page(200, <SignInPage appLink={appLink} />, { Refresh: `0; url=${appLink}` });
}

async function route(site: Site, url: string): Promise<Answer> {
  const query = new URLSearchParams(url.replace(/^[^?]*/, ''));
  const link = parseLink(url);
  if (link?.kind === 'profile') return answerProfile(site, link.name, query);
  if (link?.kind === 'signIn') return answerSignIn(site, query);
  const cardName = parseCardLink(url);
  return cardName === null ? page(404, <IncompleteLinkPage />) : answerCard(site, cardName);
}

export async function answer(site: Site, { method, url }: { method: string; url: string }): Promise<Answer> {
  if (method !== 'GET' && method !== 'HEAD')
    return { status: 405, headers: { ...HEADERS, Allow: 'GET, HEAD' }, body: '' };
  try {
    return await route(site, url);
  } catch (error) {
    logger.error(error);
    return page(500, <FailedPage />);
  }
}
