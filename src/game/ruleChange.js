/**
 * Changing a game's rules, which the first finalized round locks.
 */

import { areRulesLocked } from '../scoring';
import { openRoundOf, replaceRound, requireActive } from './progress';
import { parseOrRefuse, refuseIf } from './Refusal';
import { allowsBid, rulesSchema, UPDATABLE_RULES } from './rules';

export const RULES_LOCKED = 'Rules are locked after the first round';

export const bidsDisallowedBy = (game, rules) => (
  openRoundOf(game).bids.filter((bid) => !allowsBid(rules, bid))
);

/** Bids of a kind that the new rules disallow are cleared, and the round returns to bidding. */
export function updateRules(game, changes) {
  requireActive(game);
  refuseIf(areRulesLocked(game.rounds) && RULES_LOCKED);
  const rules = parseOrRefuse(rulesSchema, { ...game.rules, ...changes });
  const changed = Object.keys(rules).filter((key) => rules[key] !== game.rules[key]);
  refuseIf(changed.some((key) => !UPDATABLE_RULES.includes(key)) && 'Point values are set when a game starts');

  const round = openRoundOf(game);
  const cleared = bidsDisallowedBy(game, rules);
  return replaceRound({ ...game, rules }, {
    ...round,
    bids: round.bids.filter((bid) => !cleared.includes(bid)),
    state: cleared.length > 0 ? 'bidding' : round.state,
  });
}
