/**
 * What the setup form says about the table that it holds.
 */

import { USUAL_TRICKS } from '../rules';

export const USUAL_DEAL_OFFER = `Use ${USUAL_TRICKS} tricks`;

export const shortfallText = ({ tricks, players, cardsNeeded }) =>
  `${tricks} tricks do not fit ${players} players: that takes ${cardsNeeded} cards.`;
