import { speciesById } from '@sparedex/domain/catalog';
import { dexLabel, moveNames, wishMinimums } from '@sparedex/domain/creatures/describe';
import type { Entry, Wish } from '@sparedex/domain/creatures/types';
import { TONES, type Tone } from '@sparedex/domain/look';
import { isOffer, isShiny, listedMoveIds } from '@sparedex/domain/showcase/listing';
import type { Listing } from '@sparedex/domain/showcase/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Emblem } from '@/components/creatures/Emblem';
import { FillableMark, useCanFill, useIsWanted, WantedMark } from '@/components/creatures/MatchMark';
import { Details, Power } from '@/components/creatures/Summary';
import { Badge } from '@/components/ui/Badge';
import { CARD } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface Props {
  listing: Listing;
  outline?: Tone;
  children?: ReactNode;
}

export function Tile({ listing, outline, children }: Props): ReactNode {
  const { name, dex } = speciesById(listing.speciesId);
  const shiny = isShiny(listing);
  const moves = moveNames(listedMoveIds(listing));
  return (
    <View
      accessible
      role="article"
      className={`${CARD} grow gap-0.5 p-3`}
      style={outline && { borderColor: TONES[outline].hue }}
    >
      <View className="flex-row justify-between gap-1 pb-1">
        <View className="shrink items-start gap-1">
          <Badge tone="brand" label={dexLabel(dex)} />
          {shiny && <Badge tone="shiny" label="Shiny" />}
        </View>
        <Emblem speciesId={listing.speciesId} shiny={shiny} size={52} />
      </View>
      <Text variant="heading">{name}</Text>
      <Text variant="detail">
        {isOffer(listing) ? <Power cp={listing.cp} level={listing.level} /> : wishMinimums(listing)}
      </Text>
      {moves.length > 0 && <Text variant="caption">{moves.join('\n')}</Text>}
      {isOffer(listing) && <Details creature={listing} />}
      <View className="mt-auto items-start gap-0.5">
        {isOffer(listing) && listing.lockedInNegotiationId !== null && (
          <Badge tone="warning" icon="lock" label="Reserved" />
        )}
        {children}
      </View>
    </View>
  );
}

function MarkedOffer({ offer }: { offer: Entry }): ReactNode {
  const wanted = useIsWanted(offer);
  return (
    <Tile listing={offer} outline={wanted ? 'wanted' : undefined}>
      {wanted && <WantedMark creature={offer} />}
    </Tile>
  );
}

function MarkedWish({ wish }: { wish: Wish }): ReactNode {
  const fillable = useCanFill(wish);
  return (
    <Tile listing={wish} outline={fillable ? 'tradeable' : undefined}>
      {fillable && <FillableMark wish={wish} />}
    </Tile>
  );
}

/** Another trainer's tile, marked where it meets the signed-in trainer's own lists. */
export function MarkedTile({ listing }: { listing: Listing }): ReactNode {
  return isOffer(listing) ? <MarkedOffer offer={listing} /> : <MarkedWish wish={listing} />;
}
