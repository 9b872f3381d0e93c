import { screen } from '@testing-library/react-native';
import { newGame } from '../support/games';
import { isShown, launchWith, press } from '../support/phone';

test.each([
  ['setup', ['Back', 'New Game']],
  ['the template editor', ['Back', 'Templates', 'New template']],
  ['Update Rules', ['Game menu', 'Update Rules']],
])('the target has a label in %s, which goes with it', async (_, steps) => {
  await launchWith(newGame());
  await press(...steps);
  expect(screen.getByText('Target score')).toBeVisible();
  expect(screen.getByLabelText('Target score')).toHaveDisplayValue('500');
  await press('Progressive');
  expect(isShown('Target score')).toBe(false);
});
