/**
 * What an entry screen says: beside a row, above its buttons, and before it drops a number.
 */

import { bidsOfSide, contractOf } from '../../scoring';
import { openRoundOf } from '../gameState';
import { minimumProblem, tricksCounted, tricksProblem } from '../round/roundChecks';
import {
  bidOf,
  dealerOf,
  emptyRowsOf,
  rowsOf,
  sideOfRow,
  stepOf,
  tricksInRound,
} from '../round/roundShape';
import { specialBidsOf } from '../round/rowKeys';
import { sidesEmptied } from '../round/teamRows';
import { allowedNilKinds } from '../rules';
import { playerById, sideById, sidesOf } from '../seating';
import { bidText, countOf, inlineName, joinParts, listSides } from '../words';
import { contractText } from './roundText';

/** A plain 0 where a nil could have been bid is most often a slip, and costs the bonus. */
const isPlainZero = (game, bid) =>
  bid?.kind === 'normal' && bid.amount === 0 && allowedNilKinds(game.rules).length > 0;

/** The words beside a row's name. */
export function rowTagOf(game, round, rowId) {
  const bid = bidOf(round, rowId);
  if (stepOf(round) === 'tricks') {
    if (!playerById(game, rowId)) return { tag: contractText(sideOfRow(game, rowId), round) };
    return { tag: bid ? `Bid ${bidText(bid)}` : '' };
  }
  if (isPlainZero(game, bid)) return { tag: '0 is not Nil', isWarning: true };
  const dealer = dealerOf(game, round);
  const isDealer = [dealer.id, dealer.teamId].includes(rowId);
  return { tag: isDealer ? 'Dealer' : '' };
}

function plainZeroText(game, round) {
  const rows = rowsOf(game, round).filter(({ id }) => isPlainZero(game, bidOf(round, id)));
  return rows.length > 0 && `${listSides(rows)} bid 0, not Nil: no bonus`;
}

function overbidText(game, round) {
  const dealt = tricksInRound(game, round);
  const side = sidesOf(game).find((one) => contractOf(bidsOfSide(one, round.bids)) > dealt);
  return side && `${inlineName(side.name)} bid more than ${countOf(dealt, 'trick')}`;
}

function bidsStatus(game, round) {
  const wrong =
    minimumProblem(game, round) ?? overbidText(game, round) ?? plainZeroText(game, round);
  if (wrong) return { text: wrong, isWrong: true };
  const bid = contractOf(round.bids);
  const [next] = emptyRowsOf(game, round);
  if (next)
    return {
      text: joinParts([`${inlineName(next.name)} to bid.`, bid > 0 && `${bid} bid so far.`], ' '),
    };
  const tricks = game.rules.validateTricks
    ? `${bid} of ${countOf(tricksInRound(game, round), 'trick')}`
    : countOf(bid, 'trick');
  return { text: `${tricks} bid` };
}

function tricksStatus(game, round) {
  const counted = tricksCounted(round);
  const empty = emptyRowsOf(game, round);
  const problem = tricksProblem(game, round);
  const tally = `${counted} counted`;
  if (problem)
    return {
      text: problem,
      tally,
      isWrong: empty.length === 0 || counted > tricksInRound(game, round),
    };
  if (!game.rules.validateTricks && empty.length > 0)
    return { text: `Waiting for ${listSides(empty)}`, tally };
  return {
    text: `${game.rules.validateTricks && counted > 1 ? 'All ' : ''}${countOf(counted, 'trick')} counted`,
  };
}

/** How far the step has come: `{ text, tally, isWrong }`. What is not entered yet is not wrong. */
export const statusOf = (game, round) =>
  (stepOf(round) === 'bids' ? bidsStatus : tricksStatus)(game, round);

/** Why a row has no key for a blind bid that the rules allow. */
export function blindNoteOf(game, round) {
  if (stepOf(round) === 'tricks') return '';
  const isByPlayer = game.mode === 'teams' && game.rules.blindBid !== 'off' && !game.byTeam.bids;
  return joinParts(
    [
      isByPlayer && 'A team bids blind as one: choose By team',
      rowsOf(game, round)
        .map(({ id }) => specialBidsOf(game, round, id).withheld)
        .find(Boolean),
    ],
    '\n',
  );
}

export const renegeNoteOf = (game, { renegedSideId }) =>
  renegedSideId && `${inlineName(sideById(game, renegedSideId).name)} reneged`;

export function clearQuestion(round) {
  const step = stepOf(round);
  const hasTricksToo = step === 'bids' && Object.keys(round.tricks).length > 0;
  return {
    title: `Clear the ${hasTricksToo ? 'bids and tricks' : step}?`,
    message: `Every row of round ${round.index} is emptied.${step === 'tricks' && round.bids.length > 0 ? ' The bids stay.' : ''}`,
    confirmLabel: 'Clear',
  };
}

/** What to ask before a move that rearranges the rows of `game` into those of `next`, if anything. */
export function rearrangingQuestion(game, next) {
  const [before, after] = [game, next].map(openRoundOf);
  const step = stepOf(after);
  const emptied = sidesEmptied(game, step, before, after);
  return (
    emptied.length > 0 && {
      title: `Clear these ${step}?`,
      message: `The ${step} entered for ${listSides(emptied)} do not fit the new rows, and must be entered again.`,
      confirmLabel: 'Clear',
    }
  );
}

/** With validation on, the counts add up, so a row with none can only have taken none. */
export function uncountedQuestion({ game, round }) {
  const rows = game.rules.validateTricks ? [] : emptyRowsOf(game, round);
  return (
    rows.length > 0 && {
      title: 'Score them as 0?',
      message: `No tricks were entered for ${listSides(rows)}.`,
      confirmLabel: 'Score as 0',
    }
  );
}

export const dealOfferText = ({ risingDeal, tricksPerRound }) =>
  risingDeal ? 'Use a rising deal' : `Play ${tricksPerRound} tricks`;

export const dealQuestion = (deal) => ({
  title: `${dealOfferText(deal)}?`,
  message: `This changes the game’s rules. ${deal.risingDeal ? 'Round 1 has 1 trick, round 2 has 2, and so on' : `Every round has ${deal.tricksPerRound} tricks`}.`,
  confirmLabel: 'Change rules',
});
