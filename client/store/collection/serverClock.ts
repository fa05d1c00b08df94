import type { KeyValueStore } from '@/lib/device/keyValueStore';

import { isNumber, pack, unpack, type Shape } from './savedFormat';
import type { Device } from './types';

const KEY = 'lists/clock';
const TOLERANCE_MS = 500;
/** A slower answer counts as this slow, which errs behind the server: it refuses times ahead of its own. */
const LONGEST_TRIP_MS = 2000;

interface Measurement {
  /** What to add to the device's time to get the server's. */
  offset: number;
  /** The server's time when it was last asked. */
  measuredAt: number;
}
const MEASUREMENT: Shape<Measurement> = { offset: isNumber, measuredAt: isNumber };

export interface ClockReading extends Measurement {
  deviceNow: number;
}

/** The server's time, as well as this device can tell it. */
export class ServerClock {
  private last: Measurement = { offset: 0, measuredAt: 0 };
  /** The wall clock less the uptime, when measured. It moves if the wall clock is reset. */
  private epoch: number | null = null;
  private measuring: Promise<void> | null = null;

  constructor(
    private readonly device: Device,
    private readonly storage: KeyValueStore,
    private readonly askServer: () => Promise<number>,
  ) {}

  /** The saved measurement is only a first guess, so losing it is harmless. */
  async load(): Promise<void> {
    const [text] = await this.storage.read([KEY]).catch(() => []);
    this.last = unpack(text, MEASUREMENT) ?? this.last;
  }

  now(): number {
    return this.device.now() + this.last.offset;
  }

  read(): ClockReading {
    return { ...this.last, deviceNow: this.device.now() };
  }

  isTrusted(): boolean {
    return this.epoch !== null && Math.abs(this.currentEpoch() - this.epoch) <= TOLERANCE_MS;
  }

  distrust(): void {
    this.epoch = null;
  }

  /** Asks the server, unless the last answer still holds. */
  async check(): Promise<void> {
    if (this.isTrusted()) return;
    this.measuring ??= this.measure().finally(() => (this.measuring = null));
    await this.measuring;
  }

  private async measure(): Promise<void> {
    const askedAt = this.device.uptime();
    const measuredAt = Math.floor(await this.askServer());
    const halfTrip = Math.min(this.device.uptime() - askedAt, LONGEST_TRIP_MS) / 2;
    const estimate = Math.round(measuredAt + halfTrip - this.device.now());
    // Most clocks are better than one round trip can measure, so an offset that fits the answer stays.
    const fits = Math.abs(estimate - this.last.offset) <= halfTrip + TOLERANCE_MS;
    this.last = { offset: fits ? this.last.offset : estimate, measuredAt };
    this.epoch = this.currentEpoch();
    this.storage.write([[KEY, pack(this.last)]]).catch(() => undefined);
  }

  private currentEpoch(): number {
    return this.device.now() - this.device.uptime();
  }
}
