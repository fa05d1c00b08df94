import type { ListName } from '@sparedex/domain/documents';
import type { Trainer } from '@sparedex/domain/profile/types';
import { LISTS } from '@sparedex/domain/showcase/describe';
import { readPage, readSummary } from '@sparedex/domain/showcase/read';
import type { ListingPage, Summary } from '@sparedex/domain/showcase/types';
import type { Firestore } from 'firebase-admin/firestore';

import { readerOf, withCity, type Owner } from '../trainers';
import type { View } from './view';

export interface Shelf extends ListingPage {
  list: ListName;
}

export interface ProfileContent {
  trainer: Trainer;
  summary: Summary;
  shelves: Shelf[];
}

export async function readProfile(db: Firestore, owner: Owner, view: View): Promise<ProfileContent> {
  const reader = readerOf(db);
  const [trainer, summary, ...shelves] = await Promise.all([
    withCity(db, owner),
    readSummary(reader, owner.id),
    ...(view.list ? [view.list] : LISTS).map(async (list) => ({
      list,
      ...(await readPage(reader, owner.id, { ...view, list }, view.after)),
    })),
  ]);
  return { trainer, summary, shelves };
}
