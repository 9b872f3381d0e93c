// All that a new rule takes: its declaration, and an upgrade that gives it to stored records.

import { screen } from '@testing-library/react-native';
import RULES from '../../src/game/rules/declarations';
import UPGRADES from '../../src/game/stored/upgrades';
import format1 from '../fixtures/format-1.json';
import memoryDevice from '../support/memoryDevice';

RULES.push({ key: 'renegePenalty', label: 'Renege penalty', initial: 30, range: [10, 90] });
RULES.push({
  key: 'bostonBonus',
  label: 'Boston bonus',
  initial: 50,
  range: [0, 500],
  isHouse: true,
});
const withNewRules = (record) => ({
  ...record,
  rules: { ...record.rules, renegePenalty: 40, bostonBonus: 0 },
});
UPGRADES.push({ game: withNewRules, template: withNewRules });

// The app makes its schemas as it loads, so it loads after the rule is declared.
const { launch, openMenuItem, press, textOf, type, valueOf } =
  jest.requireActual('../support/phone');
const { launchStore, readAll } = jest.requireActual('../support/stores');

test('a made-up rule is in setup, with its range, and in View Rules', async () => {
  await launch();
  await press('New Game');
  expect(valueOf('rule-renegePenalty')).toBe('30');
  await type('rule-renegePenalty', '91');
  expect(screen.getByText('Enter a whole number from 10 to 90')).toBeVisible();
  await type('rule-renegePenalty', '55');
  await press('Start');
  await openMenuItem('View Rules');
  expect(screen.getByText('Renege penalty')).toBeVisible();
  expect(screen.getByText('55')).toBeVisible();
  await press('Back', 'Back');
  expect(screen.getByText(/Renege penalty 55/)).toBeVisible();
});

test('a made-up house rule with a range and no suggestion is a field, at its default', async () => {
  const { store } = await launch();
  await press('New Game', 'House rules');
  expect([textOf('rule-bostonBonus'), valueOf('number-bostonBonus')]).toEqual([
    'Boston bonusBoston bonus',
    '50',
  ]);
  await type('number-bostonBonus', '0');
  await press('Back', 'Start');
  expect(store.getState().currentOrLast.rules.bostonBonus).toBe(0);
});

test('a made-up rule is in every record of format 1', async () => {
  const app = await launchStore(memoryDevice(format1));
  const records = [
    app.currentOrLast,
    ...(await readAll(app, 'history')),
    ...(await readAll(app, 'templates')),
  ];
  expect(records.map(({ format, rules }) => [format, rules.renegePenalty])).toEqual(
    Array(8).fill([UPGRADES.length + 1, 40]),
  );
});
