/**
 * A scored round or adjustment in words, all from the engine's itemised lines.
 */

import { bidsOfSide, rowIdOf } from '../../scoring';
import { rowIdsOfSide } from '../round/roundShape';
import { playerById, sidesOf } from '../seating';
import {
  BID_LABELS,
  bidText,
  capitalised,
  countOf,
  deltaText,
  inlineName,
  joinParts,
} from '../words';

const RAISED_BY = { blindBid: 'blind, doubled', tenBid: 'doubled', tenBidPoints: 'flat points' };

const NIL_TRICK_USES = {
  bags: 'to bags',
  points: 'to bags and points',
  help: 'to the contract',
  ignored: 'ignored',
};

const nilOutcome = ({ kind, made }) => `${BID_LABELS[kind]} ${made ? 'made' : 'failed'}`;

const linesOfType = (result, type) => result.lines.filter((line) => line.type === type);

function setText({ taken, counted, contract }) {
  // A side that reneged can be set though it took enough.
  if (counted >= contract) return `Set: bid ${contract}`;
  return `Set: ${counted === taken ? 'took' : 'counted'} ${counted} of ${contract}`;
}

const gainText = ({ gained }) => `${countOf(gained, 'trick')} from the renege`;

export function lineText(players, line) {
  switch (line.type) {
    case 'contract':
      return joinParts(
        [line.made ? `Made ${line.contract}` : setText(line), RAISED_BY[line.raisedBy]],
        ', ',
      );
    case 'overtricks':
      return joinParts([countOf(line.bags, 'overtrick'), line.points === 0 && 'bags only'], ', ');
    case 'nil':
      return `${inlineName(playerById({ players }, line.playerId).name)}: ${nilOutcome(line)}`;
    case 'nilTricks':
      return `${countOf(line.taken, 'nil trick')} ${NIL_TRICK_USES[line.use]}`;
    case 'renege':
      return joinParts(
        ['Reneged', line.lost > 0 && `lost ${line.lost} of ${countOf(line.held, 'trick')}`],
        ': ',
      );
    case 'renegeGain':
      return gainText(line);
    case 'firstHand':
      return `First hand: ${countOf(line.taken, 'trick')}`;
    case 'adjustment':
      return 'Adjustment';
    default:
      return 'Bag penalty';
  }
}

export function bagsAddedText({ bagsAdded }) {
  if (bagsAdded === 0) return 'No bags';
  return `${bagsAdded > 0 ? '+' : '−'}${countOf(Math.abs(bagsAdded), 'bag')}`;
}

export const penaltyText = ({ penalty }) =>
  penalty > 0 ? `Bag penalty ${deltaText(-penalty)}` : '';

function contractSummary({ made, isBlind, contract, taken }) {
  return `${made ? '' : 'set: '}bid\u00A0${isBlind ? 'blind ' : ''}${contract}, took\u00A0${taken}`;
}

const upsetsOf = (result) => [
  ...linesOfType(result, 'renege').map(() => 'Reneged'),
  ...linesOfType(result, 'nil').map(nilOutcome),
];

/** A side's round or adjustment in a few words, for the round table. */
export const resultSummary = (result) =>
  capitalised(
    joinParts(
      [
        ...upsetsOf(result),
        ...linesOfType(result, 'contract').map(contractSummary),
        ...linesOfType(result, 'renegeGain').map(gainText),
        ...linesOfType(result, 'renege').map(({ lost }) => lost > 0 && `lost\u00A0${lost}`),
        ...linesOfType(result, 'firstHand').map(({ taken }) => `took\u00A0${taken}`),
        ...linesOfType(result, 'adjustment').map(({ bags }) => bags !== 0 && bagsAddedText(result)),
      ],
      ', ',
    ),
  );

export const adjustmentTitle = ({ note }) => joinParts(['Adjustment', inlineName(note)], ': ');

/** Every side's delta, with the nils and penalties behind it. */
export function roundToastText(game, results) {
  const parts = sidesOf(game).map(({ id, name }) => {
    const result = results[id];
    const causes = joinParts([...upsetsOf(result), penaltyText(result)], ', ');
    return `${inlineName(name)} ${deltaText(result.delta)}${causes && ` (${causes})`}`;
  });
  return parts.length > 2 ? joinParts(parts) : parts.join('\n');
}

/** What was entered for a side, row by row. A team's number is never shared out. */
export function enteredText(game, round, side) {
  const bids = bidsOfSide(side, round.bids);
  const rowIds = new Set([...bids.map(rowIdOf), ...rowIdsOfSide(side, round, 'tricks')]);
  return [...rowIds]
    .map((id) => {
      const bid = bids.find((one) => rowIdOf(one) === id);
      const numbers = [
        bid && `bid ${bidText(bid)}`,
        id in round.tricks && `took ${round.tricks[id]}`,
      ];
      return `${inlineName((playerById(game, id) ?? side).name)} ${joinParts(numbers, ', ')}`;
    })
    .join('\n');
}
