import { TOMBSTONE_DAYS } from '@sparedex/domain/limits';
import { millisecondsInDay } from 'date-fns/constants';

import type { Cursor, Version } from '@/lib/services/lists';

import { finalizeDate, judge } from './lastWriteWins';
import type { LocalList } from './localList';
import type { ServerClock } from './serverClock';
import type { Edit, HoldReason, ListItem, Loss } from './types';

/** A day short of a tombstone's life, so that none expires while the device is catching up. */
const LONGEST_ABSENCE_MS = (TOMBSTONE_DAYS - 1) * millisecondsInDay;

/** Applies the server's answers to the device's copy and queue. */
export class Reconciler<Item extends ListItem> {
  /** During a reload, the ids that the server has not mentioned yet. */
  private unseen: Set<string> | null = null;

  constructor(
    private readonly list: LocalList<Item>,
    private readonly clock: ServerClock,
  ) {}

  get cursor(): Cursor | null {
    return this.list.copied.progress.cursor;
  }

  advanceTo({ id, arrivedAt }: Cursor): void {
    this.list.copied.record({ cursor: { id, arrivedAt } });
    this.list.saveSoon();
  }

  receive(versions: readonly Version<Item>[]): void {
    const { notices } = this.list;
    const losses = versions
      .filter((version) => this.copy(version))
      .flatMap((version) => this.contest(version));
    if (losses.length > 0) notices.set({ losses: notices.current.losses.concat(losses) });
    this.list.publish();
  }

  /** Whether deletions may have come and gone since the device last looked. */
  isOutdated(): boolean {
    return (
      this.unseen === null && this.clock.now() - this.list.copied.progress.checkedAt > LONGEST_ABSENCE_MS
    );
  }

  /** Starts again from the first document. The rows stay until `finishReading` knows which are gone. */
  startReload(): void {
    const { copied } = this.list;
    this.unseen = new Set(copied.ids());
    copied.record({ cursor: null });
    // With no old rows to check, a download that is cut short can go on from its cursor.
    if (this.unseen.size === 0) copied.record({ checkedAt: this.clock.now() });
  }

  finishReading(): void {
    const { list } = this;
    for (const id of this.unseen ?? []) {
      list.copied.delete(id);
      list.touch(id);
      const edit = list.queue.get(id);
      if (edit && !edit.deleted) this.hold(edit, 'vanished');
    }
    // The holds must be saved before the copy forgets the reason for them.
    if (this.unseen?.size) void list.saveQueue();
    this.unseen = null;
    list.copied.record({ checkedAt: this.clock.now(), complete: true });
    list.saveSoon();
    list.publish();
  }

  /** The edits to send. Their dates are final and saved first, so that sending one twice changes nothing. */
  async prepareEdits(): Promise<Edit<Item>[]> {
    const { list } = this;
    const clock = this.clock.read();
    const edits = list.queue.sendable().map((queued) => {
      const edit = finalizeDate(queued, clock);
      if (edit !== queued) list.queue.amend(edit);
      if (edit.item !== queued.item) list.touch(edit.item.id);
      return edit;
    });
    if (edits.length > 0) await list.save();
    return edits;
  }

  /** False once an edit is settled or replaced by a later one. */
  isQueued(edit: Edit<Item>): boolean {
    return this.list.queue.get(edit.item.id) === edit;
  }

  confirm(edit: Edit<Item>): void {
    if (!this.isQueued(edit)) return;
    const { item, deleted, editedAt } = edit;
    this.list.copied.set(item.id, { item: deleted ? null : item, editedAt, arrivedAt: null });
    this.list.queue.drop(item.id);
    this.list.touch(item.id);
  }

  hold(edit: Edit<Item>, reason: HoldReason): void {
    if (!this.isQueued(edit)) return;
    this.list.queue.amend({ ...edit, hold: reason });
    this.list.touch(edit.item.id);
  }

  /** Takes a version into the copy, unless a later one overtook it on the way here. */
  private copy({ id, item, editedAt, arrivedAt, tradedAway }: Version<Item>): boolean {
    const { list } = this;
    this.unseen?.delete(id);
    const known = list.copied.get(id);
    const behindOwnWrite = known?.arrivedAt === null && editedAt < known.editedAt && !tradedAway;
    if (behindOwnWrite || arrivedAt < (known?.arrivedAt ?? 0)) return false;
    const shown = list.current(id);
    const unchanged = item && shown && list.kind.format.same(item, shown);
    list.copied.set(id, { item: unchanged ? shown : item, editedAt, arrivedAt });
    list.touch(id);
    return true;
  }

  /** Drops the queued edit that a version fulfils or beats. */
  private contest(version: Version<Item>): Loss[] {
    const { queue, kind } = this.list;
    const edit = queue.get(version.id);
    if (!edit) return [];
    const verdict = judge(finalizeDate(edit, this.clock.read()), version, kind.format);
    if (verdict === 'stands') return [];
    queue.drop(version.id);
    return verdict === 'done' ? [] : [{ speciesId: edit.item.speciesId, reason: verdict }];
  }
}
