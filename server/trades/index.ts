import { paths } from '@sparedex/domain/documents';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { serve } from '../shared/callable';
import { takeStep } from './act';
import { withdrawChangedEntry } from './withdraw';

export const negotiate = serve(takeStep);

export const withdrawOnEntryChange = onDocumentUpdated(
  { document: paths.item('entries', '{id}'), retry: true },
  ({ data }) => data && withdrawChangedEntry(getFirestore(), data.before, data.after),
);
