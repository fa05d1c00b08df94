import { mdiCloseCircle, mdiCreation, mdiMagnify } from '@mdi/js';
import { LIST_TITLES, LISTS, PROFILE_WORDING } from '@sparedex/domain/showcase/describe';
import type { VNode } from 'preact';

import { Icon } from './Icon';
import { linkTo, MAX_SEARCH_LENGTH, viewParameters, type View } from './view';

/** Links and a form, which work without a script. */
export function Filters({ view }: { view: View }): VNode {
  const { text, shinyOnly } = view;
  return (
    <div className="filters">
      <nav aria-label="Lists">
        {[null, ...LISTS].map((list) => (
          <a key={list} href={linkTo(view, { list })} aria-current={list === view.list ? 'page' : undefined}>
            {list ? LIST_TITLES[list] : 'All'}
          </a>
        ))}
      </nav>
      <form role="search">
        <div className="field">
          <button aria-label="Search">
            <Icon path={mdiMagnify} />
          </button>
          <input
            type="search"
            name="q"
            value={text}
            maxLength={MAX_SEARCH_LENGTH}
            aria-label={PROFILE_WORDING.searchLabel}
            placeholder={PROFILE_WORDING.searchHint}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect="off"
          />
          {text !== '' && (
            <a href={linkTo(view, { text: '' })} aria-label="Clear search">
              <Icon path={mdiCloseCircle} />
            </a>
          )}
        </div>
        {viewParameters({ ...view, text: '', after: undefined }).map(([name, value]) => (
          <input key={name} type="hidden" name={name} value={value} />
        ))}
        <a
          className={shinyOnly ? 'button tinted shiny' : 'button'}
          href={linkTo(view, { shinyOnly: !shinyOnly })}
          aria-label={PROFILE_WORDING.shinyOnly}
          aria-current={shinyOnly || undefined}
        >
          <Icon path={mdiCreation} />
          <span>Shiny</span>
        </a>
      </form>
    </div>
  );
}
