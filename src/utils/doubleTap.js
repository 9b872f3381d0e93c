/** A second tap within this time is the same intention. */
export const DOUBLE_TAP_MS = 500;
