/**
 * Entering a team as one row or as its two players. Joining sums what the players hold; parting
 * drops the team's number, since nothing says how it was shared.
 */

import { bidsOfSide, contractOf, isNil, takenBySide } from '../../scoring';
import { sidesOf } from '../seating';
import { isEntered, tricksInRound } from './roundShape';

const STEPS = {
  bids: {
    teamNumberOf: (team, round) => contractOf(bidsOfSide(team, round.bids)),
    without: (team, { bids }) => bids.filter((bid) => !bidsOfSide(team, bids).includes(bid)),
    adding: (bids, teamId, amount) => [...bids, { teamId, amount, kind: 'normal' }],
  },
  tricks: {
    teamNumberOf: (team, round) => takenBySide(team, round.tricks),
    without: (team, { tricks }) =>
      Object.fromEntries(
        Object.entries(tricks).filter(([id]) => id !== team.id && !team.playerIds.includes(id)),
      ),
    adding: (tricks, teamId, count) => ({ ...tricks, [teamId]: count }),
  },
};

export function partTeam(round, step, team) {
  if (!round.joined[step].includes(team.id)) return round;
  const joined = { ...round.joined, [step]: round.joined[step].filter((id) => id !== team.id) };
  return { ...round, joined, [step]: STEPS[step].without(team, round) };
}

function joinTeam(round, step, team) {
  if (round.joined[step].includes(team.id)) return round;
  const { teamNumberOf, without, adding } = STEPS[step];
  const others = without(team, round);
  const hasNumbers = team.playerIds.some((id) => isEntered(round, id, step));
  return {
    ...round,
    joined: { ...round.joined, [step]: [...round.joined[step], team.id] },
    [step]: hasNumbers ? adding(others, team.id, teamNumberOf(team, round)) : others,
  };
}

/** Half a team's number must not stand as the whole, and a row holds no more than the deal. */
function canBeSummed(game, round, step, team) {
  const [first, second] = team.playerIds.map((id) => isEntered(round, id, step));
  return first === second && STEPS[step].teamNumberOf(team, round) <= tricksInRound(game, round);
}

/** Arranges the step's rows as the game's switch asks, as far as each team's numbers allow. */
export function arrangeRows(game, round, step) {
  return game.teams.reduce((arranged, team) => {
    const hasNil = bidsOfSide(team, round.bids).some(isNil);
    const isSummed = canBeSummed(game, round, step, team);
    if (game.byTeam[step] && !hasNil && isSummed) return joinTeam(arranged, step, team);
    if (step === 'bids' || !round.joined.bids.includes(team.id))
      return partTeam(arranged, step, team);
    // A team that bid as one counts as one, even if its players' counts cannot be kept.
    const tricks = isSummed ? arranged.tricks : STEPS.tricks.without(team, arranged);
    return joinTeam({ ...arranged, tricks }, step, team);
  }, round);
}

/** The teams that bid as two rows at a table that bids by team, though neither holds a nil. */
export const openedTeamsOf = ({ teams, byTeam }, round) =>
  teams.filter(
    (team) =>
      byTeam.bids &&
      !round.joined.bids.includes(team.id) &&
      !bidsOfSide(team, round.bids).some(isNil),
  );

/** The sides that hold a number of this step `before` its rows are arranged, and none `after`. */
export function sidesEmptied(game, step, before, after) {
  const holdsAny = (round, { id, playerIds }) =>
    [id, ...playerIds].some((rowId) => isEntered(round, rowId, step));
  return sidesOf(game).filter((side) => holdsAny(before, side) && !holdsAny(after, side));
}
