import { indexedDBLocalPersistence, type Persistence } from 'firebase/auth';

export const sessionPersistence: Persistence = indexedDBLocalPersistence;
