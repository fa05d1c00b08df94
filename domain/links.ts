/**
 * Links have the same paths under two bases: the https site, which anyone can open, and the app's own
 * (`sparedex://`).
 */

export const APP_LINK_BASE = 'sparedex://';

function under(base: string, path: string): string {
  return base.endsWith('/') ? base + path : `${base}/${path}`;
}

export function profileLink(base: string, trainerName: string): string {
  return under(base, `profile/${encodeURIComponent(trainerName)}`);
}

/** The size that chat apps expect of a link's picture. */
export const CARD_SIZE = { width: 1200, height: 630 } as const;

/** A profile's picture, which only the site serves. */
export function cardLink(siteUrl: string, trainerName: string): string {
  return under(siteUrl, `card/${encodeURIComponent(trainerName)}.png`);
}

/** Where an emailed sign-in link leads. Firebase adds its code to the parameters. */
export function signInLink(base: string, parameters: Record<string, string>): string {
  const query = new URLSearchParams(parameters).toString();
  return under(base, query ? `sign-in?${query}` : 'sign-in');
}

export type Link =
  /** The name keeps the link's letter case, and need not be a possible one. */
  | { kind: 'profile'; name: string }
  /** `profile` names the trainer whose page the visitor came from; `confirm=deletion` leads to Delete account. */
  | { kind: 'signIn'; url: string; profile: string | null; confirmsDeletion: boolean };

/** On its way through a chat, a name's `_` or `-` may be percent-encoded, or escaped for Markdown with a backslash. */
function unescaped(segment: string): string {
  return segment.replace(/%[2-7][0-9a-f]/gi, (code) => decodeURIComponent(code)).replace(/\\(?=[_-])/g, '');
}

function partsOf(url: string): { parent: string; last: string; query: string } {
  const [, path = '', query = ''] = /^([^?#]*)(?:\?([^#]*))?/.exec(url) ?? [];
  const [last = '', parent = ''] = path.split('/').filter(Boolean).reverse();
  return { parent: parent.toLowerCase(), last: unescaped(last), query };
}

/** Reads a link or a path under any base, whatever its letter case, trailing slash or tracking parameters. */
export function parseLink(url: string): Link | null {
  const { parent, last, query } = partsOf(url);
  if (parent === 'profile') return { kind: 'profile', name: last };

  const parameters = new URLSearchParams(query);
  if (last.toLowerCase() === 'sign-in' && parameters.has('oobCode')) {
    return {
      kind: 'signIn',
      url,
      profile: parameters.get('profile'),
      confirmsDeletion: parameters.get('confirm') === 'deletion',
    };
  }
  return null;
}

/** The name in a link to a profile's picture. */
export function parseCardLink(url: string): string | null {
  const { parent, last } = partsOf(url);
  return parent === 'card' ? last.replace(/\.png$/i, '') : null;
}
