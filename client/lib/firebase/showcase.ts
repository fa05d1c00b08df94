import { readPage, readSummary, type Reader } from '@sparedex/domain/showcase/read';
import { Bytes } from 'firebase/firestore';

import { unreachableError } from '@/lib/serviceError';
import type { CardImage, ShowcaseService } from '@/lib/services/showcase';

import type { FirebaseHandles } from './handles';
import { countQuery, readQuery } from './query';
import { request } from './request';

async function fetchCard(url: string): Promise<CardImage> {
  try {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`The site answered ${response.status}`);
    const png = new Uint8Array(await response.arrayBuffer());
    return { png, uri: `data:image/png;base64,${Bytes.fromUint8Array(png).toBase64()}` };
  } catch (error) {
    throw unreachableError(error);
  }
}

export function createShowcaseService({ db }: FirebaseHandles): ShowcaseService {
  const reader: Reader = { read: (spec) => readQuery(db, spec), count: (spec) => countQuery(db, spec) };
  return {
    summary: (ownerId) => readSummary(reader, ownerId),
    page: (ownerId, filter, after) => readPage(reader, ownerId, filter, after),
    card: (url) => request(() => fetchCard(url)),
  };
}
