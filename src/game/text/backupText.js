/**
 * What a backup and a restore report: a `title` and its `lines`.
 */

import { finalizedRoundsOf, isActive, openRoundOf } from '../gameState';
import { countOf, joinParts } from '../words';
import { outcomeText, totalsText } from './gameText';

const recordsText = ({ games, templates }) =>
  joinParts(
    [games > 0 && countOf(games, 'game'), templates > 0 && countOf(templates, 'template')],
    ' and ',
  );

const lineIfAny = (label, counts) =>
  recordsText(counts) ? [`${label}: ${recordsText(counts)}`] : [];

const BACKUP_ENDINGS = {
  done: { title: 'Backup saved', advice: [] },
  ready: {
    title: 'Backup ready',
    advice: ['It is not saved yet. Share it to your files or another device, or download it.'],
  },
  notShared: {
    title: 'Could not share',
    advice: ['The backup is not saved yet. Try again, or download it.'],
  },
  shared: { title: 'Backup shared', advice: ['Check that it arrived where you sent it.'] },
  downloading: {
    title: 'Check your downloads',
    advice: ['The browser was asked to download the backup. Make sure that it arrived.'],
  },
};

export function backupReport({ outcome, reason, saved, leftOut }) {
  if (outcome === 'refused') return { title: 'Could not back up', lines: [reason] };
  const { title, advice } = BACKUP_ENDINGS[outcome];
  return {
    title,
    lines: [
      ...lineIfAny('In the file', saved),
      ...lineIfAny('Unreadable, so left out', leftOut),
      ...advice,
    ],
  };
}

const RESTORE_ENDINGS = {
  done: { title: 'Restore finished', advice: [] },
  cancelled: {
    title: 'Restore cancelled',
    advice: ['Restore the same file again to add the rest.'],
  },
  full: {
    title: 'Storage is full',
    advice: ['Nothing was lost. Make room, then restore the same file again to add the rest.'],
  },
};

const GAME_IN_PROGRESS = {
  active: 'The game in progress is back, on the Games tab.',
  ended: 'The backup’s game in progress is in History as ended, since only one can be in progress.',
};

export function restoreReport({
  outcome,
  reason,
  added,
  alreadyThere,
  replaced,
  kept,
  newer,
  unreadable,
  gameInProgress,
}) {
  if (outcome === 'refused')
    return { title: 'Could not restore', lines: [reason, 'Nothing was changed.'] };
  const { title, advice } = RESTORE_ENDINGS[outcome];
  return {
    title,
    lines: [
      `Added: ${recordsText(added) || 'nothing'}`,
      ...lineIfAny('Already there', alreadyThere),
      ...lineIfAny('Replaced by the backup’s copy', replaced),
      ...lineIfAny('Kept as on this device', kept),
      ...lineIfAny('From a newer version, so update the app to restore', newer),
      ...lineIfAny('Unreadable', unreadable),
      ...(gameInProgress ? [GAME_IN_PROGRESS[gameInProgress]] : []),
      ...advice,
    ],
  };
}

/** One copy of a game, for choosing between two: its rounds, its totals and its state. */
export function copyLines(game) {
  const { index, bids = [], tricks = {} } = openRoundOf(game) ?? {};
  const counts = Object.keys(tricks).length;
  const entered = joinParts(
    [bids.length > 0 && countOf(bids.length, 'bid'), counts > 0 && countOf(counts, 'trick count')],
    ' and ',
  );
  return [
    joinParts([
      isActive(game) ? 'In progress' : outcomeText(game),
      `${countOf(finalizedRoundsOf(game).length, 'round')} scored`,
      game.adjustments.length > 0 && countOf(game.adjustments.length, 'adjustment'),
      entered && `round ${index} has ${entered}`,
    ]),
    totalsText(game),
  ];
}
