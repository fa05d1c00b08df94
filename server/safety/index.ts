import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { BLOCK_PATH_PATTERN } from '../shared/blocks';
import { serve } from '../shared/callable';
import { enforceBlock } from './block';
import { fileReport } from './report';

export const reportTrainer = serve(fileReport);

export const enforceOnBlock = onDocumentCreated(
  { document: BLOCK_PATH_PATTERN, retry: true },
  ({ data }) => data && enforceBlock(getFirestore(), data.get('blockerId'), data.get('blockedId')),
);
