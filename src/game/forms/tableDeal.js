/**
 * Whether a setup's deal suits its table.
 */

import { THREE_SIDED_DEALS } from '../round/roundPreview';
import { hasRisingDeal, RULE_SCHEMAS } from '../rules';

const DECK_WITH_JOKERS = 54;
const MOST_PLAYERS_A_DECK = 4;

/** What the deal needs, if the table has too few cards for it. */
export function dealShortfall({ playerNames, rules }) {
  const tricks = rules.tricksPerRound;
  // A number out of range has an error of its own.
  if (hasRisingDeal(rules) || !RULE_SCHEMAS.tricksPerRound.safeParse(tricks).success) return null;
  const players = playerNames.length;
  const cards = Math.ceil(players / MOST_PLAYERS_A_DECK) * DECK_WITH_JOKERS;
  const cardsNeeded = tricks * players;
  return cardsNeeded > cards ? { tricks, players, cardsNeeded } : null;
}

/** Three sides rarely deal 13. A table that can keep such a deal is shown that it has. */
export function choosesDeal(setup) {
  const { teamNames, playerNames, rules } = setup;
  if (hasRisingDeal(rules)) return false;
  const sideCount = teamNames.length || playerNames.length;
  return (
    sideCount === 3 || (THREE_SIDED_DEALS.includes(rules.tricksPerRound) && !dealShortfall(setup))
  );
}

/** A game's rules for this setup. They have its deal only if as many players sit down. */
export function rulesToPassOn({ rules, players }, { playerNames }) {
  const { tricksPerRound, ...others } = rules;
  return players.length === playerNames.length ? rules : others;
}
