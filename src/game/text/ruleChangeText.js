/**
 * What to ask before a change of rules.
 */

import { openRoundOf } from '../gameState';
import { isEntered, rowsOf } from '../round/roundShape';
import { sidesOf } from '../seating';
import { joinParts, listSides, sideDoes, totalText } from '../words';
import { consequenceText } from './consequenceText';

function clearingQuestion(game, changed) {
  const [before, after] = [game, changed].map(openRoundOf);
  const clearedIn = (step) =>
    rowsOf(game, before, step).filter(
      ({ id }) => isEntered(before, id, step) && !isEntered(after, id, step),
    );
  const [bidders, takers] = ['bids', 'tricks'].map(clearedIn);
  const step = bidders.length > 0 ? 'bids' : 'tricks';
  const cleared = joinParts(
    [
      bidders.length > 0 && `what ${listSides(bidders)} bid`,
      takers.length > 0 && `what ${listSides(takers)} took`,
    ],
    ', or ',
  );
  return (
    cleared && {
      title: `Clear these ${step}?`,
      message: `The new rules do not allow ${cleared}. ${step === 'bids' ? 'Round 1 goes back to bidding; other' : 'Other'} ${step} stay.`,
      confirmLabel: `Clear ${step}`,
    }
  );
}

/** Bags that were written in meet another penalty. */
const totalChanges = (game, changed) =>
  sidesOf(game)
    .filter(({ id }) => game.totals[id] !== changed.totals[id])
    .map(
      (side) =>
        `${sideDoes(side, 'goes', 'go', 'would go')} from ${totalText(game.totals[side.id])} to ${totalText(changed.totals[side.id])} points.`,
    );

/** The question for a change that turns `game` into `changed`, if it needs one. */
export function ruleChangeWarning(game, changed) {
  const isOver = changed.status === 'finished';
  const clearing = !isOver && clearingQuestion(game, changed);
  const effects = joinParts(
    [...totalChanges(game, changed), isOver && `${consequenceText(game, changed)}.`],
    ' ',
  );
  if (!effects) return clearing;
  return {
    title: 'Change the rules?',
    message: joinParts([effects, clearing.message], ' '),
    confirmLabel: 'Change rules',
  };
}
