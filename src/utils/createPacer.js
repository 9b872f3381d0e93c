const TURN_MS = 16;

export const nextTurn = () =>
  new Promise((resume) => {
    setTimeout(resume);
  });

/** Gives `await pause()`, for long work: once it has run for a frame, the screen gets a turn. */
export default function createPacer() {
  let turnStart = Date.now();
  return async function pause() {
    if (Date.now() - turnStart < TURN_MS) return;
    await nextTurn();
    turnStart = Date.now();
  };
}
