import type { ListName } from '@sparedex/domain/documents';

import type { KeyValueStore } from '@/lib/device/keyValueStore';

import { isFlag, isNumber, listOf, oneOf, pack, shaped, unpack, type Shape } from './savedFormat';
import { LOSS_REASONS, type Loss } from './types';

interface Untold {
  losses: readonly Loss[];
  /** Whether queued edits were found damaged. */
  damage: boolean;
}
const UNTOLD: Shape<Untold> = {
  losses: listOf(shaped<Loss>({ speciesId: isNumber, reason: oneOf(LOSS_REASONS) })),
  damage: isFlag,
};

/** News of edits that are gone. It is kept, across restarts too, until the trainer dismisses it. */
export class Notices {
  current: Untold = { losses: [], damage: false };
  private saved = this.current;
  private readonly key: string;

  constructor(
    list: ListName,
    private readonly storage: KeyValueStore,
  ) {
    this.key = `lists/${list}/notices`;
  }

  async load(): Promise<void> {
    const [text] = await this.storage.read([this.key]).catch(() => []);
    this.saved = this.current = unpack(text, UNTOLD) ?? this.current;
  }

  set(change: Partial<Untold>): void {
    this.current = { ...this.current, ...change };
  }

  async save(): Promise<void> {
    const { current } = this;
    if (current === this.saved) return;
    await this.storage.write([[this.key, pack(current)]]);
    this.saved = current;
  }
}
