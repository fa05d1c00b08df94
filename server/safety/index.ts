import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { serve } from '../shared/callable';
import { enforceBlock } from './block';
import { fileReport } from './report';

export const reportTrainer = serve(fileReport);

export const enforceOnBlock = onDocumentCreated(
  { document: 'blocks/{id}', retry: true },
  ({ data }) => data && enforceBlock(getFirestore(), data.get('blockerId'), data.get('blockedId')),
);
