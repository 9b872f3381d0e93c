/**
 * The keys that the app stores under. A record's key is its collection's, a slash and its id.
 */

export const VERSION_KEY = 'schemaVersion';
export const TOP_KEYS = [VERSION_KEY, 'games', 'templates'];

// Format 2 kept Players' count under this one. A launch removes it.
export const SPENT_KEYS = ['playerTally'];

export const isOurKey = (key) => TOP_KEYS.includes(key.split('/')[0]);
