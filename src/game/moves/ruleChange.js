/**
 * Changing a game's rules, which the first finalized round locks.
 */

import { areRulesLocked } from '../../scoring';
import { rescoreAndAdvance } from '../round/rescore';
import { openRoundOf, replaceRound, requireActive } from '../gameState';
import { parseOrRefuse, refuseIf } from '../Refusal';
import { bidProblem, bidsProblem, countProblem } from '../round/roundChecks';
import { RULES, rulesSchema } from '../rules';

export const RULES_LOCKED = 'Rules are locked after the first round';

/**
 * The game under other rules. Numbers that those do not allow are cleared, and
 * the round returns to bidding if its bids no longer do.
 */
export function unscoredWithRules(game, changes) {
  requireActive(game);
  refuseIf(areRulesLocked(game.rounds) && RULES_LOCKED);
  const rules = parseOrRefuse(rulesSchema, { ...game.rules, ...changes });
  const isFixed = ({ key, isUpdatable }) => !isUpdatable && rules[key] !== game.rules[key];
  refuseIf(RULES.some(isFixed) && 'Point values and house rules are set when a game starts');

  const changed = { ...game, rules };
  const before = openRoundOf(game);
  const round = {
    ...before,
    bids: before.bids.filter((bid) => !bidProblem(changed, before, bid)),
    tricks: Object.fromEntries(
      Object.entries(before.tricks).filter(([, count]) => !countProblem(changed, before, count)),
    ),
  };
  return replaceRound(
    changed,
    bidsProblem(changed, round) ? { ...round, state: 'bidding' } : round,
  );
}

export const updateRules = (game, changes) => rescoreAndAdvance(unscoredWithRules(game, changes));
