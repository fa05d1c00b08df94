import { mdiCreation } from '@mdi/js';
import { speciesById } from '@sparedex/domain/catalog';
import { detailLabels, dexLabel, moveNames, wishMinimums } from '@sparedex/domain/creatures/describe';
import { emblemOf } from '@sparedex/domain/look';
import { isOffer, isShiny, listedMoveIds } from '@sparedex/domain/showcase/listing';
import type { Listing } from '@sparedex/domain/showcase/types';
import type { VNode } from 'preact';

import { GLYPH_PATHS } from '../art';
import { Icon } from './Icon';

export function Tile({ listing }: { listing: Listing }): VNode {
  const { name, dex, types } = speciesById(listing.speciesId);
  const offer = isOffer(listing) ? listing : null;
  const shiny = isShiny(listing);
  return (
    <li className="card">
      <h3>{name}</h3>
      <div className="top">
        <div className="badges">
          <span className="tinted brand">{dexLabel(dex)}</span>
          {shiny && <span className="tinted shiny">Shiny</span>}
        </div>
        <span className={`emblem ${types.join(' and-')}${shiny ? ' ringed' : ''}`}>
          <Icon path={GLYPH_PATHS[emblemOf(types).glyph]} />
          {shiny && <Icon path={mdiCreation} />}
        </span>
      </div>
      {isOffer(listing) ? (
        <p className="power">
          CP <b>{listing.cp}</b> · Level&nbsp;<b>{listing.level}</b>
        </p>
      ) : (
        <p className="power">{wishMinimums(listing)}</p>
      )}
      {moveNames(listedMoveIds(listing)).map((move) => (
        <p key={move}>{move}</p>
      ))}
      {offer && (
        <div className="badges">
          {offer.lockedInNegotiationId && <span className="tinted warning">Reserved</span>}
          {detailLabels(offer).map((label) => (
            <span key={label} className="tinted neutral">
              {label}
            </span>
          ))}
        </div>
      )}
      {offer?.note && (
        <p className="note" dir="auto">
          {offer.note}
        </p>
      )}
    </li>
  );
}
