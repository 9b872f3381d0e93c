import { NativeModules } from 'react-native';

const showSheet = jest.fn();
NativeModules.ActionSheetManager = { showShareActionSheetWithOptions: showSheet };

const { shareText } = require('../../src/services/sharing');

test.each([
  [true, 'shared'],
  [false, 'dismissed'],
])('a sheet that completes %s resolves "%s"', async (completed, outcome) => {
  showSheet.mockImplementation((content, fail, done) => done(completed));
  expect(await shareText('Ben & Di win')).toBe(outcome);
  expect(showSheet.mock.lastCall[0].message).toBe('Ben & Di win');
});
