/** What a build needs to know about its backend. */
export interface Settings {
  apiKey: string;
  authDomain: string;
  projectId: string;
  appId: string;
  /** The public https address of the `site` function, with no trailing slash. */
  siteUrl: string;
  /** What stands before `profile/{name}` in a link that opens the app. */
  appLinkBase: string;
}
