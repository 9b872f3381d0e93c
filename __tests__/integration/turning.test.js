import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { newGame } from '../support/games';
import { launch, launchWith, press } from '../support/phone';

test('a sheet does not turn an iPhone upright', async () => {
  await launchWith(newGame());
  await press('Game menu');
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toEqual(
    expect.arrayContaining(['portrait', 'landscape']),
  );
});

test('a field is edited in its form, not in Android’s full-screen editor', async () => {
  await launch();
  await press('New Game');
  expect(screen.getByTestId('name-0')).toHaveProp('disableFullscreenUI', true);
});
