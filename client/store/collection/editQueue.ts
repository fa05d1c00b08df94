import type { KeyValueStore } from '@/lib/device/keyValueStore';

import { inGroups } from './inGroups';
import type { ListKind } from './kinds';
import { isFlag, isNumber, oneOf, orNull, pack, rowFormat, unpack, type Shape } from './savedFormat';
import { HOLD_REASONS, type Edit, type ListItem } from './types';

const EDITS_PER_CHUNK = 250;

const CHUNK: Shape<{ rows: unknown[] }> = { rows: Array.isArray };
const EDIT_FORMAT = rowFormat<Edit<unknown>>({
  item: Array.isArray,
  deleted: isFlag,
  editedAt: isNumber,
  madeAt: orNull(isNumber),
  notBefore: isNumber,
  hold: orNull(oneOf(HOLD_REASONS)),
});

interface Chunk<Item> {
  key: string;
  edits: Map<string, Edit<Item>>;
}

/**
 * The saved edits that the server has not confirmed, one for each item. New edits always go under a new key, and
 * a chunk only ever loses edits that are finished with, so two browser tabs cannot wipe each other's.
 */
export class EditQueue<Item extends ListItem> {
  private readonly prefix: string;
  private readonly chunkOf = new Map<string, Chunk<Item>>();
  private readonly heldEdits = new Map<string, Edit<Item>>();
  private readonly unsaved = new Set<Chunk<Item>>();
  private damaged: Chunk<Item>[] = [];

  constructor(
    private readonly kind: ListKind<Item>,
    private readonly storage: KeyValueStore,
    private readonly newId: () => string,
  ) {
    this.prefix = `lists/${kind.name}/edits/`;
  }

  get size(): number {
    return this.chunkOf.size;
  }

  get isDamaged(): boolean {
    return this.damaged.length > 0;
  }

  get(id: string): Edit<Item> | undefined {
    return this.chunkOf.get(id)?.edits.get(id);
  }

  sendable(): Edit<Item>[] {
    return [...this.ids()].flatMap((id) => this.get(id) ?? []).filter(({ hold }) => !hold);
  }

  held(): readonly Edit<Item>[] {
    return [...this.heldEdits.values()];
  }

  ids(): Iterable<string> {
    return this.chunkOf.keys();
  }

  async load(): Promise<void> {
    const known = new Set([...this.chunkOf.values(), ...this.unsaved].map(({ key }) => key));
    const keys = (await this.storage.keys()).filter((key) => key.startsWith(this.prefix) && !known.has(key));
    const texts = await this.storage.read(keys);
    keys.forEach((key, index) => {
      // Another tab may have finished with the chunk since its key was listed.
      if (texts[index] === null) return;
      const rows = unpack(texts[index], CHUNK)?.rows;
      const edits = (rows ?? []).map((row) => this.fromRow(row)).filter((edit) => edit !== null);
      const chunk = this.adopt(key, edits, (edit, rival) => edit.editedAt > rival.editedAt);
      if (edits.length !== rows?.length) this.damaged.push(chunk);
    });
  }

  /** Saves the edits and then queues them. If it rejects, the queue is as it was. */
  async append(edits: readonly Edit<Item>[]): Promise<void> {
    const groups = inGroups(edits, EDITS_PER_CHUNK).map((group) => ({
      key: this.prefix + this.newId(),
      group,
    }));
    try {
      await this.storage.write(groups.map(({ key, group }) => [key, this.toText(group)]));
    } catch (error) {
      await this.storage.remove(groups.map(({ key }) => key));
      throw error;
    }
    for (const { key, group } of groups) this.adopt(key, group, () => true);
  }

  /** Gives a queued edit its final date, or a hold. */
  amend(edit: Edit<Item>): void {
    const chunk = this.chunkOf.get(edit.item.id);
    if (!chunk) return;
    this.place(edit, chunk);
    this.unsaved.add(chunk);
  }

  drop(id: string): void {
    const chunk = this.chunkOf.get(id);
    if (!chunk) return;
    chunk.edits.delete(id);
    this.chunkOf.delete(id);
    this.heldEdits.delete(id);
    this.unsaved.add(chunk);
  }

  dropDamaged(): void {
    for (const chunk of this.damaged) this.unsaved.add(chunk);
    this.damaged = [];
  }

  async save(): Promise<void> {
    const chunks = [...this.unsaved];
    this.unsaved.clear();
    const kept = chunks.filter(({ edits }) => edits.size > 0);
    const emptied = chunks.filter(({ edits }) => edits.size === 0);
    try {
      await Promise.all([
        kept.length > 0 &&
          this.storage.write(kept.map(({ key, edits }) => [key, this.toText([...edits.values()])])),
        emptied.length > 0 && this.storage.remove(emptied.map(({ key }) => key)),
      ]);
    } catch (error) {
      for (const chunk of chunks) this.unsaved.add(chunk);
      throw error;
    }
  }

  private adopt(
    key: string,
    edits: Edit<Item>[],
    beats: (edit: Edit<Item>, rival: Edit<Item>) => boolean,
  ): Chunk<Item> {
    const chunk: Chunk<Item> = { key, edits: new Map() };
    for (const edit of edits) {
      const { id } = edit.item;
      const rival = this.get(id);
      if (rival && !beats(edit, rival)) {
        this.unsaved.add(chunk);
        continue;
      }
      this.drop(id);
      this.place(edit, chunk);
    }
    return chunk;
  }

  private place(edit: Edit<Item>, chunk: Chunk<Item>): void {
    chunk.edits.set(edit.item.id, edit);
    this.chunkOf.set(edit.item.id, chunk);
    if (edit.hold) this.heldEdits.set(edit.item.id, edit);
  }

  private toText(edits: Edit<Item>[]): string {
    const { toRow } = this.kind.format;
    return pack({ rows: edits.map((edit) => EDIT_FORMAT.toRow({ ...edit, item: toRow(edit.item) })) });
  }

  private fromRow(row: unknown): Edit<Item> | null {
    const edit = EDIT_FORMAT.fromRow(row);
    const item = this.kind.format.fromRow(edit?.item);
    return edit && item && { ...edit, item };
  }
}
