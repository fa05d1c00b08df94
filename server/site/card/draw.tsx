import { renderAsync } from '@resvg/resvg-js';
import { CARD_SIZE } from '@sparedex/domain/links';
import { readBestOffers, readPage, readSummary } from '@sparedex/domain/showcase/read';
import type { Firestore } from 'firebase-admin/firestore';
import satori from 'satori';

import { readerOf, withCity, type Owner } from '../trainers';
import { Card } from './Card';
import { FONTS } from './font';

/** A PNG of a trainer's best offers and wishes. */
export async function drawCard(db: Firestore, owner: Owner): Promise<Buffer> {
  const reader = readerOf(db);
  const [trainer, counts, offers, wishes] = await Promise.all([
    withCity(db, owner),
    readSummary(reader, owner.id),
    readBestOffers(reader, owner.id),
    readPage(reader, owner.id, { list: 'wishlist', text: '', shinyOnly: false }),
  ]);
  const card = <Card trainer={trainer} counts={counts} offers={offers} wishes={wishes.items} />;
  // Satori takes any element with a type and props, but its types name only React's.
  const svg = await satori(card as Parameters<typeof satori>[0], { ...CARD_SIZE, fonts: FONTS });
  // The text is outlines by now, so looking for system fonts would only cost time.
  return (await renderAsync(svg, { font: { loadSystemFonts: false } })).asPng();
}
