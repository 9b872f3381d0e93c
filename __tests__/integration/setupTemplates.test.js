import { fireEvent, screen, within } from '@testing-library/react-native';
import { toTemplate } from '../../src/game/stored/storedTemplate';
import { setupOf, storedWith } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import { launch, press, settle, tap, textOf, textsOf, type, valueOf, wait } from '../support/phone';

const templateTo = (targetScore, name) => toTemplate({ ...setupOf({ targetScore }), name });
const TEMPLATES = [templateTo(200, 'Friday'), templateTo(300, 'Friday'), templateTo(400, 'Club')];

let device;

beforeEach(async () => {
  ({ device } = await launch(memoryDevice(storedWith([], TEMPLATES))));
});

const stored = () =>
  device
    .record('templates')
    .map(([id]) => device.record(`templates/${id}`))
    .map(({ name, rules }) => `${name} ${rules.targetScore}`);

async function pressOnCard(index, label) {
  await press('Templates');
  fireEvent.press(within(screen.getByTestId(`template-${index}`)).getByLabelText(label));
  await settle();
}

const load = (index) => press('Load template').then(() => tap(`pick-template-${index}`));

test.each([
  ['Load template', () => press('New Game').then(() => load(1))],
  ['Start game', () => pressOnCard(1, 'Start game')],
])('of two templates of one name, Replace takes the one that %s loaded', async (_, open) => {
  await open();
  await type('target-score', '350');
  await press('Save as template', 'Save');
  expect(textOf('replaced-template')).toContain('To 300');
  await press('Replace');
  expect(stored()).toEqual(['Friday 200', 'Friday 350', 'Club 400']);
});

describe('the editor', () => {
  test('asks before a new template takes a name in use', async () => {
    await press('Templates', 'New template');
    await type('template-name', ' CLUB ');
    await press('Save');
    expect(screen.getByText(/^A template is named “Club” already/)).toBeVisible();
    await press('Cancel');
    expect([valueOf('template-name'), device.writtenKeys()]).toEqual([' CLUB ', []]);
    await press('Save', 'Replace');
    expect(stored()).toEqual(['Friday 200', 'Friday 300', 'CLUB 500']);
    expect(textOf('template-2')).toContain('CLUB');
  });

  test('leaves one template when another is renamed over it', async () => {
    await pressOnCard(1, 'Edit');
    await type('template-name', 'Club');
    await press('Save');
    expect(textOf('replaced-template')).toContain('To 400');
    await press('Replace');
    expect(stored()).toEqual(['Friday 200', 'Club 300']);
  });

  test('does not ask about the name that a template has already', async () => {
    await pressOnCard(1, 'Edit');
    await type('target-score', '350');
    await press('Save');
    expect(stored()).toEqual(['Friday 200', 'Friday 350', 'Club 400']);
  });

  test('saves once when Save is tapped twice', async () => {
    await press('Templates', 'New template');
    await type('template-name', 'Home');
    await tap('save', 'save');
    expect(stored().sort()).toEqual(['Club 400', 'Friday 200', 'Friday 300', 'Home 500']);
  });
});

describe('the form names the template', () => {
  test('that it was saved as, after the toast has gone', async () => {
    await press('New Game');
    expect(textsOf('loaded-template')).toEqual([]);
    await type('name-0', 'Zed');
    await press('Save as template');
    await type('template-name', 'Home');
    await press('Save');
    await wait(20000);
    expect(screen.queryByText('Template saved')).toBeNull();
    expect(textOf('loaded-template')).toBe('Template “Home”');
  });

  test('that it was filled from, and says when it differs', async () => {
    await pressOnCard(2, 'Start game');
    expect(textOf('loaded-template')).toBe('Template “Club”');
    await load(0);
    await type('name-0', 'Zed');
    expect(textOf('loaded-template')).toBe('Template “Friday”, with changes');
    await type('name-0', 'Ann');
    expect(textOf('loaded-template')).toBe('Template “Friday”');
  });
});
