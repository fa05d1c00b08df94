import { randomUUID } from 'node:crypto';

import { addressesAt, LOOPBACK } from '../../dev/stack/addresses';
import { connectAdmin } from '../../dev/stack/admin';

export const addresses = addressesAt(LOOPBACK, Number(process.env.TEST_PORT ?? 8500));

export const freshProjectId = () => `demo-${randomUUID().slice(0, 8)}`;

/** The project that the app and the functions use. It holds the catalog, and its triggers fire. */
export const appProject = () => connectAdmin(addresses);

/** An empty database of the caller's own, in which no trigger fires. */
export const freshDatabase = () => connectAdmin(addresses, freshProjectId()).db;
