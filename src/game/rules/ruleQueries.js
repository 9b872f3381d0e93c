/**
 * Questions that a game's rules answer.
 */

export const MAX_ROUNDS = 500;
export const USUAL_TRICKS = 13;
export const LEAST_BLIND_BID = 6;

export const hasTarget = (rules) => rules.roundStyle === 'fixed';

export const hasRisingDeal = (rules) => !hasTarget(rules) && rules.risingDeal;

export const allowsNils = (rules) => rules.allowNil || rules.allowBlindNil;

export const allowsBid = (rules, { kind }) =>
  ({
    normal: true,
    nil: rules.allowNil,
    blindNil: rules.allowBlindNil,
    blind: rules.blindBid !== 'off',
  })[kind];
