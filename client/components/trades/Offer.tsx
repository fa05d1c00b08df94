import { ITEMS_PER_SIDE } from '@sparedex/domain/limits';
import { sideOf } from '@sparedex/domain/trades/items';
import type { Party } from '@sparedex/domain/trades/negotiation';
import type { TradeItem } from '@sparedex/domain/trades/types';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTrainer } from '@/context/account';

import { ItemSheet } from './ItemSheet';
import { ItemTile } from './ItemTile';

const SLOT = 'h-20 items-center justify-center rounded-3xl border border-dashed px-3';

interface Props {
  items: readonly TradeItem[];
  /** Given while the offer is being edited. */
  onChange?: (items: TradeItem[]) => void;
}

function Column({ label, owner, items, onChange }: Props & { label: string; owner: Party }): ReactNode {
  const [picking, setPicking] = useState(false);
  const side = sideOf(items, owner.id);

  function toggle(item: TradeItem): void {
    const rest = items.filter(({ entryId }) => entryId !== item.entryId);
    onChange?.(rest.length < items.length ? rest : [...items, item]);
  }

  return (
    <View role="group" aria-label={label} className="flex-1">
      <Section label={label} aside={onChange && `${side.length} of ${ITEMS_PER_SIDE.max}`}>
        {side.map((item) => (
          <ItemTile key={item.entryId} creature={item.creature} onRemove={onChange && (() => toggle(item))} />
        ))}
        {onChange && side.length < ITEMS_PER_SIDE.max && (
          <Touchable
            label={`Add to ${label}`}
            onPress={() => setPicking(true)}
            className={`${SLOT} border-brand/50`}
          >
            <Text variant="label" tone="brand">
              + Add
            </Text>
          </Touchable>
        )}
        {!onChange && side.length === 0 && (
          <View className={`${SLOT} border-edge`}>
            <Text variant="caption">Nothing left</Text>
          </View>
        )}
      </Section>
      {onChange && picking && (
        <ItemSheet
          title={label}
          owner={owner}
          picked={side}
          onToggle={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

/** The two columns, always from the signed-in trainer's side. */
export function Offer({ counterpart, ...offer }: Props & { counterpart: Party }): ReactNode {
  const trainer = useTrainer();
  return (
    <>
      <View className="flex-row gap-3">
        <Column label="I give" owner={trainer} {...offer} />
        <Column label="I want" owner={counterpart} {...offer} />
      </View>
      <Text variant="caption" className="text-center">
        The game trades one for one and rolls CP again.
      </Text>
    </>
  );
}
