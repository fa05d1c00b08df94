import { mdiCreation } from '@mdi/js';
import { speciesById } from '@sparedex/domain/catalog';
import { emblemOf, PALETTE, TONES } from '@sparedex/domain/look';
import { powerLabel } from '@sparedex/domain/showcase/describe';
import { isShiny } from '@sparedex/domain/showcase/listing';
import type { Listing } from '@sparedex/domain/showcase/types';
import type { VNode } from 'preact';

import { GLYPH_PATHS } from '../art';
import { drawable } from './font';
import { Glyph } from './Glyph';
import { CENTERED, COLUMN, ONE_LINE, ROW } from './styles';

interface Props {
  listing: Listing;
}

function square(size: number, roundness: number): Record<string, string | number> {
  return { ...CENTERED, width: size, height: size, borderRadius: size * roundness };
}

function Emblem({ listing, scale }: Props & { scale: number }): VNode {
  const { glyph, colors } = emblemOf(speciesById(listing.speciesId).types);
  const gold = TONES.shiny.hue;
  const ring = `${3 * scale}px solid ${isShiny(listing) ? gold : PALETTE.card}`;
  const corner = { position: 'absolute', top: -8 * scale, right: -8 * scale };
  return (
    <div style={{ ...square(68 * scale, 0.32), position: 'relative', border: ring }}>
      <div
        style={{
          ...square(58 * scale, 0.3),
          backgroundImage: `linear-gradient(135deg, ${colors.join(', ')})`,
        }}
      >
        <Glyph path={GLYPH_PATHS[glyph]} size={34 * scale} color={PALETTE.title} />
      </div>
      {isShiny(listing) && (
        <div style={{ ...square(24 * scale, 0.5), ...corner, background: gold }}>
          <Glyph path={mdiCreation} size={16 * scale} color={PALETTE.page} />
        </div>
      )}
    </div>
  );
}

/** A long name gets smaller type rather than losing its form. */
function Name({ listing, width, size }: Props & { width: number; size: number }): VNode {
  const name = drawable(speciesById(listing.speciesId).name);
  const fontSize = Math.min(size, width / (0.63 * name.length));
  return (
    <div style={{ ...ONE_LINE, maxWidth: width, fontSize, fontWeight: 700, lineHeight: `${size + 7}px` }}>
      {name}
    </div>
  );
}

export function CreatureRow({ listing }: Props): VNode {
  return (
    <div style={{ ...ROW, gap: 14, width: 336, height: 82 }}>
      <Emblem listing={listing} scale={1} />
      <div style={COLUMN}>
        <Name listing={listing} width={246} size={24} />
        <div style={{ color: PALETTE.body, fontSize: 19 }}>{powerLabel(listing)}</div>
      </div>
    </div>
  );
}

/** For a creature that has a column to itself. */
export function CreaturePortrait({ listing }: Props): VNode {
  return (
    <div style={{ ...COLUMN, alignItems: 'center', width: 336 }}>
      <Emblem listing={listing} scale={2.2} />
      <div style={{ height: 16 }} />
      <Name listing={listing} width={324} size={34} />
      <div style={{ color: PALETTE.body, fontSize: 24 }}>{powerLabel(listing)}</div>
    </div>
  );
}
