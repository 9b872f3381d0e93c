/**
 * What Rename asks and reports.
 */

import { playedText } from '../../utils/dates';
import { isActive } from '../gameState';
import { countOf, inlineName } from '../words';
import { recordsText } from './backupText';
import { totalsText } from './gameText';

const bothOf = ({ from, to }) => `${inlineName(from)} and ${inlineName(to)}`;

export const combineQuestion = (plan) => ({
  title: 'Combine two players?',
  message: `${inlineName(plan.to)} is a player already. ${inlineName(plan.from)} becomes ${inlineName(plan.to)} in ${countOf(plan.ids.games.length, 'game')}, and they count as one from then on. This cannot be undone.`,
  confirmLabel: 'Combine',
});

export const sharedGameReport = ({ sharedGame: game, ...plan }) => ({
  title: 'These are two people',
  lines: [
    `${bothOf(plan)} sat in the same game, so they cannot be combined.`,
    `${isActive(game) ? 'The game in progress' : playedText(game)}: ${totalsText(game)}`,
  ],
});

export const renamedText = ({ games }) => `Renamed in ${countOf(games, 'game')}`;

const STOPS = {
  full: { title: 'Storage is full', advice: 'Make room, then rename' },
  cancelled: { title: 'Rename stopped', advice: 'Rename' },
};

/** Nothing if every game and template was reached. */
export function unfinishedReport({ outcome, renamed, missed }, { from, to }) {
  const done = `${renamedText(renamed)}.`;
  if (outcome !== 'done') {
    const { title, advice } = STOPS[outcome];
    const rest = `Some games still have the old name. ${advice} the player again to finish.`;
    return { title, lines: [done, rest] };
  }
  if (recordsText(missed) === '') return undefined;
  return {
    title: 'Rename is not finished',
    lines: [
      done,
      `${recordsText(missed)} could not be read, and may still have the old name.`,
      `Try again now, or rename ${inlineName(from)} to ${inlineName(to)} again later.`,
    ],
  };
}
