import { hasTarget } from '../rules';

/** What Adjust score is for. It carries over totals and bags, but no count of rounds or sets. */
export function adjustmentAdvice(rules) {
  const uses = rules.renege === 'off' ? 'For a fine or a renege.' : 'For a fine or a bonus.';
  const countsRounds = !hasTarget(rules) || rules.roundLimit > 0 || rules.firstHandBidsItself;
  if (!countsRounds && !rules.setLimit)
    return `${uses} To carry on a paper game, add each side’s total and bags.`;
  return `${uses} This game counts its ${countsRounds ? 'rounds' : 'sets'}, so to carry on a paper game, enter each hand as a round.`;
}
