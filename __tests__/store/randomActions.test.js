import fc from 'fast-check';
import { anyShape, anyValues, command, SEEDED } from '../support/arbitraries';
import { bagsOf, roundAs, setupOf, toBid, totalsOf } from '../support/games';
import memoryDevice from '../support/memoryDevice';
import paperSheet from '../support/paperSheet';
import { launchStore, settled } from '../support/stores';

const sometimesBad = (good, ...bad) =>
  fc.oneof({ weight: 14, arbitrary: good }, fc.constantFrom(...bad));
const count = sometimesBad(fc.nat(5), -1, 14, 1.5);
const bid = fc.oneof({ weight: 5, arbitrary: count }, fc.constantFrom('nil', 'blindNil'));
const perSeat = (arbitrary) => fc.array(arbitrary, { minLength: 6, maxLength: 6 });

const ruleChange = fc.record(
  {
    targetScore: fc.integer({ min: 50, max: 1000 }),
    allowNil: fc.boolean(),
    allowBlindNil: fc.boolean(),
    bagLimit: fc.integer({ min: 4, max: 20 }),
    validateTricks: sometimesBad(fc.constant(false), true),
  },
  { requiredKeys: [] },
);

const anyCommand = fc.oneof(
  command(6, 'bidAll', perSeat(bid)),
  command(6, 'countAll', perSeat(count)),
  command(6, 'saveBids'),
  command(6, 'finalizeRound'),
  command(1, 'reopenBids'),
  command(4, 'updateRules', ruleChange),
  command(2, 'correct', fc.nat(20), perSeat(bid), perSeat(count)),
  command(1, 'relaunch'),
);

/** What the spec says of a game, kept without the game layer. Each move says if it is legal. */
function createModel(setup) {
  const seats = setup.playerNames.length;
  const model = {
    rules: setup.rules,
    hands: [],
    bids: [],
    tricks: [],
    areBidsSaved: false,
    isOver: false,
  };
  const isCount = (value) => Number.isInteger(value) && value >= 0 && value <= 13;
  const isBid = (value) =>
    ({ nil: model.rules.allowNil, blindNil: model.rules.allowBlindNil })[value] ?? isCount(value);
  const filled = (values, blank) =>
    Array.from({ length: seats }, (_, seat) => values[seat] ?? blank);
  const addsUp = (tricks) =>
    !model.rules.validateTricks || tricks.reduce((a, b) => a + b, 0) === 13;
  const sheet = () => paperSheet({ ...model, sideCount: setup.teamNames.length || seats });
  const when = (isLegal, change) => {
    if (isLegal) change();
    return isLegal;
  };
  const score = (hands) => {
    model.hands = hands;
    const [top, second] = sheet().totals.sort((a, b) => b - a);
    model.isOver = top >= model.rules.targetScore && top > second;
  };
  const isCounting = () => !model.isOver && model.areBidsSaved;
  const isBidding = () => !model.isOver && !model.areBidsSaved;

  return Object.assign(model, {
    sheet,
    setBid: (seat, value) =>
      when(isBidding() && isBid(value), () => {
        model.bids[seat] = value;
      }),
    setTricks: (seat, value) =>
      when(isCounting() && isCount(value), () => {
        model.tricks[seat] = value;
      }),
    saveBids: () =>
      when(isBidding() && !filled(model.bids, null).includes(null), () => {
        model.areBidsSaved = true;
      }),
    reopenBids: () =>
      when(isCounting(), () => {
        model.areBidsSaved = false;
      }),
    finalizeRound: () =>
      when(isCounting() && addsUp(filled(model.tricks, 0)), () => {
        const hand = [model.bids, filled(model.tricks, 0)];
        Object.assign(model, { bids: [], tricks: [], areBidsSaved: false });
        score([...model.hands, hand]);
      }),
    updateRules(change) {
      const rules = { ...model.rules, ...change };
      return when(
        model.hands.length === 0 && rules.targetScore >= 100 && rules.bagLimit >= 5,
        () => {
          model.rules = rules;
          model.bids = model.bids.map((value) => (isBid(value) ? value : undefined));
          model.areBidsSaved &&= !model.bids.includes(undefined);
        },
      );
    },
    correct: (index, hand) =>
      when(
        index <= model.hands.length &&
          hand[0].every(isBid) &&
          hand[1].every(isCount) &&
          addsUp(hand[1]),
        () => score(model.hands.map((old, position) => (position === index - 1 ? hand : old))),
      ),
  });
}

test('random actions, legal or not, keep the store equal to the model', async () => {
  const commands = fc.array(anyCommand, { minLength: 60, maxLength: 60 });

  await fc.assert(
    fc.asyncProperty(anyShape, anyValues, commands, async (shape, values, steps) => {
      const setup = setupOf({ ...values, validateTricks: false }, shape);
      const device = memoryDevice();
      const model = createModel(setup);
      let app = await launchStore(device);
      const { players } = app.startGame(setup);

      const check = (act, isLegal) => {
        const before = app.currentOrLast;
        act();
        expect(app.currentOrLast !== before).toBe(isLegal);
      };

      const RUN = {
        bidAll: (bids) =>
          players.forEach(({ id, seat }) =>
            check(() => app.setBid(id, toBid(bids[seat])), model.setBid(seat, bids[seat])),
          ),
        countAll: (tricks) =>
          players.forEach(({ id, seat }) =>
            check(() => app.setTricks(id, tricks[seat]), model.setTricks(seat, tricks[seat])),
          ),
        correct(pick, ...bidsAndTricks) {
          const index = (pick % app.currentOrLast.rounds.length) + 1;
          const hand = bidsAndTricks.map((all) => all.slice(0, players.length));
          check(
            () => app.correctRound(roundAs(app.currentOrLast, index, hand)),
            model.correct(index, hand),
          );
        },
        async relaunch() {
          await settled();
          if (!model.isOver) app = await launchStore(device);
        },
      };

      for (const [name, ...args] of steps) {
        if (RUN[name]) await RUN[name](...args);
        else check(app[name].bind(null, ...args), model[name](...args));

        expect(app.currentOrLast.rules).toEqual(model.rules);
        expect({ totals: totalsOf(app.currentOrLast), bags: bagsOf(app.currentOrLast) }).toEqual(
          model.sheet(),
        );
        expect(app.currentOrLast.status).toBe(model.isOver ? 'finished' : 'active');
      }
      await settled();
      expect(device.record(`games/${app.currentOrLast.id}`)).toEqual(app.currentOrLast);
    }),
    { ...SEEDED, numRuns: 100 },
  );
});
