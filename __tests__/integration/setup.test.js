import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { toTemplate } from '../../src/game/stored/storedTemplate';
import { newGame, PLAIN_HAND, play, setupOf, storedWith } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import {
  launch,
  flip,
  launchWith,
  playHand,
  press,
  shownTotals,
  tap,
  textOf,
  textsOf,
  type,
  valueOf,
  wait,
} from '../support/phone';

const seatNames = () => screen.getAllByTestId(/^name-/).map(({ props }) => props.value);

const lastFocused = () => TextInput.prototype.focus.mock.contexts.at(-1).props.testID;

const moveByScreenReader = (seat, actionName) =>
  fireEvent(screen.getByTestId(`seat-handle-${seat}`), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

describe('setup', () => {
  let store;

  beforeEach(async () => {
    ({ store } = await launch());
    await press('New Game');
  });

  test.each([
    [
      ['Individual', '2 players'],
      [
        [6, 6],
        [7, 6],
      ],
      ['61', '60'],
    ],
    [
      ['Individual', '3 players'],
      [
        [4, 'nil', 9],
        [5, 0, 8],
      ],
      ['41', '100', '−90'],
    ],
    [
      ['Individual', '4 players'],
      [
        [3, 3, 0, 'blindNil'],
        [3, 7, 2, 1],
      ],
      ['30', '34', '2', '−200'],
    ],
    [
      ['3 teams'],
      [
        [1, 2, 3, 1, 2, 3],
        [3, 2, 3, 0, 2, 3],
      ],
      ['21', '40', '60'],
    ],
  ])('starts and scores a table of %j', async (choices, hand, totals) => {
    await press(...choices, 'Start');
    await playHand(hand);
    expect(shownTotals()).toEqual(totals);
  });

  test('takes every rule', async () => {
    const typed = {
      'target-score': ' 0250 ',
      'rule-nilValue': '50',
      'rule-blindNilValue': '150',
      'rule-bagLimit': '5',
      'rule-bagPenaltyPoints': '40',
    };
    for (const [testId, text] of Object.entries(typed)) await type(testId, text);
    await flip('allowNil', 'validateTricks');
    await press('Start');
    expect(store.getState().currentOrLast.rules).toEqual({
      ...setupOf().rules,
      roundStyle: 'fixed',
      targetScore: 250,
      allowNil: false,
      nilValue: 50,
      allowBlindNil: true,
      blindNilValue: 150,
      bagPenaltyOn: true,
      bagLimit: 5,
      bagPenaltyPoints: 40,
      validateTricks: false,
    });
  });

  test('names the range of a bad value, keeps what was typed and goes to the field', async () => {
    await type('target-score', '5oo');
    await type('rule-nilValue', '0');
    await press('Start');
    expect(screen.getByText('Enter a whole number from 100 to 1000')).toBeVisible();
    expect(screen.getByText('Enter a whole number from 1 to 1000')).toBeVisible();
    expect(valueOf('target-score')).toBe('5oo');
    expect(lastFocused()).toBe('target-score');
    expect(store.getState().currentOrLast).toBeNull();
  });

  test('moves to the next visible field with Next', async () => {
    await press('Progressive');
    for (const [from, to] of [
      ['name-0', 'name-1'],
      ['name-3', 'team-name-0'],
      ['team-name-1', 'rule-nilValue'],
    ]) {
      fireEvent(screen.getByTestId(from), 'submitEditing');
      await wait(10);
      expect(lastFocused()).toBe(to);
    }
    expect(screen.getByTestId('rule-tricksPerRound').props.returnKeyType).toBe('done');
  });

  test('keeps names through a change of mode', async () => {
    await type('name-3', 'Di');
    await type('team-name-0', 'Us');
    await press('Individual', '2 players', 'Teams');
    expect([valueOf('name-3'), valueOf('team-name-0')]).toEqual(['Di', 'Us']);
  });

  test('keeps four names in order through 3 teams to Individual', async () => {
    const names = ['Ann', 'Bob', 'Cy', 'Di'];
    for (const [seat, name] of names.entries()) await type(`name-${seat}`, name);
    await press('3 teams', 'Individual');
    expect(seatNames()).toEqual(names);
  });

  test('lets a screen reader move seats, and partners follow', async () => {
    moveByScreenReader(0, 'moveUp');
    moveByScreenReader(3, 'moveDown');
    moveByScreenReader(0, 'moveDown');
    await wait(0);
    expect(seatNames()).toEqual(['Player 2', 'Player 1', 'Player 3', 'Player 4']);
    expect(screen.getByLabelText('Seat 2 · Team B')).toHaveDisplayValue('Player 1');
    await press('Start');
    expect(screen.getByText('Player 2 & Player 3')).toBeVisible();
  });

  test('asks before typed text is thrown away', async () => {
    await type('name-0', 'Ann');
    await press('Back', 'Cancel');
    expect(valueOf('name-0')).toBe('Ann');
    await press('Back', 'Discard');
    expect(screen.getByText('No game in progress')).toBeVisible();
  });
});

test('a second game asks to end the first, and Cancel keeps both', async () => {
  const { device } = await launchWith(play(newGame(), PLAIN_HAND));
  await press('Back', 'New Game');
  await type('team-name-0', 'Sharks');
  await press('Start');
  expect(screen.getByText('End the current game first?')).toBeVisible();
  await press('Cancel');
  expect(valueOf('team-name-0')).toBe('Sharks');
  expect(device.writtenKeys()).toEqual([]);

  await press('Start', 'End Game');
  expect(shownTotals()).toEqual(['0', '0']);
  await press('Back', 'History');
  expect(textOf('history-0')).toMatch(/Ann & Cy71.*Ben & Di50.*Ended early/);
});

describe('templates', () => {
  const trio = toTemplate({
    ...setupOf({ roundStyle: 'progressive', allowNil: false }, '3 players'),
    name: 'Trio',
  });

  test('are created in the editor, which wants a name of 1 to 30 characters', async () => {
    await launch();
    await press('Templates', 'New template', 'Save');
    expect(screen.getByText('Name cannot be empty')).toBeVisible();
    await type('template-name', 'x'.repeat(31));
    expect(screen.getByText('Name must be 30 characters or fewer')).toBeVisible();
    await type('template-name', ' <b>Club</b> ');
    await press('Save');
    expect(textOf('template-0')).toContain(
      '<b>Club</b>TeamsTeam A: Player 1 & Player 3\nTeam B: Player 2 & Player 4To 500 points · Nil 100',
    );
  });

  test('are loaded into setup', async () => {
    await launch(memoryDevice(storedWith([], [trio])));
    await press('New Game', 'Load template');
    await tap('pick-template-0');
    expect(seatNames()).toEqual(['Ann', 'Ben', 'Cy']);
    expect(screen.getByRole('radio', { name: 'Progressive' })).toBeChecked();
    expect(valueOf('rule-allowNil')).toBe(false);
  });

  test('are edited and deleted without touching a game started from them', async () => {
    const { device, store } = await launch(memoryDevice(storedWith([], [trio])));
    await press('Templates', 'Start game', 'Start');
    const game = store.getState().currentOrLast;
    await press('Back', 'Templates', 'Edit');
    await type('name-0', 'Zed');
    await press('Save');
    expect(textsOf(/^template-\d/)).toEqual([
      expect.stringContaining('Zed, Ben & CyProgressive · No Nil'),
    ]);

    await press('Start game', 'Start');
    expect(screen.getByText('End the current game first?')).toBeVisible();
    await press('Cancel', 'Back', 'Delete', 'Cancel');
    expect(device.record('templates').map(([id]) => id)).toEqual([trio.id]);
    await press('Delete', 'Delete');
    expect(screen.getByText('Save a setup as a template to reuse it')).toBeVisible();
    expect(Object.keys(device.snapshot()).sort()).toEqual([
      'games',
      `games/${game.id}`,
      'schemaVersion',
      'templates',
    ]);
    expect(device.record(`games/${game.id}`)).toEqual(game);
  });
});
