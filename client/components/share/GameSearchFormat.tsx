import { offerSearch, wishSearch } from '@sparedex/domain/share/gameSearch';
import { NOTHING_LISTED } from '@sparedex/domain/showcase/describe';
import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { Preview } from './Preview';
import { useOwnListings } from './useOwnListings';
import { WholeListings } from './WholeListings';

export function GameSearchFormat(): ReactNode {
  const { entries, wishlist } = useOwnListings();
  const forWishes = wishSearch(wishlist);
  const forOffers = offerSearch(entries);
  return (
    <WholeListings>
      <Section label="My wishes">
        <Text variant="detail">
          {forWishes ? 'Send it to a friend: it finds what they could give you.' : NOTHING_LISTED.wishlist}
        </Text>
        {forWishes && <Preview what="Search for wishes" text={forWishes} lines={3} />}
      </Section>
      <Section label="My offers">
        <Text variant="detail">
          {forOffers ? 'Paste it in your own game to find and tag what you list.' : NOTHING_LISTED.entries}
        </Text>
        {forOffers && <Preview what="Search for offers" text={forOffers} lines={3} />}
      </Section>
      <Text variant="caption" className="text-center">
        For the game in English. These don’t check form, level or moves, so look before you trade.
      </Text>
    </WholeListings>
  );
}
