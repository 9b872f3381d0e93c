import { isActive } from '../game/gameState';

const stackOf = (...names) => ({
  index: names.length,
  routes: ['Tabs', ...names].map((name) => ({ name })),
});

export const TABS_ALONE = stackOf();
export const GAME_OVER = stackOf('GameOver');

/** The whole stack for a game in this state, so that Back never reaches an outdated screen. */
export const stackFor = (game) => (isActive(game) ? stackOf('LiveGame') : GAME_OVER);

/** Shows the right screen if a move from the game `before` to `after` ended or reopened it. */
export function followStatus(navigation, before, after) {
  const isChanged = after.status !== before.status;
  if (isChanged) navigation.reset(stackFor(after));
  return isChanged;
}

export function leaveAfterMove(navigation, before, after) {
  if (!followStatus(navigation, before, after)) navigation.goBack();
}
