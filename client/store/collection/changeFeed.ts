import type { ChangePage, Cursor } from '@/lib/services/lists';
import type { Unsubscribe } from '@/lib/services/watch';

import type { Link } from './link';
import type { ListItem } from './types';

/** A watched page stays in memory and is reported whole at every change, so it is kept short. */
export const WATCHED_PAGE_SIZE = 25;
const BACKLOG_PAGE_SIZE = 500;
/** A write is dated just before it commits, so for a moment an earlier one can still appear behind it. */
const SETTLE_MS = 3000;

interface FeedEvents {
  /** Every change so far has been read. */
  caughtUp(): void;
  /** The feed closed itself because the clock or the copy needs checking first. */
  interrupted(): void;
  failed(): void;
}

/** Watches for changes after the copy's cursor. When they fill the watched page, it reads on and watches again. */
export class ChangeFeed<Item extends ListItem> {
  /** Ends the watch, or abandons the read, that is under way. */
  private stop: Unsubscribe | null = null;
  private settleTimer?: ReturnType<typeof setTimeout>;
  private backlogPageSize = BACKLOG_PAGE_SIZE;

  constructor(
    private readonly link: Link<Item>,
    private readonly events: FeedEvents,
  ) {}

  open(): void {
    const { scope, local, remote } = this.link;
    if (scope.signal.aborted) return;
    this.stop ??= remote.watchChanges(scope.uid, local.cursor, WATCHED_PAGE_SIZE, {
      next: (page) => this.takeWatched(page),
      error: () => this.events.failed(),
    });
  }

  close(): void {
    clearTimeout(this.settleTimer);
    this.stop?.();
    this.stop = null;
  }

  private takeWatched(page: ChangePage<Item>): void {
    if (!this.take(page.versions)) return;
    this.passWhenSettled(page);
    if (page.full) return;
    this.link.local.finishReading();
    this.events.caughtUp();
  }

  private take(versions: ChangePage<Item>['versions']): boolean {
    const { clock, local } = this.link;
    if (!clock.isTrusted() || local.isOutdated()) {
      this.close();
      this.events.interrupted();
      return false;
    }
    local.receive(versions);
    return true;
  }

  private passWhenSettled({ versions, full }: ChangePage<Item>): void {
    const { clock, local } = this.link;
    clearTimeout(this.settleTimer);
    const last = versions.at(-1);
    if (!last) return;

    const pass = (): void => {
      local.advanceTo(last);
      if (full) void this.readBacklog(last);
    };
    const now = clock.now();
    const timeToSettle = ({ arrivedAt }: Cursor): number => arrivedAt / 1000 + SETTLE_MS - now;
    const lastSettled = versions.filter((version) => timeToSettle(version) <= 0).at(-1);
    if (lastSettled === last) return pass();
    if (lastSettled) local.advanceTo(lastSettled);
    this.settleTimer = setTimeout(pass, Math.min(timeToSettle(last), SETTLE_MS));
  }

  private async readBacklog(after: Cursor): Promise<void> {
    const { scope, clock, local, remote } = this.link;
    const size = this.backlogPageSize;
    let abandoned = false;
    this.close();
    this.stop = () => (abandoned = true);
    const versions = await remote
      .readChanges(scope.uid, after, size, clock.now() - SETTLE_MS)
      .catch(() => null);
    if (abandoned) return;
    // A weak signal may never carry a whole page in time, so pages start small again and grow back.
    this.backlogPageSize = versions
      ? Math.min(size + WATCHED_PAGE_SIZE, BACKLOG_PAGE_SIZE)
      : WATCHED_PAGE_SIZE;
    if (!versions) return this.events.failed();
    if (!this.take(versions)) return;

    const last = versions.at(-1) ?? after;
    local.advanceTo(last);
    if (versions.length === size) return this.readBacklog(last);
    this.close();
    this.open();
  }
}
