/**
 * The house rules that end a game. `declarations.js` says what each field means.
 */

import { joinParts, totalText } from '../../words';
import { allowsNils, hasTarget } from '../ruleQueries';
import { offOrUpTo } from './sharedParts';

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];

const whoWins = (_, { sideCount }) =>
  sideCount > 2 && 'The game ends, and the highest total among the others wins.';

export default [
  {
    key: 'losingScore',
    label: 'Losing score',
    initial: null,
    range: [-1000, -50],
    suggestion: -200,
    numberLabel: 'Total that loses',
    unit: 'point',
    isLoss: true,
    explain: () => 'Fall this low, and you lose.',
    note: whoWins,
    example: ({ losingScore }) =>
      `At ${totalText(losingScore)} points you lose. At ${totalText(losingScore + 1)} you play on`,
  },
  {
    key: 'setLimit',
    label: 'Sets that lose',
    initial: 0,
    options: offOrUpTo(5),
    explain: () => 'Be set this often, and you lose.',
    note: (rules, table) =>
      joinParts([allowsNils(rules) && 'A failed nil is not a set.', whoWins(rules, table)], ' '),
    example: ({ setLimit }) => `Your ${ORDINALS[setLimit - 1]} set loses, even if you lead`,
  },
  {
    key: 'roundLimit',
    label: 'Round limit',
    initial: 0,
    range: [1, 30],
    suggestion: 7,
    numberLabel: 'Rounds',
    unit: 'round',
    applies: hasTarget,
    explain: () => 'After this many rounds, the highest total wins.',
    note: () => 'After a tie at the top, play goes on.',
    example: ({ roundLimit, targetScore }) =>
      `Lead after round ${roundLimit}, and you win without reaching ${targetScore} points`,
  },
];
