import type { Report } from '@sparedex/domain/safety/report';
import type { Block } from '@sparedex/domain/safety/types';

import type { Unsubscribe, Watcher } from './watch';

export interface SafetyService {
  /** Latest first. */
  watchBlocks(uid: string, limit: number, watcher: Watcher<Block[]>): Unsubscribe;
  hasBlocked(uid: string, trainerId: string): Promise<boolean>;
  /** Each of these three can be repeated without harm. */
  block(uid: string, trainerId: string): Promise<void>;
  unblock(uid: string, trainerId: string): Promise<void>;
  report(report: Report): Promise<void>;
}
