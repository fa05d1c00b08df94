import type { ListItem } from './types';

function newestFirst(one: ListItem, other: ListItem): number {
  return other.createdAt - one.createdAt || (one.id < other.id ? -1 : 1);
}

/** The rows that screens show. A change costs one pass and leaves the other rows as they were. */
export class SortedView<Item extends ListItem> {
  items: readonly Item[] = [];
  private readonly byId = new Map<string, Item>();

  get(id: string): Item | undefined {
    return this.byId.get(id);
  }

  refresh(ids: Iterable<string>, current: (id: string) => Item | undefined): void {
    const leaving = new Set<Item>();
    const coming: Item[] = [];
    for (const id of ids) {
      const before = this.byId.get(id);
      const after = current(id);
      if (before === after) continue;
      if (before) leaving.add(before);
      if (after) {
        coming.push(after);
        this.byId.set(id, after);
      } else this.byId.delete(id);
    }
    if (leaving.size > 0 || coming.length > 0) this.merge(leaving, coming.sort(newestFirst));
  }

  private merge(leaving: Set<Item>, coming: Item[]): void {
    const merged: Item[] = [];
    let taken = 0;
    for (const item of this.items) {
      for (let next = coming[taken]; next && newestFirst(next, item) < 0; next = coming[++taken])
        merged.push(next);
      if (!leaving.has(item)) merged.push(item);
    }
    this.items = merged.concat(coming.slice(taken));
  }
}
