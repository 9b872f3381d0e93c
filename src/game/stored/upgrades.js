/**
 * One upgrade for each stored format after the first, oldest first. Each is a pure function for
 * each kind of record. A released upgrade never changes, so it uses nothing from today's code.
 */

const withRules = (record, added) => ({ ...record, rules: { ...record.rules, ...added } });

const RULES_OF_FORMAT_2 = {
  tricksPerRound: 13,
  risingDeal: false,
  failedNilTricks: 'bags',
  overtricksScore: true,
  minimumBid: 0,
  tenBid: 'off',
  blindBid: 'off',
  blindDeficit: 0,
  firstHandBidsItself: false,
  losingScore: null,
  setLimit: 0,
};

const RULES_OF_FORMAT_3 = { tenBidPoints: 0, roundLimit: 0, renege: 'off' };

const RULES_OF_FORMAT_4 = { setCosts: 'bid' };

export default [
  {
    game: (game) => ({
      ...withRules(game, RULES_OF_FORMAT_2),
      byTeam: { bids: false, tricks: false },
      series: null,
      adjustments: [],
      rounds: game.rounds.map((round) => ({
        ...round,
        dealerSeat: null,
        joined: { bids: [], tricks: [] },
      })),
    }),
    template: (template) => withRules(template, RULES_OF_FORMAT_2),
  },
  {
    game: ({ series, ...game }) => ({
      ...withRules(game, RULES_OF_FORMAT_3),
      isWinnerNamed: false,
      rounds: game.rounds.map((round) => ({ ...round, renegedSideId: null })),
    }),
    template: (template) => withRules(template, RULES_OF_FORMAT_3),
  },
  {
    game: (game) => ({
      ...withRules(game, RULES_OF_FORMAT_4),
      playedAt: game.endedAt ?? game.createdAt,
      changedAt: game.endedAt ?? game.createdAt,
      editIds: [],
    }),
    template: (template) => ({
      ...withRules(template, RULES_OF_FORMAT_4),
      changedAt: template.createdAt,
      editIds: [],
    }),
  },
];
