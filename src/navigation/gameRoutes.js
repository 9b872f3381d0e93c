import { isActive } from '../game/progress';

/** The whole stack for a game in this state, so that Back never reaches an outdated screen. */
export function stackFor(game) {
  const routes = [{ name: 'Tabs' }];
  if (isActive(game)) routes.push({ name: 'LiveGame' });
  if (game?.status === 'finished') routes.push({ name: 'GameOver' });
  return { index: routes.length - 1, routes };
}

/** Leaves a screen whose move turned the game `before` into `after`. */
export function leaveAfterMove(navigation, before, after) {
  if (after.status === before.status) navigation.goBack();
  else navigation.reset(stackFor(after));
}
