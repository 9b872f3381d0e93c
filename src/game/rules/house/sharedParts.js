/**
 * What the declarations of several house rules have in common.
 */

import { hasRisingDeal } from '../ruleQueries';

export const offOrUpTo = (most) =>
  Array.from({ length: most + 1 }, (_, count) => [count, count ? `${count}` : 'Off']);

/** A rule that raises what a contract of at least `least` tricks is worth. */
export const raising = (key, name, least) => ({
  key,
  initial: 'off',
  options: [
    ['off', 'Off'],
    ['made', 'If made'],
    ['both', 'Made or set'],
  ],
  // Where a set costs nothing, the last two are one.
  optionsAt: (rules) =>
    rules.setCosts === 'nothing' && [
      ['off', 'Off'],
      [rules[key] === 'both' ? 'both' : 'made', 'If made'],
    ],
  conflict: (rules) =>
    rules[key] !== 'off' && !hasRisingDeal(rules) && rules.tricksPerRound < least
      ? { tricksPerRound: `${name} needs at least ${least} tricks per round` }
      : undefined,
});
