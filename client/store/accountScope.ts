import type { Trainer } from '@sparedex/domain/profile/types';

import type { KeyValueStore } from '@/lib/device/keyValueStore';
import type { Services } from '@/lib/services';

/** What a store of the signed-in account is built from. Nothing in it is shared with the next account. */
export interface AccountScope {
  uid: string;
  services: Services;
  /** This account's part of the device's storage. It takes no writes once the signal aborts. */
  storage: KeyValueStore;
  /** The trainer's own profile, as the device last saw it. */
  trainer: () => Trainer;
  /** Aborts when the account signs out. */
  signal: AbortSignal;
}
