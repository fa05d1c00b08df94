/** Every limit of the product. A test holds the numbers in `firestore.rules` to these. */

export const CP = { min: 10, max: 9999 } as const;
export const LEVEL = { min: 1, max: 50, step: 0.5 } as const;
export const CATCH_YEAR = { min: 2016, max: 2099 } as const;
export const MAX_CHARGED_MOVES = 2;
export const MAX_NOTE_LENGTH = 140;
export const MAX_IMPORT_KEY_LENGTH = 40;

export const MAX_ENTRIES = 15_000;
export const MAX_WISHES = 2_000;
export const MAX_IMPORT_MEGABYTES = 10;

export const MIN_PASSWORD_LENGTH = 8;
export const TRAINER_NAME_LENGTH = { min: 3, max: 20 } as const;
export const TRAINER_LEVEL = { min: 1, max: 50 } as const;
export const MAX_FORMER_NAMES = 3;

export const ITEMS_PER_SIDE = { min: 1, max: 6 } as const;

export const MAX_MESSAGE_LENGTH = 1000;
export const MESSAGES_PER_MINUTE = 30;
export const CACHED_MESSAGES_PER_THREAD = 50;
export const MAX_REPORT_LENGTH = 500;

export const PAGE_SIZE = 20;

/** How long a deleted entry or wish is remembered, so that other devices learn of it. */
export const TOMBSTONE_DAYS = 30;
/** How far an edit's time may run ahead of the server's clock. */
export const EDIT_CLOCK_SLACK_MS = 5000;
/** Rules may read 20 documents for a batch, and read two for each entry or wish. */
export const WRITES_PER_BATCH = 10;
