import { PALETTE } from '@sparedex/domain/look';
import { WORDING } from '@sparedex/domain/wording';
import type { ComponentChildren, VNode } from 'preact';

import { MARK_URI } from '../art';
import { STYLES } from './styles';

interface Props {
  title: string;
  head?: ComponentChildren;
  /** A remark beside the site's name. */
  aside?: ComponentChildren;
  children: ComponentChildren;
}

/** The frame of every page. All that it needs is in it, so a page is one request. */
export function Document({ title, head, aside, children }: Props): VNode {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="theme-color" content={PALETTE.page} />
        <title>{`${title} · Sparedex`}</title>
        {head}
        <link rel="icon" href={MARK_URI} />
        <style dangerouslySetInnerHTML={{ __html: STYLES }} />
      </head>
      <body>
        <header>
          <img src={MARK_URI} alt="" width={34} height={34} />
          <b>Sparedex</b>
          {aside}
        </header>
        {children}
        <footer>
          <p>{WORDING.disclaimer}</p>
          <p>Sparedex knows a trainer’s city, never where they are. City names from GeoNames, CC BY 4.0.</p>
        </footer>
      </body>
    </html>
  );
}
