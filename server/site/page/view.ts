import type { ListName } from '@sparedex/domain/documents';
import { idSchema } from '@sparedex/domain/ids';
import { LISTS } from '@sparedex/domain/showcase/describe';
import type { Cursor } from '@sparedex/domain/showcase/types';

export const MAX_SEARCH_LENGTH = 80;

/** What a page's address asks to see. */
export interface View {
  /** Null for the start of both lists. */
  list: ListName | null;
  text: string;
  shinyOnly: boolean;
  after?: Cursor;
}

function readCursor(parameter: string): Cursor | undefined {
  const [, createdAt, id = ''] = /^(\d{1,15})_(.*)$/.exec(parameter) ?? [];
  return idSchema.isValidSync(id) ? [Number(createdAt), id] : undefined;
}

/** Links get cut and added to on their way, so a parameter that makes no sense is passed over. */
export function readView(query: URLSearchParams): View {
  const list = LISTS.find((name) => name === query.get('list')) ?? null;
  return {
    list,
    text: (query.get('q') ?? '').trim().slice(0, MAX_SEARCH_LENGTH),
    shinyOnly: query.get('shiny') === '1',
    after: list ? readCursor(query.get('after') ?? '') : undefined,
  };
}

export function viewParameters({ list, text, shinyOnly, after }: View): [string, string][] {
  const parameters = {
    list: list ?? '',
    q: text,
    shiny: shinyOnly ? '1' : '',
    after: after?.join('_') ?? '',
  };
  return Object.entries(parameters).filter(([, value]) => value !== '');
}

/** A relative link to the view with something changed. It starts from the first page unless told otherwise. */
export function linkTo(view: View, change: Partial<View>): string {
  return `?${new URLSearchParams(viewParameters({ ...view, after: undefined, ...change })).toString()}`;
}
