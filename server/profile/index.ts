import { paths } from '@sparedex/domain/documents';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { UNTIL_DONE } from '../shared/untilDone';
import { relistTrainer } from './relist';

export const relistOnProfileChange = onDocumentUpdated(
  { document: paths.profile('{uid}'), ...UNTIL_DONE },
  async ({ data }) => {
    if (data && ['cityId', 'isPublic'].some((field) => data.before.get(field) !== data.after.get(field))) {
      await relistTrainer(getFirestore(), data.after.id);
    }
  },
);
