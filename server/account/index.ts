import { paths } from '@sparedex/domain/documents';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentDeleted, onDocumentUpdated } from 'firebase-functions/firestore';

import { BLOCK_PATH_PATTERN } from '../shared/blocks';
import { serve } from '../shared/callable';
import { UNTIL_DONE } from '../shared/untilDone';
import { beginDeletion, finishDeletion } from './deletion';
import { spreadName } from './names';

export const deleteAccount = serve(beginDeletion);

export const finishOnDeletion = onDocumentCreated(
  { document: paths.deletion('{uid}'), ...UNTIL_DONE },
  ({ data }) => data && finishDeletion(getFirestore(), getAuth(), data.id),
);

export const spreadOnRename = onDocumentUpdated(
  { document: paths.profile('{uid}'), ...UNTIL_DONE },
  async ({ data }) => {
    if (data && data.before.get('trainerName') !== data.after.get('trainerName'))
      await spreadName(getFirestore(), data.after.id);
  },
);

/** Delivers a rename that `spreadName` withheld while the block existed. */
export const spreadOnUnblock = onDocumentDeleted(
  { document: BLOCK_PATH_PATTERN, ...UNTIL_DONE },
  ({ data }) => data && spreadName(getFirestore(), data.get('blockerId')),
);
