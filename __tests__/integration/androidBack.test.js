import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';
import { BIG_HAND, newGame, PLAIN_HAND, play } from '../support/games';
import {
  launchWith,
  openMenuItem,
  playHand,
  press,
  settle,
  shownTotals,
  tap,
  textsOf,
  type,
  valueOf,
} from '../support/phone';

const listeners = new Set();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** As on Android: a modal gets the press, or else the newest listener. False means the app exits. */
async function pressBackButton() {
  const modal = screen.UNSAFE_queryByType(Modal);
  let wasHandled = true;
  if (modal) fireEvent(modal, 'requestClose');
  else
    act(() => {
      wasHandled = [...listeners].reverse().some((listener) => listener());
    });
  await settle();
  return wasHandled;
}

const expectTitle = (name) => expect(screen.getByRole('header', { name })).toBeVisible();

describe('in a live game', () => {
  beforeEach(() => launchWith(play(newGame(), PLAIN_HAND)));

  test.each([
    ['Round 2 bids', () => press('Enter Bids')],
    ['This game', () => press('Game menu')],
    ['Edit Names', () => openMenuItem('Edit Names')],
    ['View Rules', () => openMenuItem('View Rules')],
    ['Update Rules', () => openMenuItem('Update Rules')],
    ['End this game?', () => openMenuItem('End Game')],
    ['Round 1', () => tap('round-1')],
    ['Correct round 1', () => tap('round-1').then(() => press('Correct round'))],
  ])('Back leaves "%s" and changes nothing', async (title, open) => {
    await open();
    expectTitle(title);
    await pressBackButton();
    expect(screen.queryByRole('header', { name: title })).toBeNull();
    expect(shownTotals()).toEqual(['71', '50']);
  });

  test('Back goes to Games, and only then out of the app', async () => {
    expect(await pressBackButton()).toBe(true);
    expect(screen.getByText('In progress · Round 2')).toBeVisible();
    expect(await pressBackButton()).toBe(false);
  });
});

test('Back from Game Over and from a past game reaches the tabs, never the finished round', async () => {
  await launchWith(newGame({ targetScore: 100 }));
  await playHand(BIG_HAND);
  await pressBackButton();
  expectTitle('No game in progress');
  await press('History');
  await tap('history-0');
  await pressBackButton();
  expect(textsOf(/^history-\d/)).toHaveLength(1);
  await pressBackButton();
  expectTitle('No game in progress');
});

test.each([
  ['New Game', ['New Game']],
  ['New Template', ['Templates', 'New template']],
])('Back from %s asks before typed text is lost', async (title, path) => {
  await launchWith();
  await press(...path);
  await type('name-0', 'Ann');
  await pressBackButton();
  expectTitle('Discard changes?');
  await pressBackButton();
  expect(valueOf('name-0')).toBe('Ann');
  await pressBackButton();
  await press('Discard');
  expect(screen.queryByRole('header', { name: title })).toBeNull();
});
