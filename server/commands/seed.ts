import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { seedCatalog } from './catalog';

const [projectId] = process.argv.slice(2);
if (!projectId) {
  console.error('Usage: npm run seed -- PROJECT_ID');
  process.exit(1);
}

seedCatalog(getFirestore(initializeApp({ projectId }))).then(
  (written) => console.log(written > 0 ? `Wrote ${written} catalog documents.` : 'The catalog is current.'),
  (error: Error) => {
    console.error(`Failed to seed project "${projectId}": ${error.message}`);
    process.exit(1);
  },
);
