import { mdiCityVariant, mdiMessage } from '@mdi/js';
import { cityLabel } from '@sparedex/domain/cities/types';
import { CARD_SIZE, cardLink, profileLink } from '@sparedex/domain/links';
import { COUNTS, initialOf, trainerCaption, updatedLabel } from '@sparedex/domain/showcase/describe';
import { formatCount } from '@sparedex/domain/wording';
import type { VNode } from 'preact';

import type { Links } from '../types';
import { Document } from './Document';
import { Filters } from './Filters';
import { Icon } from './Icon';
import type { ProfileContent } from './readProfile';
import { ShelfSection } from './ShelfSection';
import type { View } from './view';

interface Props extends ProfileContent {
  links: Links;
  view: View;
}

/** What chat apps unfold under the link. */
function Preview({ links: { siteUrl }, trainer: { trainerName, city }, summary }: Props): VNode {
  const counts = COUNTS.map(({ key, label }) => `${formatCount(summary[key])} ${label.toLowerCase()}`);
  const properties = {
    type: 'profile',
    site_name: 'Sparedex',
    title: `${trainerName} trades in ${cityLabel(city)}`,
    description: counts.join(' · '),
    url: profileLink(siteUrl, trainerName),
    // Chat apps keep an image by its address, so the address changes with the lists.
    image: `${cardLink(siteUrl, trainerName)}?v=${summary.updatedAt ?? 0}-${summary.forTrade}-${summary.wanted}`,
    'image:width': CARD_SIZE.width,
    'image:height': CARD_SIZE.height,
    'image:alt': `The best offers and wishes of ${trainerName}`,
  };
  return (
    <>
      {Object.entries(properties).map(([name, content]) => (
        <meta key={name} property={`og:${name}`} content={String(content)} />
      ))}
      <meta name="twitter:card" content="summary_large_image" />
    </>
  );
}

function TrainerCard({ links, trainer, summary }: Props): VNode {
  const appLink = profileLink(links.appLinkBase, trainer.trainerName);
  return (
    <section className="trainer card">
      <div className="who">
        <span className="avatar tinted brand" aria-hidden="true">
          {initialOf(trainer.trainerName)}
        </span>
        <div>
          <h1>{trainer.trainerName}</h1>
          <p>
            <Icon path={mdiCityVariant} /> {trainerCaption(trainer)}
          </p>
        </div>
      </div>
      <dl>
        {COUNTS.map(({ key, label, tone }) => (
          <div key={key} className={tone}>
            <dt>{label}</dt>
            <dd>{formatCount(summary[key])}</dd>
          </div>
        ))}
      </dl>
      <div className="buttons">
        <a className="button" href={appLink}>
          <Icon path={mdiMessage} />
          Message
        </a>
        <a className="button primary" href={appLink}>
          Open in Sparedex
        </a>
      </div>
    </section>
  );
}

export function ProfilePage(props: Props): VNode {
  const { trainer, summary, shelves, view } = props;
  const { updatedAt } = summary;
  return (
    <Document
      title={trainer.trainerName}
      head={<Preview {...props} />}
      aside={updatedAt && <time dateTime={new Date(updatedAt).toISOString()}>{updatedLabel(updatedAt)}</time>}
    >
      <main className="profile">
        <TrainerCard {...props} />
        <div className="lists" id="lists">
          <Filters view={view} />
          {shelves.map((shelf) => (
            <ShelfSection key={shelf.list} shelf={shelf} view={view} />
          ))}
        </div>
      </main>
    </Document>
  );
}
