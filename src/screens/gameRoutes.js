import { isActive } from '../game/gameState';

const FRESH_TABS = { name: 'Tabs' };

const stackOf = (...routes) => ({ index: routes.length - 1, routes });

export const TABS_ALONE = stackOf(FRESH_TABS);

/** The whole stack for a game in this state, so that Back never reaches an outdated screen. */
export const stackFor = (game, tabs = FRESH_TABS) =>
  stackOf(tabs, { name: isActive(game) ? 'LiveGame' : 'GameOver', params: { gameId: game.id } });

/** Tabs that never left Games have no state of their own, and need not be drawn afresh. */
export function showGame(navigation, game) {
  const stack = navigation.getParent() ?? navigation;
  const [tabs] = stack.getState().routes;
  stack.reset(stackFor(game, tabs.state ? FRESH_TABS : tabs));
}

/** Shows the right screen if a move from the game `before` to `after` ended or reopened it. */
export function followStatus(navigation, before, after) {
  const isChanged = isActive(after) !== isActive(before);
  if (isChanged) showGame(navigation, after);
  return isChanged;
}

export function leaveAfterMove(navigation, before, after) {
  if (!followStatus(navigation, before, after)) navigation.goBack();
}
