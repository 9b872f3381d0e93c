/**
 * Entering a team as one row or as its two players. Joining sums what the players hold; parting
 * drops the team's number, since nothing says how it was shared.
 */

import { bidsOfSide, contractOf, isNil, takenBySide } from '../../scoring';
import { isEntered, tricksInRound } from './roundShape';

const STEPS = {
  bids: {
    sumOf: (team, round) => contractOf(bidsOfSide(team, round.bids)),
    without: (team, { bids }) => bids.filter((bid) => !bidsOfSide(team, bids).includes(bid)),
    adding: (bids, teamId, amount) => [...bids, { teamId, amount, kind: 'normal' }],
  },
  tricks: {
    sumOf: (team, round) => takenBySide(team, round.tricks),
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
  const { sumOf, without, adding } = STEPS[step];
  const others = without(team, round);
  const hasNumbers = team.playerIds.some((id) => isEntered(round, id, step));
  return {
    ...round,
    joined: { ...round.joined, [step]: [...round.joined[step], team.id] },
    [step]: hasNumbers ? adding(others, team.id, sumOf(team, round)) : others,
  };
}

/** Arranges the step's rows as the game's switch asks, as far as each team's numbers allow. */
export function arrangeRows(game, round, step) {
  return game.teams.reduce((arranged, team) => {
    const hasNil = bidsOfSide(team, round.bids).some(isNil);
    const fitsOneRow = STEPS[step].sumOf(team, round) <= tricksInRound(game, round);
    if (game.byTeam[step] && !hasNil && fitsOneRow) return joinTeam(arranged, step, team);
    if (step === 'bids' || !round.joined.bids.includes(team.id))
      return partTeam(arranged, step, team);
    // A team that bid as one counts as one, even if its players' counts are too many to keep.
    const tricks = fitsOneRow ? arranged.tricks : STEPS.tricks.without(team, arranged);
    return joinTeam({ ...arranged, tricks }, step, team);
  }, round);
}

/** Whether going back to By player would drop a team's number. */
export function partingClears(round, step) {
  const canPart = step === 'bids' || round.joined.bids.length === 0;
  return canPart && round.joined[step].some((teamId) => isEntered(round, teamId, step));
}
