import type { KeyValueStore } from '@/lib/device/keyValueStore';

const MEGABYTE = 1024 * 1024;

/** A device's store, with Android's limits. */
export class MemoryStorage implements KeyValueStore {
  readonly values: Map<string, string>;
  /** Every pair written so far. */
  readonly written: [key: string, value: string][] = [];
  full = false;
  unreadable = false;

  constructor(values: Record<string, string> = {}) {
    this.values = new Map(Object.entries(values));
  }

  get bytes() {
    return [...this.values.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
  }

  async keys() {
    if (this.unreadable) throw new Error('disk I/O error');
    return [...this.values.keys()];
  }

  async read(keys: string[]) {
    if (this.unreadable) throw new Error('disk I/O error');
    const values = keys.map((key) => this.values.get(key) ?? null);
    if (values.some((value) => Buffer.byteLength(value ?? '') > 2 * MEGABYTE))
      throw new Error('Row too big to fit into CursorWindow');
    return values;
  }

  async write(pairs: [string, string][]) {
    if (this.full) throw new Error('database or disk is full');
    for (const [key, value] of pairs) this.values.set(key, value);
    this.written.push(...pairs);
  }

  async remove(keys: string[]) {
    for (const key of keys) this.values.delete(key);
  }
}
