/**
 * Where the seats' rows go during a drag. `pitches` holds each row's height with the gap after it.
 * They differ: a row may have an error or recent names beneath its field.
 */

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** The seat whose place is nearest to a row that has been dragged by `offset`. */
export function seatUnder(pitches, from, offset) {
  const offsetAt = (to) =>
    to > from ? sum(pitches.slice(from + 1, to + 1)) : -sum(pitches.slice(to, from));
  const distanceTo = (to) => Math.abs(offsetAt(to) - offset);
  return pitches.reduce((best, _, to) => (distanceTo(to) < distanceTo(best) ? to : best), from);
}

/** How far a row steps aside while another is dragged past it. */
export function shiftOf(seat, { from, to, pitches }) {
  if (seat > from && seat <= to) return -pitches[from];
  return seat < from && seat >= to ? pitches[from] : 0;
}
