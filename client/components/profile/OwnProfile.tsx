import { useNavigation } from '@react-navigation/native';
import { filterListings } from '@sparedex/domain/showcase/search';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { PrivateNotice } from '@/components/share/PrivateNotice';
import { ShareSheet } from '@/components/share/ShareSheet';
import { useOwnListings } from '@/components/share/useOwnListings';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { Navigation } from '@/constants/routes';
import { useTrainer } from '@/context/account';

import { ALL_OFFERS, ListingGrid } from './ListingGrid';
import { TrainerCard } from './TrainerCard';

interface Props {
  sharing: boolean;
  onSharing: (sharing: boolean) => void;
}

/** Drawn from the device's copy, so that it opens, and can be shared, with no connection. */
export function OwnProfile({ sharing, onSharing }: Props): ReactNode {
  const navigation = useNavigation<Navigation>();
  const trainer = useTrainer();
  const own = useOwnListings();
  const { entries, wishlist, complete, error, retry } = own;
  const [filter, setFilter] = useState(ALL_OFFERS);
  const settled = useDeferredValue(filter);
  const items = filterListings(own[settled.list], settled);
  const counts = {
    forTrade: entries.length,
    shiny: entries.filter(({ shiny }) => shiny).length,
    wanted: wishlist.length,
  };

  function openSettings(): void {
    onSharing(false);
    navigation.navigate('Settings');
  }

  return (
    <Screen
      title="Your profile"
      subtitle={trainer.isPublic ? 'As others see it' : 'Only you can see it'}
      scroll={false}
    >
      <ListingGrid
        listings={{ items, loading: !complete && !error, error, retry }}
        filter={filter}
        onFilter={setFilter}
      >
        <PrivateNotice onOpenSettings={openSettings} />
        <TrainerCard trainer={trainer} counts={complete ? counts : undefined}>
          <Button icon="share-variant" label="Share" className="grow" onPress={() => onSharing(true)} />
        </TrainerCard>
      </ListingGrid>
      <ShareSheet visible={sharing} onClose={() => onSharing(false)} onOpenSettings={openSettings} />
    </Screen>
  );
}
