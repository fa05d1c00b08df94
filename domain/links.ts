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

/** Where an emailed sign-in link leads. Firebase adds its code to the parameters. */
export function signInLink(base: string, parameters: Record<string, string>): string {
  const query = new URLSearchParams(parameters).toString();
  return under(base, query ? `sign-in?${query}` : 'sign-in');
}

export type Link =
  /** The name is as it stood in the link, and need not be a possible one. */
  | { kind: 'profile'; name: string }
  /** `profile` names the trainer whose page the visitor came from; `confirm=deletion` leads to Delete account. */
  | { kind: 'signIn'; url: string; profile: string | null; confirmsDeletion: boolean };

/** Reads a link or a path under any base, whatever its letter case, trailing slash or tracking parameters. */
export function parseLink(url: string): Link | null {
  const [, path = '', query = ''] = /^([^?#]*)(?:\?([^#]*))?/.exec(url) ?? [];
  const [last, parent] = path.split('/').filter(Boolean).reverse();
  if (last && parent?.toLowerCase() === 'profile') return { kind: 'profile', name: last };

  const parameters = new URLSearchParams(query);
  if (last?.toLowerCase() === 'sign-in' && parameters.has('oobCode')) {
    return {
      kind: 'signIn',
      url,
      profile: parameters.get('profile'),
      confirmsDeletion: parameters.get('confirm') === 'deletion',
    };
  }
  return null;
}
