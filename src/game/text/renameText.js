/**
 * What Rename asks and reports.
 */

import { playedText } from '../../utils/dates';
import { isActive } from '../gameState';
import { countOf, inlineName } from '../words';
import { totalsText } from './gameText';

const bothOf = ({ from, to }) => `${inlineName(from)} and ${inlineName(to)}`;

export const combineQuestion = (plan) => ({
  title: `Combine ${bothOf(plan)}?`,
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

export const unfinishedReport = (outcome) => ({
  title: outcome === 'full' ? 'Storage is full' : 'Rename stopped',
  lines: [
    `Some games still have the old name. ${outcome === 'full' ? 'Make room, then rename' : 'Rename'} the player again to finish.`,
  ],
});
