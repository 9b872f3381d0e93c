/**
 * What the setup form says about the table that it holds.
 */

import { USUAL_TRICKS } from '../rules';
import { inlineName } from '../words';

export const USUAL_DEAL_OFFER = `Use ${USUAL_TRICKS} tricks`;

export const shortfallText = ({ tricks, players, cardsNeeded }) =>
  `${tricks} tricks do not fit ${players} players: that takes ${cardsNeeded} cards.`;

export const replaceTemplateQuestion = ({ name }) => ({
  title: `Replace “${inlineName(name)}”?`,
  message: 'A template has that name already. To keep both, cancel and save under another name.',
  confirmLabel: 'Replace',
});

export const templateLineText = ({ name }, isChanged) =>
  `Template “${inlineName(name)}”${isChanged ? ', with changes' : ''}`;
