/**
 * Where a game stands. Every stored score is set here, from one replay of the rounds.
 */

import { bySide, findWinners, isFinalized, replayRounds, sideDeltasOf } from '../../scoring';
import { newId, timestamp } from '../idsAndClock';
import { refuseIf } from '../Refusal';
import { bidsItself } from './roundShape';
import { MAX_ROUNDS } from '../rules';
import { sidesOf } from '../seating';

export const NO_GAME = 'No game is in progress';

export const isActive = (game) => game?.status === 'active';

export const requireActive = (game) => refuseIf(!isActive(game) && NO_GAME);

/** The round being entered. A game that was ended early keeps it, for when it is resumed. */
export function openRoundOf({ rounds }) {
  const last = rounds.at(-1);
  return last && !isFinalized(last) ? last : undefined;
}

export const finalizedRoundsOf = ({ rounds }) => rounds.filter(isFinalized);

export const replaceRound = (game, round) => ({
  ...game,
  rounds: game.rounds.map((other) => (other.id === round.id ? round : other)),
});

export const replayGame = (game) => replayRounds({ ...game, sides: sidesOf(game) });

/** How often each side has been set. Only a limit on sets makes that worth a replay. */
export const setsOf = (game) => (game.rules.setLimit ? replayGame(game).sets : {});

/** The replay's sheet. A past game's stored scores stand, even if today's engine would differ. */
export function sheetOf(game) {
  const { sheet } = replayGame(game);
  if (isActive(game)) return sheet;
  const sides = sidesOf(game);
  let totals = bySide(sides, () => 0);
  return sheet.map((entry) => {
    const { sideDeltas } = entry.round ?? entry.adjustment;
    const results = bySide(sides, ({ id }) => ({
      ...entry.results[id],
      ...sideDeltas[id],
      delta: sideDeltas[id].points - sideDeltas[id].penalty,
    }));
    totals = bySide(sides, ({ id }) => totals[id] + results[id].delta);
    return { ...entry, results, totals };
  });
}

/**
 * The game rescored, with the status and winners that its latest totals give it. A game that was
 * ended early stays so. It takes no id and reads no clock, so a screen may use it as a preview.
 */
export function judge(game) {
  const sides = sidesOf(game);
  const { sheet, ...standing } = replayGame(game);
  const scored = (kind) =>
    sheet
      .filter((entry) => entry[kind])
      .map((entry) => ({ ...entry[kind], sideDeltas: sideDeltasOf(sides, entry.results) }));
  const played = scored('round');
  const isEnded = game.status === 'ended';
  const winnerSideIds = isEnded
    ? []
    : findWinners({ ...standing, roundsPlayed: played.length, rules: game.rules });
  const isWon = winnerSideIds.length > 0;
  return {
    ...game,
    rounds: isWon ? played : [...played, ...game.rounds.slice(played.length)],
    adjustments: scored('adjustment'),
    totals: standing.totals,
    bags: standing.bags,
    winnerSideIds,
    status: (isEnded && 'ended') || (isWon ? 'finished' : 'active'),
  };
}

/** A round with nothing entered, in the rows that the table last chose. */
export function blankRound(game, index) {
  const hasNoBids = bidsItself(game, { index });
  const teamsIf = (isByTeam) => (isByTeam ? game.teams.map(({ id }) => id) : []);
  return {
    index,
    state: hasNoBids ? 'bidsEntered' : 'bidding',
    joined: { bids: teamsIf(game.byTeam.bids && !hasNoBids), tricks: teamsIf(game.byTeam.tricks) },
    bids: [],
    tricks: {},
    sideDeltas: {},
  };
}

/** Judges the game, then dates its end or has a round open. */
export function settle(unscored) {
  const game = judge(unscored);
  if (!isActive(game)) return { ...game, endedAt: game.endedAt ?? timestamp() };
  const { rounds } = game;
  if (openRoundOf(game) || rounds.length === MAX_ROUNDS) return { ...game, endedAt: null };
  const next = { id: newId(), dealerSeat: null, ...blankRound(game, rounds.length + 1) };
  return { ...game, rounds: [...rounds, next], endedAt: null };
}
