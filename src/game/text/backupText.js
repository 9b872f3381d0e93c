/**
 * What a backup and a restore report: a `title` and its `lines`, or null for nothing.
 */

import { countOf, joinParts } from '../words';

const recordsText = ({ games, templates }) =>
  joinParts(
    [games > 0 && countOf(games, 'game'), templates > 0 && countOf(templates, 'template')],
    ' and ',
  );

const lineIfAny = (label, counts) =>
  recordsText(counts) ? [`${label}: ${recordsText(counts)}`] : [];

export function backupReport({ outcome, reason, saved, leftOut }) {
  if (outcome === 'refused') return { title: 'Could not back up', lines: [reason] };
  if (outcome === 'cancelled') return null;
  return {
    title: 'Backup saved',
    lines: [...lineIfAny('In the file', saved), ...lineIfAny('Unreadable, so left out', leftOut)],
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
      ...lineIfAny('Unreadable', unreadable),
      ...(gameInProgress ? [GAME_IN_PROGRESS[gameInProgress]] : []),
      ...advice,
    ],
  };
}
