import type { RemoteList } from '@/lib/services/lists';

import type { Reconciler } from './reconciler';
import type { ServerClock } from './serverClock';
import type { CollectionScope, ListItem } from './types';

/** The two ends of one list, for the parts that carry changes between them. */
export interface Link<Item extends ListItem> {
  scope: CollectionScope;
  clock: ServerClock;
  local: Reconciler<Item>;
  remote: RemoteList<Item>;
}
