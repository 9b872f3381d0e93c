import moment from 'moment';

/** When a past game was played: its start, and its end as a time if that was the same day. */
export function playedText({ createdAt, playedAt }) {
  const start = moment(createdAt);
  const end = moment(playedAt);
  if (!end.isAfter(start, 'minute')) return start.format('lll');
  return `${start.format('lll')} – ${end.format(end.isSame(start, 'day') ? 'LT' : 'lll')}`;
}

/** "7:42 PM", with its date on any other day. */
export const timeText = (time, now) =>
  moment(time).format(moment(time).isSame(now, 'day') ? 'LT' : 'MMM D, LT');

export const recentTimeText = (time, now) =>
  moment(time).calendar(now, {
    sameDay: '[Today], LT',
    lastDay: '[Yesterday], LT',
    lastWeek: 'dddd, LT',
    nextDay: 'll',
    nextWeek: 'll',
    sameElse: 'll',
  });

export const dayText = (time) => moment(time).format('dddd, ll');

export const startedText = ({ createdAt }) => moment(createdAt).format('lll');

export const shortDayText = (time) => moment(time).format('ddd, MMM D');
