import { mdiAccountOffOutline, mdiCloudOffOutline, mdiLinkVariantOff, mdiLogin } from '@mdi/js';
import { PROFILE_WORDING } from '@sparedex/domain/showcase/describe';
import { WORDING } from '@sparedex/domain/wording';
import type { ComponentChildren, VNode } from 'preact';

import { Document } from './Document';
import { Icon } from './Icon';

function NoticePage({
  icon,
  title,
  children,
}: {
  icon: string;
  title: string;
  children: ComponentChildren;
}): VNode {
  return (
    <Document title={title}>
      <main className="notice">
        <span className="symbol tinted brand">
          <Icon path={icon} />
        </span>
        <h1>{title}</h1>
        {children}
      </main>
    </Document>
  );
}

export function UnavailablePage(): VNode {
  return (
    <NoticePage icon={mdiAccountOffOutline} title={WORDING.profileUnavailable}>
      <p>{PROFILE_WORDING.whyUnavailable}</p>
    </NoticePage>
  );
}

export function SignInPage({ appLink }: { appLink: string }): VNode {
  return (
    <NoticePage icon={mdiLogin} title="Continue in the app">
      <p>Open this link on the phone that has Sparedex to finish signing in.</p>
      <a className="button primary" href={appLink}>
        Open Sparedex
      </a>
    </NoticePage>
  );
}

export function IncompleteLinkPage(): VNode {
  return (
    <NoticePage icon={mdiLinkVariantOff} title="This link is incomplete">
      <p>Part of it may have been cut off. Copy all of it, or ask for a new one.</p>
    </NoticePage>
  );
}

export function FailedPage(): VNode {
  return (
    <NoticePage icon={mdiCloudOffOutline} title="That didn’t load">
      <p>Something went wrong on our side. Reload the page in a moment.</p>
    </NoticePage>
  );
}
