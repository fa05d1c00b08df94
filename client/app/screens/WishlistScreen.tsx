import { useNavigation } from '@react-navigation/native';
import { moveNames, wishLabel } from '@sparedex/domain/creatures/describe';
import { wishMatchesText } from '@sparedex/domain/creatures/listing';
import type { Wish } from '@sparedex/domain/creatures/types';
import { countOf } from '@sparedex/domain/wording';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { WishSummary } from '@/components/creatures/Summary';
import { OwnList } from '@/components/storage/OwnList';
import { wishRemoval } from '@/components/storage/removal';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/States';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { TabScreen } from '@/components/ui/TabScreen';
import type { Navigation } from '@/constants/routes';
import { useWishActions, useWishes } from '@/context/collection';

export function WishlistScreen(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const wishes = useWishes();
  const actions = useWishActions();
  const [text, setText] = useState('');
  const [doomed, setDoomed] = useState<Wish | null>(null);
  const shownText = useDeferredValue(text);
  const add = (): void => navigation.navigate('WishEditor');

  return (
    <TabScreen
      title="Wishlist"
      subtitle={
        wishes.items.length > 0 ? countOf(wishes.items.length, 'wish', 'wishes') : 'The creatures you lack'
      }
      scroll={false}
      actions={<Button icon="plus" label="Add" onPress={add} />}
    >
      <OwnList
        name="wishlist"
        list={wishes}
        rows={wishes.items.filter(wishMatchesText(shownText))}
        renderRow={(wish) => (
          <SwipeRow
            id={wish.id}
            label={wishLabel(wish)}
            accessibilityHint={moveNames(wish.wantedMoveIds).join(', ')}
            onPress={() => navigation.navigate('WishEditor', { wishId: wish.id })}
            onDelete={() => setDoomed(wish)}
          >
            <WishSummary wish={wish} />
          </SwipeRow>
        )}
        text={text}
        onText={setText}
        onShowAll={() => setText('')}
        resetKey={shownText}
        empty={
          <EmptyState
            icon="heart-plus-outline"
            tone="wanted"
            title="Your wishlist is empty"
            message="Add what you're looking for. Traders in your city can see it, and Search marks what matches."
          >
            <Button icon="plus" label="Add your first wish" onPress={add} />
          </EmptyState>
        }
      />
      {doomed && (
        <ConfirmSheet
          {...wishRemoval(doomed)}
          confirmLabel="Delete"
          onConfirm={() => actions.remove([doomed.id])}
          onClose={() => setDoomed(null)}
        />
      )}
    </TabScreen>
  );
}
