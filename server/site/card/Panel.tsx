import { mdiCreation, mdiHeart, mdiSwapHorizontal } from '@mdi/js';
import { speciesById } from '@sparedex/domain/catalog';
import type { ListName } from '@sparedex/domain/documents';
import { emblemOf, PALETTE, TONES } from '@sparedex/domain/look';
import { LIST_TITLES, NOTHING_LISTED, powerLabel } from '@sparedex/domain/showcase/describe';
import { bestKinds, isShiny } from '@sparedex/domain/showcase/listing';
import type { Listing } from '@sparedex/domain/showcase/types';
import { formatCount } from '@sparedex/domain/wording';
import type { VNode } from 'preact';

import { GLYPH_PATHS } from '../art';
import { drawable } from './drawable';
import { Glyph } from './Glyph';
import { CENTERED, COLUMN, ONE_LINE, ROW } from './styles';

const LOOKS = {
  entries: { width: 720, slots: 8, icon: mdiSwapHorizontal, tone: TONES.tradeable },
  wishlist: { width: 384, slots: 4, icon: mdiHeart, tone: TONES.wanted },
};
const LONG_NAME = 18;

function Emblem({ listing }: { listing: Listing }): VNode {
  const { glyph, colors } = emblemOf(speciesById(listing.speciesId).types);
  const gold = TONES.shiny.hue;
  const ring = `3px solid ${isShiny(listing) ? gold : PALETTE.card}`;
  const backgroundImage = `linear-gradient(135deg, ${colors.join(', ')})`;
  const spark = { position: 'absolute', top: -8, right: -8, width: 24, height: 24, borderRadius: 12 };
  return (
    <div style={{ ...CENTERED, width: 68, height: 68, borderRadius: 22, border: ring }}>
      <div style={{ ...CENTERED, width: 58, height: 58, borderRadius: 17, backgroundImage }}>
        <Glyph path={GLYPH_PATHS[glyph]} size={34} color={PALETTE.title} />
      </div>
      {isShiny(listing) && (
        <div style={{ ...CENTERED, ...spark, background: gold }}>
          <Glyph path={mdiCreation} size={16} color={PALETTE.page} />
        </div>
      )}
    </div>
  );
}

function Row({ listing }: { listing: Listing }): VNode {
  const name = drawable(speciesById(listing.speciesId).name);
  return (
    <div style={{ ...ROW, gap: 12, width: 336, height: 79 }}>
      <Emblem listing={listing} />
      <div style={{ ...COLUMN, width: 250 }}>
        <div
          style={{
            ...ONE_LINE,
            fontSize: name.length > LONG_NAME ? 18 : 23,
            fontWeight: 700,
            lineHeight: '30px',
          }}
        >
          {name}
        </div>
        <div style={{ color: PALETTE.body, fontSize: 19 }}>{powerLabel(listing)}</div>
      </div>
    </div>
  );
}

/** The best of one list, each kind once, and how many more there are. */
export function Panel({
  list,
  listings,
  total,
}: {
  list: ListName;
  listings: Listing[];
  total: number;
}): VNode {
  const { width, slots, icon, tone } = LOOKS[list];
  const shown = bestKinds(listings).slice(0, slots);
  const frame = { width, padding: '16px 20px', borderRadius: 32, border: `2px solid ${PALETTE.edge}` };
  return (
    <div style={{ ...COLUMN, ...frame, background: PALETTE.card }}>
      <div style={{ ...ROW, gap: 8, margin: '0 4px 6px', fontSize: 20 }}>
        <Glyph path={icon} size={24} color={tone.hue} />
        <div style={{ color: tone.pale, letterSpacing: 3 }}>{LIST_TITLES[list].toUpperCase()}</div>
        {total > shown.length && (
          <div
            style={{ marginLeft: 'auto', color: PALETTE.muted }}
          >{`+${formatCount(total - shown.length)} more`}</div>
        )}
      </div>
      {shown.length > 0 ? (
        <div style={{ display: 'flex', flexWrap: 'wrap' }}>
          {shown.map(({ best }) => (
            <Row key={best.id} listing={best} />
          ))}
        </div>
      ) : (
        <div
          style={{
            ...CENTERED,
            ...COLUMN,
            flexGrow: 1,
            gap: 8,
            paddingBottom: 24,
            color: PALETTE.muted,
            fontSize: 24,
          }}
        >
          <Glyph path={icon} size={72} color={PALETTE.edge} />
          <div>{NOTHING_LISTED[list]}</div>
        </div>
      )}
    </div>
  );
}
