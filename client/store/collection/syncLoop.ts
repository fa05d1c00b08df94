import { ChangeFeed, WATCHED_PAGE_SIZE } from './changeFeed';
import type { Link } from './link';
import type { LocalList } from './localList';
import { sendQueue } from './sendQueue';
import type { Device, ListItem } from './types';

const RETRY_MS = { first: 1000, longest: 30_000 };

/** Decides when to talk to the server: read what changed, then send what waits, and back off when that fails. */
export class SyncLoop<Item extends ListItem> {
  private readonly feed: ChangeFeed<Item>;
  /** Edits wait for this, so that those which already landed or lost are never sent. */
  private caughtUp = false;
  private running = false;
  private wanted = false;
  private failures = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly link: Link<Item>,
    private readonly list: LocalList<Item>,
    private readonly device: Device,
  ) {
    this.feed = new ChangeFeed(link, {
      caughtUp: () => {
        if (this.caughtUp) return;
        this.caughtUp = true;
        list.setStalled(false);
        this.wake();
      },
      interrupted: () => this.wake(),
      failed: () => this.backOff(),
    });
  }

  start(): void {
    const { signal } = this.link.scope;
    if (signal.aborted) return;
    const stopWatching = this.device.onConnectionChange((online) => {
      this.failures = 0;
      if (online) this.wake();
      else this.backOff();
    });
    signal.addEventListener('abort', () => {
      stopWatching();
      clearTimeout(this.retryTimer);
      this.feed.close();
      this.list.close();
    });
    this.wake();
  }

  wake(): void {
    this.wanted = true;
    if (!this.running) void this.run();
  }

  private async run(): Promise<void> {
    this.running = true;
    while (this.wanted && !this.link.scope.signal.aborted) {
      this.wanted = false;
      clearTimeout(this.retryTimer);
      if (this.device.isOnline()) await this.sync().catch(() => this.backOff());
      else this.backOff();
    }
    this.running = false;
  }

  private async sync(): Promise<void> {
    const { clock, local } = this.link;
    await clock.check();
    if (local.isOutdated()) {
      this.stopReading();
      local.startReload();
    }
    if (this.caughtUp) {
      // Reading an import back while it is being sent would slow the sending.
      if (this.list.state.getState().sending > WATCHED_PAGE_SIZE) this.feed.close();
      await sendQueue(this.link);
      this.failures = 0;
      await this.list.save();
    }
    this.feed.open();
  }

  private stopReading(): void {
    this.feed.close();
    this.caughtUp = false;
  }

  private backOff(): void {
    this.stopReading();
    this.link.clock.distrust();
    this.list.setStalled(true);
    clearTimeout(this.retryTimer);
    if (!this.device.isOnline() || this.link.scope.signal.aborted) return;
    const longest = Math.min(RETRY_MS.first * 2 ** this.failures++, RETRY_MS.longest);
    // Spread out, so that an outage doesn't end with every phone calling at once.
    this.retryTimer = setTimeout(() => this.wake(), longest * (1 - Math.random() / 4));
  }
}
