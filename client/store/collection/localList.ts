import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { KeyValueStore } from '@/lib/device/keyValueStore';

import { CopyChunks } from './copyChunks';
import { EditQueue } from './editQueue';
import type { ListKind } from './kinds';
import { Notices } from './notices';
import { SortedView } from './sortedView';
import type { Edit, ListItem, ListState, StoreProblem } from './types';

/** An import is confirmed ten rows at a time. Screens and the store hear of it no more often than this. */
const PUBLISH_EVERY_MS = 250;
const SAVE_EVERY_MS = 2000;

/** One list as this device holds it: its saved parts, and the state that screens see of them. */
export class LocalList<Item extends ListItem> {
  readonly copied: CopyChunks<Item>;
  readonly queue: EditQueue<Item>;
  readonly notices: Notices;
  readonly view = new SortedView<Item>();
  readonly state = createStore<ListState<Item>>(() => ({
    items: [],
    status: 'loading',
    complete: false,
    sending: 0,
    held: [],
    losses: [],
    stalled: false,
    storeProblem: null,
  }));

  /** Edits that show already and join the queue once they are saved. */
  private readonly saving = new Map<string, Edit<Item>>();
  private touched: string[] = [];
  private stalled = false;
  private unreadable = false;
  private full = false;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private publishTimer?: ReturnType<typeof setTimeout>;
  private saveTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly kind: ListKind<Item>,
    storage: KeyValueStore,
    newId: () => string,
  ) {
    this.copied = new CopyChunks(kind, storage, newId);
    this.queue = new EditQueue(kind, storage, newId);
    this.notices = new Notices(kind.name, storage);
  }

  async load(): Promise<void> {
    await Promise.all([this.copied.load(), this.notices.load().then(() => this.loadQueue())]);
    this.touched = this.touched.concat(this.copied.ids());
    this.publish();
  }

  /** What is still unsaved is on the server, and is read from there at the next start. */
  close(): void {
    clearTimeout(this.publishTimer);
    clearTimeout(this.saveTimer);
  }

  /** Forgets a stall, and tries again whatever the store failed to do. */
  async retry(): Promise<void> {
    this.setStalled(false);
    if (this.unreadable) await this.inTurn(() => this.loadQueue());
    await this.save();
  }

  latestEdit(id: string): Edit<Item> | undefined {
    return this.saving.get(id) ?? this.queue.get(id);
  }

  current(id: string): Item | undefined {
    const edit = this.latestEdit(id);
    if (edit) return edit.deleted ? undefined : edit.item;
    return this.copied.get(id)?.item ?? undefined;
  }

  /** Shows the edits at once, and takes them back if they can't be saved. */
  async enqueue(edits: readonly Edit<Item>[]): Promise<void> {
    for (const edit of edits) {
      this.saving.set(edit.item.id, edit);
      this.touched.push(edit.item.id);
    }
    this.publish();
    try {
      await this.inTurn(() => this.queue.append(edits));
      // Clears away the edits that these replace.
      void this.saveQueue();
    } finally {
      for (const edit of edits) {
        if (this.saving.get(edit.item.id) === edit) this.saving.delete(edit.item.id);
        this.touch(edit.item.id);
      }
      this.publish();
    }
  }

  /** Notes that an item changed in the copy or the queue, to be shown and saved shortly. */
  touch(id: string): void {
    this.touched.push(id);
    this.publishTimer ??= setTimeout(() => this.publish(), PUBLISH_EVERY_MS);
    this.saveSoon();
  }

  setStalled(stalled: boolean): void {
    this.stalled = stalled;
    this.publish();
  }

  publish(): void {
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    this.view.refresh(this.touched.splice(0), (id) => this.current(id));

    const before = this.state.getState();
    const { items } = this.view;
    const { complete } = this.copied.progress;
    const held = this.queue.held();
    const unanswered = this.stalled ? 'failed' : 'loading';
    const after: ListState<Item> = {
      items,
      status: complete || items.length > 0 ? 'ready' : unanswered,
      complete,
      sending: this.queue.size - held.length,
      held: shallow(held, before.held) ? before.held : held,
      losses: this.notices.current.losses,
      stalled: this.stalled,
      storeProblem: this.storeProblem(),
    };
    if (!shallow(before, after)) this.state.setState(after);
  }

  saveSoon(): void {
    this.saveTimer ??= setTimeout(() => void this.save(), SAVE_EVERY_MS);
  }

  /** The queue goes last, so that an edit stays saved until its outcome is. */
  save(): Promise<void> {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    return this.inTurn(async () => {
      let full = false;
      for (const part of [this.notices, this.copied, this.queue])
        await part.save().catch(() => (full = true));
      this.full = full;
      this.publish();
    });
  }

  /** A failure is left for the next whole save to report. */
  saveQueue(): Promise<void> {
    return this.inTurn(() => this.queue.save()).catch(() => this.saveSoon());
  }

  private async loadQueue(): Promise<void> {
    this.unreadable = false;
    await this.queue.load().catch(() => (this.unreadable = true));
    if (this.queue.isDamaged) this.notices.set({ damage: true });
    this.touched = [...this.touched, ...this.queue.ids()];
  }

  private storeProblem(): StoreProblem | null {
    if (this.unreadable) return 'unreadable';
    if (this.notices.current.damage) return 'damaged';
    return this.full ? 'full' : null;
  }

  /** Work on the store runs one piece at a time, so that an older value never lands on a newer one. */
  private inTurn(work: () => Promise<void>): Promise<void> {
    const turn = this.lastTurn.then(work);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }
}
