import { speciesById } from '@sparedex/domain/catalog';
import { detailLabels, dexLabel, moveNames, wishMinimums } from '@sparedex/domain/creatures/describe';
import { moveIdsOf } from '@sparedex/domain/creatures/moves';
import type { Creature, WishFields } from '@sparedex/domain/creatures/types';
import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';

import { Emblem } from './Emblem';

interface FrameProps {
  speciesId: number;
  shiny: boolean;
  power: ReactNode;
  moveIds: number[];
  children?: ReactNode;
}

function Frame({ speciesId, shiny, power, moveIds, children }: FrameProps): ReactNode {
  const { name, dex } = speciesById(speciesId);
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <Emblem speciesId={speciesId} shiny={shiny} className="my-1 self-start" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="heading" className="shrink">
            {name}
          </Text>
          {shiny && <Badge tone="shiny" label="Shiny" />}
        </View>
        <Text variant="detail">
          {power} · {dexLabel(dex)}
        </Text>
        {moveIds.length > 0 && <Text variant="caption">{moveNames(moveIds).join(' · ')}</Text>}
        {children}
      </View>
    </View>
  );
}

/** "CP 3000 · Level 30" with its figures bold, for use inside a `Text`. */
export function Power({ cp, level }: Pick<Creature, 'cp' | 'level'>): ReactNode {
  return (
    <>
      CP <NativeText className="font-bold text-title">{cp}</NativeText> · Level{' '}
      <NativeText className="font-bold text-title">{level}</NativeText>
    </>
  );
}

/** A creature's traits, gender and catch year as badges, then its note. */
export function Details({ creature }: { creature: Creature & { note?: string } }): ReactNode {
  const labels = detailLabels(creature);
  return (
    <>
      {labels.length > 0 && (
        <View className="flex-row flex-wrap gap-1 pt-0.5">
          {labels.map((label) => (
            <Badge key={label} label={label} />
          ))}
        </View>
      )}
      {creature.note ? (
        <Text variant="caption" className="italic">
          {creature.note}
        </Text>
      ) : null}
    </>
  );
}

/** The content of a creature's row, in any list. Children stand below its text. */
export function CreatureSummary({
  creature,
  children,
}: {
  creature: Creature & { note?: string };
  children?: ReactNode;
}): ReactNode {
  const { speciesId, shiny, cp, level } = creature;
  return (
    <Frame
      speciesId={speciesId}
      shiny={shiny}
      power={<Power cp={cp} level={level} />}
      moveIds={moveIdsOf(creature)}
    >
      <Details creature={creature} />
      {children}
    </Frame>
  );
}

/** The content of a wish's row, in any list. Children stand below its text. */
export function WishSummary({ wish, children }: { wish: WishFields; children?: ReactNode }): ReactNode {
  return (
    <Frame
      speciesId={wish.speciesId}
      shiny={wish.shinyRequired}
      power={wishMinimums(wish)}
      moveIds={wish.wantedMoveIds}
    >
      {children}
    </Frame>
  );
}
