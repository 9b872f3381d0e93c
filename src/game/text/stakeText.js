/**
 * What the open round holds for each side, on its card above entry's rows.
 */

import { bidsOfSide, sumOf, takenBySide } from '../../scoring';
import { isNearBagPenalty } from '../round/bagWarning';
import { isEntered, isSideEntered, rowIdsOfSide, stepOf } from '../round/roundShape';
import { totalIfMade, winsIfMade } from '../round/stakes';
import { playerById, sidesOf } from '../seating';
import { bidText, countOf, deltaText, inlineName, joinParts, totalText } from '../words';
import { lineText } from './resultText';
import { contractText } from './roundText';
import withShortNames from './shortNames';

const NAME_LETTERS = { twoTeams: 12, narrower: 8 };

// A line that is told as a part of the one before it.
const SEQUELS = {
  overtricks: ({ bags }) => `${bags}\u00A0over`,
  nilTricks: ({ bags }) => bags > 0 && countOf(bags, 'bag').replace(' ', '\u00A0'),
};

const nameOf = (game, playerId) => inlineName(playerById(game, playerId).name);

function biddingStake(game, round, side) {
  const [bid] = bidsOfSide(side, round.bids);
  if (!bid) return { bid: '', stake: 'No bid yet' };
  if (!isSideEntered(side, round, 'bids')) {
    const partnerId = side.playerIds.find((id) => id !== bid.playerId);
    return {
      bid: `${nameOf(game, bid.playerId)}: ${bidText(bid)}`,
      stake: `${nameOf(game, partnerId)} to bid`,
    };
  }
  const stake = winsIfMade(game, side)
    ? 'Wins if made'
    : `${totalText(totalIfMade(game, side))} if made exactly`;
  return { bid: contractText(side, round), stake };
}

function takenText(round, side) {
  if (!rowIdsOfSide(side, round, 'tricks').some((id) => isEntered(round, id)))
    return 'Not counted yet';
  const soFar = isSideEntered(side, round, 'tricks') ? '' : ' so far';
  return `Took ${takenBySide(side, round.tricks)}${soFar}`;
}

/** The side's `bid`, and its `stake`: what the bid is worth, or how the count stands. */
function stakeOf(game, round, side, isCorrection) {
  const bid = contractText(side, round);
  if (stepOf(round) === 'tricks') return { bid: bid || 'No bids', stake: takenText(round, side) };
  // The hand is over, and its totals are not the game's.
  return isCorrection ? { bid, stake: '' } : biddingStake(game, round, side);
}

/** A side's result in as few lines as tell it, each with a `label` and its `points`. */
function itemsOf({ players, mode }, { lines }) {
  // An individual's card has their name already.
  const labelOf = (line) => {
    const text = lineText(players, line);
    return mode === 'individual' && line.type === 'nil' ? text.split(': ').at(-1) : text;
  };
  const groups = [];
  lines.forEach((line) => {
    if (line.type in SEQUELS) groups.at(-1).push(line);
    else groups.push([line]);
  });
  return groups.map(([first, ...sequels]) => ({
    label: joinParts([labelOf(first), ...sequels.map((line) => SEQUELS[line.type](line))], ', '),
    points: sumOf([first, ...sequels], ({ points }) => points),
  }));
}

/**
 * `brief` is the one line that says most. Once the hand adds up there is a `score`, with its `words`
 * in short. When a round is put right, the totals are those of the whole `corrected` game.
 */
export function stakeCardsOf({ game, round, results, after }, corrected) {
  const standing = corrected ?? game;
  const shortNamed = withShortNames(
    game,
    NAME_LETTERS[game.teams.length === 2 ? 'twoTeams' : 'narrower'],
  );
  return sidesOf(game).map((side, index) => {
    const { id } = side;
    const total = totalText(standing.totals[id]);
    const { bid, stake } = stakeOf(shortNamed, round, side, Boolean(corrected));
    const newTotal = after && totalText(after.totals[id]);
    const score = results && {
      items: itemsOf(shortNamed, results[id]),
      total: newTotal,
      isChange: Boolean(corrected),
      words: corrected
        ? [total, `→ ${newTotal}`]
        : [deltaText(results[id].delta), `makes ${newTotal}`],
    };
    return {
      index,
      name: inlineName(side.name),
      total,
      bags: countOf(standing.bags[id], 'bag'),
      isNearPenalty: isNearBagPenalty(standing, id),
      bid,
      stake,
      score,
      brief: (stepOf(round) === 'bids' && stake) || bid,
    };
  });
}
