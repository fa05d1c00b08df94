import type { Firestore } from 'firebase-admin/firestore';

import type { MadeTrainer } from './arrange';

export async function seedTrades(_db: Firestore, _neighbours: MadeTrainer[]): Promise<void> {}
