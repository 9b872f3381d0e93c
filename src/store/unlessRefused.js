import Refusal from '../game/Refusal';

/** Runs `action` and gives its result. A refused move is reported, and gives undefined. */
export default function unlessRefused(action, report) {
  try {
    return action();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    report(error.message);
    return undefined;
  }
}
