/**
 * Nights, and the periods that Players counts. A night is named by the time at which it starts,
 * and a period holds the nights `from` one time up `to` another.
 */

const NIGHT_STARTS_AT = 5;

export function nightOf(time) {
  const date = new Date(time);
  if (date.getHours() < NIGHT_STARTS_AT) date.setDate(date.getDate() - 1);
  return date.setHours(NIGHT_STARTS_AT, 0, 0, 0);
}

export const yearOf = (time) => new Date(time).getFullYear();

const ALL_TIME = { key: 'all', label: 'All time', from: -Infinity, to: Infinity };

export const isWithin = ({ from, to }, night) => night !== null && night >= from && night < to;

const startOf = (year) => new Date(year, 0, 1).getTime();

/** The periods to offer when games were played on these `nights`, and the one to open on. */
export function periodsFor(nights, now) {
  const thisYear = yearOf(now);
  const tonight = { key: 'tonight', label: 'Tonight', from: nightOf(now), to: nightOf(now) + 1 };
  const years = [...new Set([thisYear, ...nights.map(yearOf)])]
    .filter((year) => year <= thisYear)
    .sort((a, b) => b - a)
    .map((year) => ({
      key: `${year}`,
      label: year === thisYear ? 'This year' : `${year}`,
      from: startOf(year),
      to: startOf(year + 1),
    }));
  const hasGames = (period) => nights.some((night) => isWithin(period, night));
  return {
    periods: [...[tonight].filter(hasGames), ...years, ALL_TIME],
    opening: [...years, ALL_TIME].find(hasGames) ?? years[0],
  };
}
