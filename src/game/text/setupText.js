/**
 * What the setup form says about the table that it holds.
 */

import differingRules from '../forms/differingRules';
import { DEFAULT_RULES, USUAL_TRICKS } from '../rules';
import { seatedOnSide } from '../seating';
import { countOf, inlineName, joinParts } from '../words';
import { ruleValueText } from './ruleText';

const MOST_RULES_NAMED = 3;

export const seatingHint = (teamCount) =>
  `Drag a handle to change seats. ${teamCount > 0 ? 'Partners sit opposite. ' : ''}The last seat deals first.`;

export const seatMovedText = (name, seat) =>
  name.trim() ? `${name} is now in seat ${seat + 1}` : `Seat ${seat + 1} is now empty`;

// Or a line could begin with the 4 of Player 4.
const unbroken = (name) => name.replace(/ (?=\S$)/, '\u00A0');

export function partnersText(playerNames, teamCount) {
  const names = playerNames.map((name, seat) =>
    unbroken(inlineName(name.trim()) || `Seat ${seat + 1}`),
  );
  const pairs = Array.from({ length: teamCount }, (_, team) =>
    seatedOnSide(names, team, teamCount).join(team === 0 ? ' plays with ' : ' with '),
  );
  return `${pairs.slice(0, -1).join(', ')}, and ${pairs.at(-1)}.`;
}

export const sharedNameText = ({ name, count }) =>
  `${count} seats are named ${inlineName(name)}. Players, in History, will count them as one person.`;

export const USUAL_DEAL_OFFER = `Use ${USUAL_TRICKS} tricks`;

export const shortfallText = ({ tricks, players, cardsNeeded }) =>
  `${tricks} tricks do not fit ${players} players: that takes ${cardsNeeded} cards.`;

export const replaceTemplateQuestion = ({ name }) => ({
  title: 'Replace the template?',
  message: `A template is named “${inlineName(name)}” already. To keep both, cancel and save under another name.`,
  confirmLabel: 'Replace',
});

export const templateLineText = ({ name }, isChanged) =>
  `Template “${inlineName(name)}”${isChanged ? ', with changes' : ''}`;

/** How these rules differ from the defaults, or '' if they do not. */
export function unusualRulesText(rules) {
  const parts = differingRules(rules, DEFAULT_RULES).map(
    (rule) => `${rule.label}: ${ruleValueText(rule, rules)}`,
  );
  const unnamed = parts.length - MOST_RULES_NAMED;
  return joinParts([
    ...parts.slice(0, MOST_RULES_NAMED),
    unnamed > 0 && countOf(unnamed, 'more rule'),
  ]);
}
