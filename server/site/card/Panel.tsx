import { mdiHeart, mdiSwapHorizontal } from '@mdi/js';
import type { ListName } from '@sparedex/domain/documents';
import { PALETTE, TONES } from '@sparedex/domain/look';
import { LIST_TITLES, NOTHING_LISTED } from '@sparedex/domain/showcase/describe';
import { bestKinds } from '@sparedex/domain/showcase/listing';
import type { Listing } from '@sparedex/domain/showcase/types';
import { formatCount } from '@sparedex/domain/wording';
import type { VNode } from 'preact';

import { CreaturePortrait, CreatureRow } from './Creature';
import { Glyph } from './Glyph';
import { CENTERED, COLUMN, ROW } from './styles';

const LOOKS = {
  entries: { width: 720, columns: 2, icon: mdiSwapHorizontal, tone: TONES.tradeable },
  wishlist: { width: 384, columns: 1, icon: mdiHeart, tone: TONES.wanted },
};
const ROWS = 4;
const MIDDLE = { ...CENTERED, flexGrow: 1, paddingBottom: 16 };

interface Props {
  list: ListName;
  listings: Listing[];
}

function Content({ list, listings }: Props): VNode {
  const { columns, icon } = LOOKS[list];
  if (listings.length === 0) {
    return (
      <div style={{ ...MIDDLE, ...COLUMN, gap: 8, color: PALETTE.muted, fontSize: 24 }}>
        <Glyph path={icon} size={72} color={PALETTE.edge} />
        <div>{NOTHING_LISTED[list]}</div>
      </div>
    );
  }
  const few = listings.length <= columns;
  const Creature = few ? CreaturePortrait : CreatureRow;
  return (
    <div style={few ? MIDDLE : { ...ROW, flexWrap: 'wrap' }}>
      {listings.map((listing) => (
        <Creature key={listing.id} listing={listing} />
      ))}
    </div>
  );
}

/** The best of one list, each kind once, and how many more there are. */
export function Panel({ list, listings, total }: Props & { total: number }): VNode {
  const { width, columns, icon, tone } = LOOKS[list];
  const shown = bestKinds(listings).slice(0, columns * ROWS);
  const frame = { width, padding: '16px 20px 0', borderRadius: 32, border: `2px solid ${PALETTE.edge}` };
  return (
    <div style={{ ...COLUMN, ...frame, background: PALETTE.card }}>
      <div style={{ ...ROW, gap: 8, margin: '0 4px 4px', fontSize: 20 }}>
        <Glyph path={icon} size={24} color={tone.hue} />
        <div style={{ color: tone.pale, letterSpacing: 3 }}>{LIST_TITLES[list].toUpperCase()}</div>
        {total > shown.length && (
          <div
            style={{ marginLeft: 'auto', color: PALETTE.muted }}
          >{`+${formatCount(total - shown.length)} more`}</div>
        )}
      </div>
      <Content list={list} listings={shown.map(({ best }) => best)} />
    </div>
  );
}
