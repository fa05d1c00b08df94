import { ServiceError } from '@/lib/serviceError';

import { dateEdit } from './lastWriteWins';
import type { LocalList } from './localList';
import type { ServerClock } from './serverClock';
import type { FieldsOf, ListItem } from './types';

const RESERVED =
  "A creature reserved for an accepted trade can't be changed or deleted until that trade ends.";
const NOT_SAVED = "Couldn't save that on this device, so nothing was changed. Free some space and try again.";
const INCOMPLETE = "Couldn't save that: some of its details are missing.";

/** Each shows at once, and resolves when it is saved on the device. One that rejects has changed nothing. */
export interface ListActions<Fields> {
  add(fields: readonly Fields[]): Promise<void>;
  update(ids: readonly string[], change: Partial<Fields>): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
}

/** Turns what a trainer does into queued edits. */
export class ListEditor<Item extends ListItem> implements ListActions<FieldsOf<Item>> {
  constructor(
    private readonly list: LocalList<Item>,
    private readonly clock: ServerClock,
    private readonly newId: () => string,
  ) {}

  async add(fields: readonly FieldsOf<Item>[]): Promise<void> {
    const { kind, view } = this.list;
    if (view.items.length + fields.length > kind.limit) throw new ServiceError('refused', kind.overLimit);
    const createdAt = Math.max(this.clock.now(), (view.items[0]?.createdAt ?? 0) + 1);
    // Items of one moment are listed by id, so sorted ids keep a file's order.
    const ids = fields.map(() => this.newId()).sort();
    await this.enqueue(
      fields.map((own, row) => this.toItem({ ...own, id: ids[row], createdAt, lockedInNegotiationId: null })),
    );
  }

  async update(ids: readonly string[], change: Partial<FieldsOf<Item>>): Promise<void> {
    const { kind } = this.list;
    const items = this.editable(ids);
    if (ids.length > 0 && items.length === 0) throw new ServiceError('refused', kind.missing);
    const changed = items.flatMap((item) => {
      const { id, createdAt } = item;
      const next = this.toItem({ ...item, ...change, id, createdAt, lockedInNegotiationId: null });
      return kind.format.same(item, next) ? [] : [next];
    });
    await this.enqueue(changed);
  }

  async remove(ids: readonly string[]): Promise<void> {
    await this.enqueue(this.editable(ids), () => true);
  }

  /** Makes held edits again, as of now. */
  async resend(ids: readonly string[]): Promise<void> {
    const { queue } = this.list;
    const items = this.held(ids).flatMap((id) => queue.get(id)?.item ?? []);
    await this.enqueue(items, ({ id }) => queue.get(id)?.deleted === true);
  }

  async discard(ids: readonly string[]): Promise<void> {
    for (const id of this.held(ids)) {
      this.list.queue.drop(id);
      this.list.touch(id);
    }
    await this.list.save();
  }

  private held(ids: readonly string[]): string[] {
    return ids.filter((id) => this.list.latestEdit(id)?.hold);
  }

  private editable(ids: readonly string[]): Item[] {
    const items = [...new Set(ids)].flatMap((id) => this.list.current(id) ?? []);
    if (items.some((item) => item.lockedInNegotiationId)) throw new ServiceError('refused', RESERVED);
    return items;
  }

  /** A trip through the saved format sheds stray fields, and proves that the item will open again. */
  private toItem(draft: object): Item {
    const { fromRow, toRow } = this.list.kind.format;
    const item = fromRow(toRow(draft as Item));
    if (!item) throw new ServiceError('refused', INCOMPLETE);
    return item;
  }

  private async enqueue(items: Item[], isDeleted: (item: Item) => boolean = () => false): Promise<void> {
    if (items.length === 0) return;
    const { list } = this;
    const clock = this.clock.read();
    const edits = items.map((item) => ({
      item,
      deleted: isDeleted(item),
      ...dateEdit(clock, list.copied.get(item.id), list.latestEdit(item.id)),
      hold: null,
    }));
    await list.enqueue(edits).catch((cause: unknown) => {
      throw new ServiceError('refused', NOT_SAVED, { cause });
    });
  }
}
