import { LIST_TITLES, whyEmpty } from '@sparedex/domain/showcase/describe';
import type { VNode } from 'preact';

import type { Shelf } from './readProfile';
import { Tile } from './Tile';
import { linkTo, type View } from './view';

const MORE = { entries: 'More for trade', wishlist: 'More wishes' };
const PAST_THE_END = { title: 'Nothing more', message: 'The list has changed since this link was made.' };

export function ShelfSection({ shelf, view }: { shelf: Shelf; view: View }): VNode {
  const { list, items, next, tooBroad } = shelf;
  const { title, message } = view.after ? PAST_THE_END : whyEmpty({ ...view, list }, tooBroad);
  return (
    <section aria-labelledby={list}>
      <h2 id={list}>{LIST_TITLES[list]}</h2>
      {items.length > 0 ? (
        <ul className="tiles">
          {items.map((listing) => (
            <Tile key={listing.id} listing={listing} />
          ))}
        </ul>
      ) : (
        <div className="empty">
          <h3>{title}</h3>
          <p>{message}</p>
        </div>
      )}
      <div className="buttons">
        {view.after && (
          <a className="button" href={linkTo(view, {})}>
            Back to start
          </a>
        )}
        {next && (
          <a className="button tinted brand" rel="next" href={`${linkTo(view, { list, after: next })}#lists`}>
            {MORE[list]}
          </a>
        )}
      </div>
    </section>
  );
}
