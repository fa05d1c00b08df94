import * as Linking from 'expo-linking';
import { useEffect, useRef, useState } from 'react';

/** Supplies deep links to whichever navigator is mounted. The fields are React Navigation's linking options. */
export interface LinkSource {
  /** Returns, once, the link that launched the app or arrived while no navigator was mounted. */
  getInitialURL: () => string | null;
  subscribe: (listener: (url: string) => void) => () => void;
}

/** Delivers each link exactly once, although signing in or out replaces the navigator. */
export function useLinkSource(): { launchUrl: string | null; linkSource: LinkSource } {
  const [launchUrl] = useState(Linking.getLinkingURL);
  const undeliveredUrl = useRef(launchUrl);
  const navigatorListener = useRef<(url: string) => void>(null);

  // Android remounts the root for each new activity in a running process, so a URL is cleared once it is read.
  useEffect(() => {
    Linking.clearInitialURL();
    const subscription = Linking.addEventListener('url', ({ url }) => {
      Linking.clearInitialURL();
      if (navigatorListener.current) navigatorListener.current(url);
      else undeliveredUrl.current = url;
    });
    return () => subscription.remove();
  }, []);

  const linkSource: LinkSource = {
    getInitialURL: () => {
      const url = undeliveredUrl.current;
      undeliveredUrl.current = null;
      return url;
    },
    subscribe: (listener) => {
      navigatorListener.current = listener;
      return () => (navigatorListener.current = null);
    },
  };
  return { launchUrl, linkSource };
}
