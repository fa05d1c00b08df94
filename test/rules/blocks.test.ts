import { paths } from '@sparedex/domain/documents';
import { serverTimestamp } from 'firebase/firestore';

import { refusals, shapeCases } from './attempt';
import { block, EARLIER, OWNER_DELETED, trainer } from './world';

describe('a block', () => {
  refusals(
    ({ given, by = 'owner', of = 'another', ...fields }) => ({
      given,
      write: block(by, of, { createdAt: serverTimestamp(), ...fields }),
    }),
    [
      ...shapeCases(block('owner', 'another')[paths.block('owner', 'another')]),
      ["one in another trainer's name", { by: 'partner' }],
      ["one filed under another trainer's name", { by: 'partner', blockerId: 'owner' }],
      ['one filed against someone else', { blockedId: 'partner' }],
      ['one of oneself', { of: 'owner' }],
      ['one of nobody', { of: 'hidden' }, { of: 'hidden', given: trainer('hidden', { isPublic: false }) }],
      ['a time of its own choosing', { createdAt: EARLIER }],
      ["a deleted account's token", { given: OWNER_DELETED }],
    ],
  );
});
