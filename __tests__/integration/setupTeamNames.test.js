import { fireEvent, screen } from '@testing-library/react-native';
import { createGame } from '../../src/game/moves/lifecycle';
import { setupOf } from '../support/games';
import {
  button,
  isShown,
  launch,
  launchWith,
  openMenuItem,
  press,
  type,
  valueOf,
} from '../support/phone';

const teamNames = () => ['team-name-0', 'team-name-1'].map(valueOf);

async function setUpFour() {
  const launched = await launch();
  await press('New Game');
  for (const [seat, name] of ['Ann', 'Ben', ' Cy ', 'Di'].entries())
    await type(`name-${seat}`, name);
  return launched;
}

test('a team’s field shows the name that the game will use, and follows its players', async () => {
  const { store } = await setUpFour();
  expect([teamNames(), isShown(/^Use /)]).toEqual([['Ann & Cy', 'Ben & Di'], false]);
  for (const unnamed of ['', 'Player 4']) {
    await type('name-3', unnamed);
    expect(teamNames()).toEqual(['Ann & Cy', 'Team B']);
  }
  await type('name-3', 'Maximiliana Wolfgang');
  await press('Start');
  expect(store.getState().currentOrLast.teams.map(({ name }) => name)).toEqual([
    'Team A',
    'Team B',
  ]);
  expect(isShown('Ben & Maximiliana Wolfgang')).toBe(true);
});

test('typed over, or emptied with the spec’s error, it has a way back', async () => {
  await setUpFour();
  await type('team-name-0', 'Sharks');
  await type('team-name-1', '');
  expect([teamNames(), isShown('Name cannot be empty')]).toEqual([['Sharks', ''], true]);
  await type('name-3', 'Player 4');
  await press('Use the players’ names', 'Use “Team B”');
  expect([teamNames(), isShown('Name cannot be empty')]).toEqual([['Ann & Cy', 'Team B'], false]);
});

test('"Team A" stays in the field while it may yet become "Team Awesome"', async () => {
  await setUpFour();
  await type('team-name-0', 'Team A');
  expect(valueOf('team-name-0')).toBe('Team A');
  fireEvent(screen.getByTestId('team-name-0'), 'blur');
  expect(valueOf('team-name-0')).toBe('Ann & Cy');
});

test('Edit Names has the same way back', async () => {
  await launchWith(createGame({ ...setupOf(), teamNames: ['Sharks', 'Team B'] }));
  await openMenuItem('Edit Names');
  expect(teamNames()).toEqual(['Sharks', 'Ben & Di']);
  await type('team-name-0', ' ');
  expect(button('Save')).toBeDisabled();
  await press('Use the players’ names', 'Save');
  expect([isShown('Ann & Cy'), isShown('Sharks')]).toEqual([true, false]);
});
