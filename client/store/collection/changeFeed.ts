import type { ChangePage, Cursor } from '@/lib/services/lists';
import type { Unsubscribe } from '@/lib/services/watch';

import type { Link } from './link';
import type { ListItem } from './types';

const CHANGES_PER_PAGE = 500;
/** A watched page stays in memory and is reported whole, so one that has grown this long is left behind. */
const LONGEST_WATCHED_PAGE = 20;
/** A write is dated just before it commits, so for a moment an earlier one can still appear behind it. */
const SETTLE_MS = 3000;

interface FeedEvents {
  /** Every change so far has been read. */
  caughtUp(): void;
  /** The feed closed itself because the clock or the copy needs checking first. */
  interrupted(): void;
  failed(): void;
}

/** Reads a list's changes a page at a time from the copy's cursor, and keeps watching the last page. */
export class ChangeFeed<Item extends ListItem> {
  private unsubscribe: Unsubscribe | null = null;
  private settleTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly link: Link<Item>,
    private readonly events: FeedEvents,
  ) {}

  open(): void {
    const { scope, local, remote } = this.link;
    if (scope.signal.aborted) return;
    this.unsubscribe ??= remote.watchChanges(scope.uid, local.cursor, CHANGES_PER_PAGE, {
      next: (page) => this.read(page),
      error: () => this.events.failed(),
    });
  }

  close(): void {
    clearTimeout(this.settleTimer);
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  private read(page: ChangePage<Item>): void {
    const { clock, local } = this.link;
    if (!clock.isTrusted() || local.isOutdated()) {
      this.close();
      this.events.interrupted();
      return;
    }
    local.receive(page.versions);
    this.passWhenSettled(page);
    if (page.full) return;
    local.finishReading();
    this.events.caughtUp();
  }

  private passWhenSettled({ versions, full }: ChangePage<Item>): void {
    const { clock, local } = this.link;
    clearTimeout(this.settleTimer);
    const last = versions.at(-1);
    if (!last) return;

    const pass = (): void => {
      local.advanceTo(last);
      if (!full && versions.length < LONGEST_WATCHED_PAGE) return;
      this.close();
      this.open();
    };
    const now = clock.now();
    const timeToSettle = ({ arrivedAt }: Cursor): number => arrivedAt / 1000 + SETTLE_MS - now;
    const lastSettled = versions.filter((version) => timeToSettle(version) <= 0).at(-1);
    if (lastSettled === last) return pass();
    if (lastSettled) local.advanceTo(lastSettled);
    this.settleTimer = setTimeout(pass, Math.min(timeToSettle(last), SETTLE_MS));
  }
}
