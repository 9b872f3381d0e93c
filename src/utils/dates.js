import moment from 'moment';

/** When a past game was played: its start, and its end as a time if that was the same day. */
export function playedText({ createdAt, endedAt }) {
  const start = moment(createdAt);
  const end = moment(endedAt);
  return `${start.format('lll')} – ${end.format(end.isSame(start, 'day') ? 'LT' : 'lll')}`;
}
