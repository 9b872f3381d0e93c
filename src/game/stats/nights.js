/**
 * Nights. One runs from 5 a.m. to 5 a.m. local time, and is named by the time at which it starts.
 */

const NIGHT_STARTS_AT = 5;

export function nightOf(time, nightsLater = 0) {
  const date = new Date(time);
  const isSmallHours = date.getHours() < NIGHT_STARTS_AT;
  date.setDate(date.getDate() + nightsLater - Number(isSmallHours));
  return date.setHours(NIGHT_STARTS_AT, 0, 0, 0);
}

export const firstNightOfYear = (year) => new Date(year, 0, 1, NIGHT_STARTS_AT).getTime();
