import { screen } from '@testing-library/react-native';
import { BIG_HAND, newGame, NINE_BAGS, PLAIN_HAND, play, times } from '../support/games';
import {
  button,
  enterBids,
  enterHand,
  launch,
  flip,
  launchWith,
  openMenuItem,
  playHand,
  press,
  relaunch,
  shownBags,
  shownTotals,
  startDefaultGame,
  tap,
  textOf,
  type,
  valueOf,
} from '../support/phone';

test('1. Empty app', async () => {
  await launch();
  expect(screen.getByText('No game in progress')).toBeVisible();
  expect(button('New Game')).toBeEnabled();
  await press('History');
  expect(screen.getByText('No games yet')).toBeVisible();
  await press('Templates');
  expect(screen.getByText('Save a setup as a template to reuse it')).toBeVisible();
});

test('2. Standard teams round', async () => {
  await startDefaultGame();
  await playHand([
    [4, 2, 3, 3],
    [4, 2, 4, 3],
  ]);
  expect(shownTotals()).toEqual(['71', '50']);
  expect(shownBags()).toEqual([1, 0]);
  expect(textOf('toast')).toBe('Team A +71\nTeam B +50');
});

test('3. Successful nil', async () => {
  await startDefaultGame();
  await playHand([
    ['nil', 4, 4, 4],
    [0, 4, 5, 4],
  ]);
  expect(shownTotals()).toEqual(['141', '80']);
  expect(shownBags()).toEqual([1, 0]);
  await tap('round-1');
  expect(textOf('breakdown-0')).toMatch(/Made 4\+40.*1 overtrick\+1.*Player 1: Nil made\+100/);
});

test('4. Failed blind nil', async () => {
  await startDefaultGame();
  await playHand([
    ['blindNil', 4, 3, 4],
    [2, 4, 3, 4],
  ]);
  expect(shownTotals()).toEqual(['−170', '80']);
  expect(shownBags()).toEqual([2, 0]);
  await tap('round-1');
  expect(textOf('breakdown-0')).toMatch(
    /Made 3\+30.*Player 1: Blind Nil failed−200.*2 nil tricks to bags/,
  );
});

test('5. Bag penalty', async () => {
  await launchWith(play(newGame(), NINE_BAGS));
  expect(textOf('bags-0')).toBe('9 bags');
  expect(textOf('score-0')).toContain('1 more costs 100');
  await playHand([
    [2, 4, 2, 3],
    [3, 4, 3, 3],
  ]);
  expect(textOf('round-2')).toContain('Bag penalty −100');
  expect(shownTotals()).toEqual(['−29', '90']);
  expect(textOf('bags-0')).toBe('1 bag');
});

test('6. Trick validation blocks finalizing', async () => {
  await startDefaultGame();
  await enterHand([
    [3, 3, 3, 3],
    [3, 3, 3, 3],
  ]);
  expect(button('Finalize')).toBeDisabled();
  expect(screen.getByText('Tricks must total 13')).toBeVisible();
  await tap('plus-0');
  expect(button('Finalize')).toBeEnabled();
  expect(screen.queryByText('Tricks must total 13')).toBeNull();
});

test('7. Progressive end', async () => {
  await launchWith(play(newGame({ roundStyle: 'progressive' }), ...times(12, BIG_HAND)));
  expect(screen.getByText('Round 13 of 13')).toBeVisible();
  await playHand(BIG_HAND);
  expect(screen.getByText('Game Over')).toBeVisible();
  await press('Back to Games', 'History');
  expect(textOf('history-0')).toMatch(/Ann & Cy.1560Ben & Di130/u);
  expect(screen.getByTestId('won-0')).toHaveAccessibleName('Winner');
});

test('8. Fixed target end', async () => {
  await launchWith(play(newGame(), ...times(4, BIG_HAND)));
  expect(shownTotals()).toEqual(['480', '40']);
  await playHand([
    [2, 5, 2, 4],
    [2, 5, 2, 4],
  ]);
  expect(screen.getByText('Game Over')).toBeVisible();
  expect(textOf('winner')).toBe('Ann & Cy win');
  expect(shownTotals()).toEqual(['520', '130']);
});

test('9. Edit Names validation', async () => {
  const { store } = await startDefaultGame();
  await playHand(PLAIN_HAND);
  await openMenuItem('Edit Names');
  await type('name-0', '');
  expect(screen.getByText('Name cannot be empty')).toBeVisible();
  expect(button('Save')).toBeDisabled();
  await type('name-0', 'x'.repeat(21));
  expect(screen.getByText('Name must be 20 characters or fewer')).toBeVisible();
  expect(button('Save')).toBeDisabled();
  await type('name-0', '  Ann  ');
  await press('Save');
  expect(store.getState().currentOrLast.players[0].name).toBe('Ann');
  expect(screen.getByText('Ann & Player 3')).toBeVisible();
  expect(shownTotals()).toEqual(['71', '50']);
});

test('10. Update Rules lock', async () => {
  await startDefaultGame();
  await openMenuItem('Update Rules');
  await type('target-score', '300');
  await press('Save');
  await playHand(PLAIN_HAND);
  expect(screen.getByText('229 points to go')).toBeVisible();
  await openMenuItem('Update Rules');
  expect(screen.getByText('Rules are locked after the first round')).toBeVisible();
  expect(screen.getByTestId('icon-lock-closed')).toBeVisible();
  expect(screen.queryByTestId(/^(rule-|target-score|choice-|save)/)).toBeNull();
});

test('11. Template reuse', async () => {
  const { device } = await launch();
  await press('New Game');
  await type('team-name-1', 'Sharks');
  await type('name-2', 'Cy');
  await type('target-score', '350');
  await flip('allowBlindNil');
  await press('Save as template');
  await type('template-name', 'Friday');
  await press('Save');

  await relaunch(device);
  await press('Templates', 'Start game');
  expect(['team-name-1', 'name-2', 'target-score'].map(valueOf)).toEqual(['Sharks', 'Cy', '350']);
  expect(valueOf('rule-allowBlindNil')).toBe(false);
  await press('Start');
  expect(screen.getByText('Player 1 & Cy')).toBeVisible();
});

test('12. Resume after kill', async () => {
  const { device } = await startDefaultGame();
  await playHand(PLAIN_HAND);
  await enterBids([4, 'nil', 3, 5]);

  const { store } = await relaunch(device);
  expect(store.getState().currentOrLast.rounds[1].state).toBe('bidsEntered');
  expect(screen.getByText('Round 2')).toBeVisible();
  expect(textOf('score-0')).toContain('Bid 7Player 1 bid 4Player 3 bid 3');
  expect(textOf('score-1')).toContain('Bid 5 + NilPlayer 2 bid NilPlayer 4 bid 5');
  expect(button('Enter Tricks')).toBeEnabled();
  await press('Back');
  expect(textOf('active-game')).toMatch(/Round 2.*Team A.*71Team B.*50/);
});
