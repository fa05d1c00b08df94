import { CACHED_MESSAGES_PER_THREAD, MAX_FORMER_NAMES, TOMBSTONE_DAYS } from '@sparedex/domain/limits';
import { PALETTE } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { RowGroup } from './RowGroup';

type Fact = [icon: IconName, title: string, detail: string];

/** docs/data-model.md in a trainer's words, by who can see it. Keep the two in step. */
const FACTS: Record<string, Fact[]> = {
  'Anyone, while you are public': [
    [
      'account-outline',
      'Your profile',
      `Your name, city and level, when you joined, and up to ${MAX_FORMER_NAMES} old names that you chose to keep.`,
    ],
    [
      'swap-horizontal',
      'Tradeable creatures',
      'Everything about them, including your notes and when you changed them.',
    ],
    ['heart-outline', 'Your wishlist', 'Every wish, and when you changed it.'],
  ],
  'You and the other trainer': [
    ['message-outline', 'Messages', 'With when they were sent and read. They are not end-to-end encrypted.'],
    [
      'handshake-outline',
      'Trades',
      'Offers and their history. While one is open, that trainer sees your tradeable creatures even if you go private.',
    ],
  ],
  'No other trainer': [
    [
      'email-outline',
      'Your email address',
      'Firebase Authentication keeps it to sign you in. It is never in your profile or link.',
    ],
    [
      'archive-outline',
      'The rest of your storage',
      `Creatures that are not tradeable. A deleted one leaves an empty marker for about ${TOMBSTONE_DAYS} days, so that your other devices catch up.`,
    ],
    [
      'shield-outline',
      'Blocks and reports',
      'Nobody is told that you blocked or reported them. Reports go to the people who run Sparedex.',
    ],
  ],
  'On this device': [
    [
      'cellphone',
      'A copy for offline use',
      `Your profile, storage and wishlist, unsynced edits, draft offers, search filters and the last ${CACHED_MESSAGES_PER_THREAD} messages of each chat. It stays after you sign out, hidden from other accounts.`,
    ],
  ],
  'If you delete your account': [
    [
      'delete-outline',
      'What goes',
      'Your email address, profile, storage, wishlist and blocks. Open trades are cancelled.',
    ],
    [
      'history',
      'What stays',
      "Other trainers keep your messages and past trades, without your name. Sparedex keeps reports, and your account's random id.",
    ],
  ],
};

export function KnownFacts(): ReactNode {
  return Object.entries(FACTS).map(([audience, facts]) => (
    <RowGroup key={audience} label={audience}>
      {facts.map(([icon, title, detail]) => (
        <View key={title} className="flex-row gap-3 py-2">
          <Icon name={icon} color={PALETTE.muted} />
          <View className="flex-1 gap-0.5">
            <Text variant="label">{title}</Text>
            <Text variant="detail">{detail}</Text>
          </View>
        </View>
      ))}
    </RowGroup>
  ));
}
