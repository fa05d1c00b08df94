import { deviceStorage } from '@/lib/device/storage';
import type { Services } from '@/lib/services';
import type { Settings } from '@/lib/settings';

import { createAccountService } from './account';
import { createAuthService } from './auth';
import type { FirebaseHandles } from './handles';
import { createListService } from './lists';
import { createMessageService } from './messages';
import { createProfileService } from './profiles';
import { createSafetyService } from './safety';
import { createSearchService } from './search';
import { createShowcaseService } from './showcase';
import { createTradeService } from './trades';

export function createServices(handles: FirebaseHandles, { siteUrl, appLinkBase }: Settings): Services {
  return {
    account: createAccountService(handles),
    auth: createAuthService(handles),
    lists: createListService(handles),
    messages: createMessageService(handles),
    profiles: createProfileService(handles),
    safety: createSafetyService(handles),
    search: createSearchService(handles),
    showcase: createShowcaseService(handles),
    trades: createTradeService(handles),
    storage: deviceStorage,
    links: { siteUrl, appLinkBase },
  };
}
