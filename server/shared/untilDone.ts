/** Options for a trigger whose work is long and safe to repeat: the longest run allowed, and another if it fails. */
export const UNTIL_DONE = { retry: true, timeoutSeconds: 540 };
