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
import { playerById, sidesOf } from '../seating';
import { bidText, countOf, inlineName, joinParts, listSides } from '../words';
import { contractText } from './roundText';
import { shortName } from './shortNames';

const LETTERS_FOR_A_LIST = 30;
const LEAST_LETTERS = 'Player 1'.length;

/** A plain 0 where a nil could have been bid is most often a slip, and costs the bonus. */
const isPlainZero = (game, bid) =>
  game.rules.allowNil && bid?.kind === 'normal' && bid.amount === 0;

/** The words beside a row's name. */
export function rowTagOf(game, round, rowId) {
  const bid = bidOf(round, rowId);
  const side = sideOfRow(game, rowId);
  if (stepOf(round) === 'tricks') {
    const own = playerById(game, rowId) ? bid && `Bid ${bidText(bid)}` : contractText(side, round);
    return joinParts([own, side.id === round.renegedSideId && 'reneged'], ', ');
  }
  if (isPlainZero(game, bid)) return '0 is not Nil';
  const dealer = dealerOf(game, round);
  return [dealer.id, dealer.teamId].includes(rowId) ? 'Dealer' : '';
}

/** "Ann, Ben and Cy": an "&" would make a team of them. */
function listRows(rows) {
  const most = Math.max(LEAST_LETTERS, Math.floor(LETTERS_FOR_A_LIST / rows.length));
  const names = rows.map(({ name }) => inlineName(shortName(name, most)));
  return joinParts([names.slice(0, -1).join(', '), names.at(-1)], ' and ');
}

function overbidText(game, round) {
  const dealt = tricksInRound(game, round);
  const side = sidesOf(game).find((one) => contractOf(bidsOfSide(one, round.bids)) > dealt);
  return side && `${inlineName(side.name)} bid more than ${countOf(dealt, 'trick')}`;
}

function bidsStatus(game, round) {
  const wrong = minimumProblem(game, round) ?? overbidText(game, round);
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

const hasCounts = ({ tricks }) => Object.keys(tricks).length > 0;

/** Names the empty rows, where Finalize would count them as 0. */
export function tookNoneText(game, round) {
  const empty = emptyRowsOf(game, round);
  return empty.length > 0 ? `${listRows(empty)} took none` : '';
}

function tricksStatus(game, round) {
  const counted = tricksCounted(round);
  const left = tricksInRound(game, round) - counted;
  const problem = tricksProblem(game, round);
  const tookNone = tookNoneText(game, round);
  if (problem) {
    const tally = left > 0 ? `${left} left` : `${-left} too many`;
    return { text: problem, tally, isWrong: !tookNone || left < 0 };
  }
  const { validateTricks } = game.rules;
  if (!hasCounts(round)) return { text: 'No tricks counted yet' };
  const sum = `${validateTricks && counted > 1 ? 'All ' : ''}${countOf(counted, 'trick')} counted`;
  return {
    text: joinParts([sum, tookNone && `${tookNone}${validateTricks ? '' : ' so far'}`], '. '),
  };
}

/** How far the step has come: `{ text, tally, isWrong }`. What is not entered yet is not wrong. */
export const statusOf = (game, round) =>
  (stepOf(round) === 'bids' ? bidsStatus : tricksStatus)(game, round);

export const outOfViewText = (above, below) =>
  joinParts([
    above > 0 && `↑ ${countOf(above, 'more row')} above`,
    below > 0 && `↓ ${countOf(below, 'more row')} below`,
  ]);

/** Why a row has no key for a blind bid that the rules allow. */
export function blindNoteOf(game, round) {
  if (stepOf(round) === 'tricks') return '';
  const isByPlayer = game.mode === 'teams' && game.rules.blindBid !== 'off' && !game.byTeam.bids;
  const withheld = rowsOf(game, round)
    .map(({ id }) => specialBidsOf(game, round, id).withheld)
    .find(Boolean);
  return withheld ?? (isByPlayer ? 'A team bids blind as one: choose By team' : '');
}

/** What to ask before Clear, or undefined if there is nothing to clear. */
export function clearQuestion(round) {
  const step = stepOf(round);
  const clearsBids = step === 'bids' && round.bids.length > 0;
  if (!clearsBids && !hasCounts(round) && !round.renegedSideId) return undefined;
  return {
    title: `Clear the ${step === 'bids' && hasCounts(round) ? 'bids and tricks' : step}?`,
    message: joinParts(
      [
        `Every row of round ${round.index} is emptied.`,
        round.renegedSideId && 'The renege mark goes too.',
        step === 'tricks' && round.bids.length > 0 && 'The bids stay.',
      ],
      ' ',
    ),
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
