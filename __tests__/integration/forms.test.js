import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { endGame, renameAll } from '../../src/game/moves/lifecycle';
import { toTemplate } from '../../src/game/stored/storedTemplate';
import { newGame, setupOf, storedWith } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import {
  flip,
  isShown,
  launch,
  launchWith,
  press,
  settle,
  tap,
  textOf,
  textsOf,
  type,
  valueOf,
} from '../support/phone';

const friday = toTemplate({ ...setupOf({ targetScore: 300 }), name: 'Friday' });
const seatNames = () => screen.getAllByTestId(/^name-/).map(({ props }) => props.value);

const OPENS = {
  setup: ['Back', 'New Game'],
  'a template': ['Back', 'Templates', 'Edit'],
  'Update Rules': ['Game menu', 'Update Rules'],
  'Edit Names': ['Game menu', 'Edit Names'],
  'Adjust score': ['Adjust score'],
};

test.each([
  ['setup', 'a switch', () => flip('allowNil')],
  ['setup', 'the mode', () => press('Individual')],
  ['setup', 'a house rule', () => press('House rules', 'Lose 3 tricks', 'Back')],
  ['a template', 'a switch', () => flip('validateTricks')],
  ['a template', 'the number of teams', () => press('3 teams')],
  ['Update Rules', 'a switch', () => flip('bagPenaltyOn')],
  ['Update Rules', 'a number', () => type('target-score', '400')],
  ['Edit Names', 'a name', () => type('name-0', 'Al')],
  ['Adjust score', 'a number', () => type('adjust-points-0', '5')],
])('Back from %s asks once %s is changed, and not before', async (form, _, change) => {
  for (const isChanged of [false, true]) {
    await launch(memoryDevice(storedWith([newGame()], [friday])));
    await press(...OPENS[form]);
    if (isChanged) await change();
    await press('Back');
    expect(isShown('Discard changes?')).toBe(isChanged);
    screen.unmount();
  }
});

describe('in setup', () => {
  let store;

  beforeEach(async () => {
    ({ store } = await launch(memoryDevice(storedWith([], [friday]))));
    await press('New Game');
  });

  const loadFriday = () => press('Load template').then(() => tap('pick-template-0'));

  test('Load template asks before it replaces typed names', async () => {
    await type('name-0', 'Zed');
    await loadFriday();
    await press('Cancel');
    expect(valueOf('name-0')).toBe('Zed');
    await loadFriday();
    await press('Discard');
    expect(valueOf('name-0')).toBe('Ann');
  });

  test('Save as template offers the loaded name, and asks before it replaces that template', async () => {
    await loadFriday();
    await type('name-0', 'Zed');
    await press('Save as template');
    expect(valueOf('template-name')).toBe('Friday');
    await type('template-name', 'FRIDAY');
    await press('Save', 'Cancel');
    expect(store.getState().templates.items).toEqual([friday]);
    await press('Save as template', 'Save', 'Replace');
    expect(store.getState().templates.items).toMatchObject([
      { id: friday.id, playerNames: ['Zed', 'Ben', 'Cy', 'Di'] },
    ]);
  });

  test('Start scrolls to an invalid field that has the focus already', async () => {
    fireEvent(screen.UNSAFE_getAllByType(ScrollView).at(-1), 'layout', {
      nativeEvent: { layout: { height: 500 } },
    });
    fireEvent(screen.getByTestId('target-score'), 'focus');
    await type('target-score', '5');
    View.prototype.measureLayout.mockClear();
    await press('Start');
    expect(View.prototype.measureLayout.mock.contexts.map(({ props }) => props.testID)).toContain(
      'target-score',
    );
  });

  test('teams keep their players from 2 teams to 3 and back', async () => {
    await loadFriday();
    await press('3 teams');
    expect(seatNames()).toEqual(['Ann', 'Ben', 'Player 3', 'Cy', 'Di', 'Player 6']);
    await type('name-2', 'Ed');
    await press('2 teams');
    expect(seatNames()).toEqual(['Ann', 'Ben', 'Cy', 'Di']);
    await press('3 teams', 'Start');
    expect(['Ann & Cy', 'Ben & Di', 'Ed & Player 6'].every(isShown)).toBe(true);
  });

  test('an error goes when its field is hidden, or its name moves to another seat', async () => {
    await type('target-score', '5');
    await press('Progressive');
    expect(isShown(/Enter a whole number/)).toBe(false);
    await type('name-0', '');
    fireEvent(screen.getByTestId('seat-handle-0'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await settle();
    expect(
      screen.getAllByHintText('Name cannot be empty').map(({ props }) => props.testID),
    ).toEqual(['name-1']);
  });
});

test('a player’s field offers recent names that are not seated yet', async () => {
  const named = (playerNames) =>
    endGame(renameAll(newGame(), { teamNames: ['A', 'B'], playerNames }));
  await launchWith(named(['Ann', 'Ben', 'Player 3', 'Di']), named(['ANN', 'Earl', 'Dora', 'Ben']));
  await press('New Game');
  expect(textsOf('recent-names')).toEqual([]);
  fireEvent(screen.getByTestId('name-0'), 'focus');
  await settle();
  expect(textOf('recent-names')).toBe('AnnBenDiEarlDora');
  await press('Ben');
  fireEvent(screen.getByTestId('name-1'), 'focus');
  expect([valueOf('name-0'), textOf('recent-names')]).toEqual(['Ben', 'AnnDiEarlDora']);
  await type('name-1', 'd');
  expect(textOf('recent-names')).toBe('DiDora');
});
