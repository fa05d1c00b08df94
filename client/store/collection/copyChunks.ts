import type { KeyValueStore } from '@/lib/device/keyValueStore';
import type { Cursor } from '@/lib/services/lists';

import type { ListKind } from './kinds';
import { isFlag, isNumber, isText, listOf, orNull, pack, shaped, unpack, type Shape } from './savedFormat';
import type { ListItem } from './types';

/** The count and `chunkNumber` are part of the saved format. */
const CHUNK_COUNT = 64;

function chunkNumber(id: string): number {
  let hash = 0;
  for (let at = 0; at < id.length; at++) hash = (hash * 131 + id.charCodeAt(at)) % 65_521;
  return hash % CHUNK_COUNT;
}

interface Copied<Item> {
  /** Null for a deletion, which is remembered only until the app closes. */
  item: Item | null;
  editedAt: number;
  /** Orders answers that cross on their way here. Null for a write of this device's that it has not read back. */
  arrivedAt: number | null;
}

interface Progress {
  /** Every change up to here is in the copy. */
  cursor: Cursor | null;
  /** The server's time when the copy was last known to hold nothing deleted. */
  checkedAt: number;
  /** Whether the list has ever been read to its end. */
  complete: boolean;
}
const NO_PROGRESS: Progress = { cursor: null, checkedAt: 0, complete: false };

interface SavedChunk {
  saveId: string;
  progress: Progress;
  /** An item's columns, and then its `editedAt`. */
  rows: unknown[][];
}

interface SavedIndex {
  /** For each chunk, the save that this index vouches for. */
  saveIds: (string | null)[];
  progress: Progress;
}

const isProgress = shaped<Progress>({
  cursor: orNull(shaped<Cursor>({ id: isText, arrivedAt: isNumber })),
  checkedAt: isNumber,
  complete: isFlag,
});
const CHUNK: Shape<SavedChunk> = { saveId: isText, progress: isProgress, rows: listOf(Array.isArray) };
const INDEX: Shape<SavedIndex> = { saveIds: listOf(orNull(isText)), progress: isProgress };

function leastOf(one: Progress, other: Progress): Progress {
  const [a, b] = [one.cursor, other.cursor];
  return {
    cursor: a && b && (a.arrivedAt < b.arrivedAt || (a.arrivedAt === b.arrivedAt && a.id < b.id) ? a : b),
    checkedAt: Math.min(one.checkedAt, other.checkedAt),
    complete: one.complete && other.complete,
  };
}

interface Chunk<Item> {
  key: string;
  saveId: string | null;
  rows: Map<string, Copied<Item>>;
  unsaved: boolean;
}

/** Keeps the device's copy in chunks, so that a change rewrites one small value and the index. */
export class CopyChunks<Item extends ListItem> {
  progress = NO_PROGRESS;
  private savedProgress = NO_PROGRESS;
  private readonly indexKey: string;
  private readonly chunks: Chunk<Item>[];

  constructor(
    private readonly kind: ListKind<Item>,
    private readonly storage: KeyValueStore,
    private readonly newId: () => string,
  ) {
    this.indexKey = `lists/${kind.name}/index`;
    this.chunks = Array.from({ length: CHUNK_COUNT }, (_, number) => ({
      key: `lists/${kind.name}/copy/${number}`,
      saveId: null,
      rows: new Map(),
      unsaved: false,
    }));
  }

  ids(): string[] {
    return this.chunks.flatMap(({ rows }) => [...rows.keys()]);
  }

  get(id: string): Copied<Item> | undefined {
    return this.chunkOf(id).rows.get(id);
  }

  set(id: string, next: Copied<Item>): void {
    const chunk = this.chunkOf(id);
    const known = chunk.rows.get(id);
    chunk.rows.set(id, next);
    chunk.unsaved ||= next.item
      ? next.item !== known?.item || next.editedAt !== known.editedAt
      : !!known?.item;
  }

  delete(id: string): void {
    const chunk = this.chunkOf(id);
    chunk.rows.delete(id);
    chunk.unsaved = true;
  }

  record(progress: Partial<Progress>): void {
    this.progress = { ...this.progress, ...progress };
  }

  /** The server has all of this too, so whatever can't be read just sets the progress back. */
  async load(): Promise<void> {
    const keys = [this.indexKey, ...this.chunks.map(({ key }) => key)];
    const [indexText, ...texts] = await this.storage.read(keys).catch(() => []);
    const index = unpack(indexText, INDEX);
    this.progress = index?.progress ?? NO_PROGRESS;
    this.chunks.forEach((chunk, number) => {
      const saved = unpack(texts[number], CHUNK);
      const whole = saved !== null && this.fill(chunk, saved.rows);
      chunk.saveId = saved?.saveId ?? null;
      const vouchedFor = chunk.saveId === (index?.saveIds[number] ?? null);
      if (vouchedFor && (whole || !saved)) return;
      // A whole chunk that the index doesn't know is another tab's, and is as far along as that tab was.
      this.progress = leastOf(this.progress, whole ? saved.progress : NO_PROGRESS);
      chunk.unsaved = !whole;
    });
    this.savedProgress = this.progress;
  }

  async save(): Promise<void> {
    const { progress } = this;
    const changed = this.chunks.filter(({ unsaved }) => unsaved);
    if (changed.length === 0 && progress === this.savedProgress) return;
    const saveId = this.newId();
    const pairs = changed.map((chunk): [string, string] => {
      Object.assign(chunk, { saveId, unsaved: false });
      return [chunk.key, pack<SavedChunk>({ saveId, progress, rows: this.toRows(chunk) })];
    });
    const index = pack<SavedIndex>({ saveIds: this.chunks.map((chunk) => chunk.saveId), progress });
    try {
      await this.storage.write([...pairs, [this.indexKey, index]]);
      this.savedProgress = progress;
    } catch (error) {
      for (const chunk of changed) chunk.unsaved = true;
      throw error;
    }
  }

  private chunkOf(id: string): Chunk<Item> {
    return this.chunks[chunkNumber(id)] as Chunk<Item>;
  }

  /** False if any row was damaged. */
  private fill(chunk: Chunk<Item>, rows: unknown[][]): boolean {
    for (const row of rows) {
      const item = this.kind.format.fromRow(row);
      const editedAt = row[row.length - 1];
      if (item && typeof editedAt === 'number') chunk.rows.set(item.id, { item, editedAt, arrivedAt: 0 });
    }
    return chunk.rows.size === rows.length;
  }

  private toRows({ rows }: Chunk<Item>): unknown[][] {
    return [...rows.values()].flatMap(({ item, editedAt }) =>
      item ? [[...this.kind.format.toRow(item), editedAt]] : [],
    );
  }
}
