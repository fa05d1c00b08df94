/** Keeps one trainer from burying another in proposals. */
export const MAX_OPEN_NEGOTIATIONS_PER_PAIR = 10;
/** Keeps a negotiation's document small however long the haggling. */
export const MAX_HISTORY_EVENTS = 100;
