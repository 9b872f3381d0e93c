const NIL_TOGGLES = { nil: 'nil', blindNil: 'blind' };

/** The testIDs to tap to give a row this value: its nearest key of `keyIds`, then its stepper. */
export default function rowTaps(slug, value, keyIds) {
  if (value in NIL_TOGGLES) return [`${NIL_TOGGLES[value]}-${slug}`];
  const numbers = keyIds
    .filter((id) => id.startsWith(`key-${slug}-`))
    .map((id) => Number(id.split('-').at(-1)));
  const nearest = Math.min(Math.max(...numbers), Math.max(Math.min(...numbers), value));
  const step = `${value > nearest ? 'plus' : 'minus'}-${slug}`;
  return [`key-${slug}-${nearest}`, ...Array(Math.abs(value - nearest)).fill(step)];
}
