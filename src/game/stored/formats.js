/**
 * Brings a stored record to today's format. A record that names no format is of format 1.
 */

import UPGRADES from './upgrades';

export const FORMAT = UPGRADES.length + 1;

/** `kind` is 'game' or 'template'. Gives undefined for a newer format, or for no record at all. */
export function upgrade(kind, stored) {
  const format = stored?.format ?? 1;
  if (!Number.isInteger(format) || format < 1 || format > FORMAT) return undefined;
  try {
    const steps = UPGRADES.slice(format - 1);
    return { ...steps.reduce((record, step) => step[kind](record), stored), format: FORMAT };
  } catch {
    // An upgrade may take the record's shape for granted, and a damaged one lacks it.
    return undefined;
  }
}
