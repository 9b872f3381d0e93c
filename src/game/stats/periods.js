/**
 * The periods that Players counts. Each holds the games played `from` one time up `to` another.
 * Its `label` is for today's screen, and its `name` still holds when it is read another day.
 */

import moment from 'moment';
import { countsInStandings, latestNightOf } from './gameList';
import { firstNightOfYear, nightOf } from './nights';

export const LATEST_NIGHT = 'night';

const ALL_TIME = { key: 'all', label: 'All time', name: 'All time', from: -Infinity, to: Infinity };

const yearOf = (time) => new Date(time).getFullYear();

export const isWithin = ({ from, to }, time) => time >= from && time < to;

function nightPeriod(night, now) {
  const shortDate = moment(night).format(yearOf(night) === yearOf(now) ? 'MMM D' : 'll');
  return {
    key: LATEST_NIGHT,
    label: night === nightOf(now) ? 'Tonight' : shortDate,
    name: moment(night).format('dddd, ll'),
    from: night,
    to: nightOf(night, 1),
  };
}

const yearPeriod = (year, now) => ({
  key: `${year}`,
  label: year === yearOf(now) ? 'This year' : `${year}`,
  name: `${year}`,
  from: firstNightOfYear(year),
  to: firstNightOfYear(year + 1),
});

/** The periods to offer for these entries of the list of games, and the one to open on. */
export function periodsFor(entries, now) {
  const times = entries.filter(countsInStandings).map(({ time }) => time);
  const years = [yearPeriod(yearOf(now), now)];
  for (const time of times) {
    if (time < years.at(-1).from) years.push(yearPeriod(yearOf(nightOf(time)), now));
  }
  const night = latestNightOf(entries, now);
  const hasGames = (period) => times.some((time) => isWithin(period, time));
  return {
    periods: [...(night === undefined ? [] : [nightPeriod(night, now)]), ...years, ALL_TIME],
    opening: [...years, ALL_TIME].find(hasGames) ?? years[0],
  };
}
