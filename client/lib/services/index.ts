import type { KeyValueStore } from '@/lib/device/keyValueStore';
import type { Settings } from '@/lib/settings';

import type { AccountService } from './account';
import type { AuthService } from './auth';
import type { ListService } from './lists';
import type { MessageService } from './messages';
import type { ProfileService } from './profiles';
import type { SafetyService } from './safety';
import type { SearchService } from './search';
import type { ShowcaseService } from './showcase';
import type { TradeService } from './trades';

/** Everything the app needs from outside itself. An entry point builds it and hands it to the root. */
export interface Services {
  account: AccountService;
  auth: AuthService;
  lists: ListService;
  messages: MessageService;
  profiles: ProfileService;
  safety: SafetyService;
  search: SearchService;
  showcase: ShowcaseService;
  trades: TradeService;
  storage: KeyValueStore;
  links: Pick<Settings, 'siteUrl' | 'appLinkBase'>;
}
