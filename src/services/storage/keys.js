/**
 * The keys that the app stores under. A record's key is its collection's, a slash and its id.
 */

export const VERSION_KEY = 'schemaVersion';
export const TOP_KEYS = [VERSION_KEY, 'games', 'templates'];

export const SPARE_ROOM_KEY = 'spareRoom';

// A launch removes these: Players' count from format 2, and what a killed restore leaves.
export const SPENT_KEYS = ['playerTally', SPARE_ROOM_KEY];

export const isOurKey = (key) => TOP_KEYS.includes(key.split('/')[0]);
