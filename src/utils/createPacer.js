const TURN_MS = 16;

/** Gives `await pause()`, for long work: once it has run for a frame, the screen gets a turn. */
export default function createPacer() {
  let turnStart = Date.now();
  return async function pause() {
    if (Date.now() - turnStart < TURN_MS) return;
    await new Promise((resume) => {
      setTimeout(resume);
    });
    turnStart = Date.now();
  };
}
