const FRAME_MS = 16;

export const nextTurn = () =>
  new Promise((resume) => {
    setTimeout(resume);
  });

/** Gives `await pause()`, for long work: once it has run for `turnMs`, the screen gets a turn. */
export default function createPacer(turnMs = FRAME_MS) {
  let turnStart = Date.now();
  return async function pause() {
    if (Date.now() - turnStart < turnMs) return;
    await nextTurn();
    turnStart = Date.now();
  };
}
