/**
 * What a backup and a restore report: a `title` and its `lines`.
 */

import { countOf, joinParts } from '../words';

export const recordsText = ({ games, templates }) =>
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
  notCompared,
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
      ...lineIfAny(
        'Could not be read on this device, so restore again later to compare',
        notCompared,
      ),
      ...lineIfAny('From a newer version, so update the app to restore', newer),
      ...lineIfAny('Unreadable', unreadable),
      ...(gameInProgress ? [GAME_IN_PROGRESS[gameInProgress]] : []),
      ...advice,
    ],
  };
}
