import fc from 'fast-check';
import { SHAPES } from './games';

export const SEEDED = { seed: 20270106, numRuns: 150 };

export const anyShape = fc.constantFrom(...Object.keys(SHAPES));

const pointValue = fc.integer({ min: 1, max: 1000 });

export const anyValues = fc.record({
  nilValue: pointValue,
  blindNilValue: pointValue,
  bagPenaltyOn: fc.boolean(),
  bagLimit: fc.integer({ min: 5, max: 20 }),
  bagPenaltyPoints: pointValue,
});

const anyCount = fc.integer({ min: 0, max: 13 });

const anyBid = fc.oneof(
  { weight: 5, arbitrary: fc.integer({ min: 0, max: 4 }) },
  { weight: 1, arbitrary: anyCount },
  { weight: 2, arbitrary: fc.constantFrom('nil', 'blindNil') },
);

const forSeats = (shape, arbitrary) => fc.tuple(...SHAPES[shape].playerNames.map(() => arbitrary));

/** Bids and tricks for every seat. The tricks may total anything. */
export const anyHand = (shape) =>
  fc.tuple(
    forSeats(shape, anyBid),
    forSeats(shape, fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 6 }), anyCount)),
  );

/** A progressive table without validation, so that any 1 to 13 hands can be played. */
export const anyTable = anyShape.chain((shape) =>
  fc.record({
    shape: fc.constant(shape),
    rules: anyValues.map((values) => ({
      ...values,
      roundStyle: 'progressive',
      validateTricks: false,
    })),
    hands: fc.array(anyHand(shape), { minLength: 1, maxLength: 13, size: 'max' }),
  }),
);

const anyDoubling = fc.constantFrom('off', 'made', 'both');
const mostly = (usual, other) => fc.oneof({ weight: 2, arbitrary: fc.constant(usual) }, other);

/** Any rules that setup accepts. */
export const anyRules = fc
  .record({
    roundStyle: fc.constantFrom('fixed', 'progressive'),
    targetScore: fc.integer({ min: 100, max: 1000 }),
    risingDeal: fc.boolean(),
    tricksPerRound: mostly(13, fc.integer({ min: 5, max: 18 })),
    validateTricks: fc.boolean(),
    allowNil: mostly(true, fc.boolean()),
    allowBlindNil: mostly(true, fc.boolean()),
    failedNilTricks: fc.constantFrom('bags', 'points', 'help', 'ignored'),
    overtricksScore: fc.boolean(),
    setCosts: mostly('bid', fc.constant('nothing')),
    minimumBid: mostly(0, fc.nat(6)),
    tenBid: anyDoubling,
    blindBid: anyDoubling,
    blindDeficit: mostly(0, fc.integer({ min: 1, max: 300 })),
    firstHandBidsItself: mostly(false, fc.boolean()),
    losingScore: mostly(null, fc.integer({ min: -1000, max: -50 })),
    tenBidPoints: mostly(0, fc.integer({ min: 100, max: 1000 })),
    roundLimit: mostly(0, fc.integer({ min: 1, max: 12 })),
    renege: fc.constantFrom('off', 'lose', 'tricks', 'set'),
    setLimit: mostly(0, fc.nat(5)),
  })
  .filter(
    ({ tricksPerRound, tenBid, blindBid }) =>
      (tenBid === 'off' || tricksPerRound >= 10) && (blindBid === 'off' || tricksPerRound >= 6),
  );

export const anyAdjustment = (sideCount) =>
  fc
    .record({
      side: fc.nat(sideCount - 1),
      points: fc.integer({ min: -300, max: 300 }),
      bags: fc.integer({ min: -12, max: 25 }),
    })
    .filter(({ points, bags }) => points !== 0 || bags !== 0);

export const sideCountOf = (shape) =>
  SHAPES[shape].teamNames.length || SHAPES[shape].playerNames.length;

/** One kind of step for `fc.oneof`, drawn as `[name, ...args]`. */
export const command = (weight, name, ...args) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...args),
});
