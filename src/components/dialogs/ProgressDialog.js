/**
 * Runs long work and shows its progress. It stays up until the work has stopped, so that nothing
 * else changes the games meanwhile: Cancel and Back only ask the work to stop.
 *
 * `run` gets `{ signal, onProgress(step, fraction), shown, clearScreen }`. `shown` resolves once the
 * dialog is in view. `clearScreen()` closes it early, and resolves once it has gone. `onResult` is
 * called after both have ended.
 */

import { useEffect, useRef, useState } from 'react';
import PropTypes from 'prop-types';
import { createStore } from 'zustand';
import Overlay from '../../design-system/components/Overlay';
import PushButton from '../../design-system/components/PushButton';
import { guardLongWork } from '../../services/longWork';
import { nextTurn } from '../../utils/createPacer';
import WorkProgress from './WorkProgress';

// Drawing it more often would take as long as the work.
const PROGRESS_EVERY_MS = 150;

/** The work starts at once, though the dialog can close only when it has finished opening. */
function startWork({ title, run, onResult }, onProgress) {
  const controller = new AbortController();
  let onShown;
  let closing;
  let drawnAt = 0;
  const shown = new Promise((resolve) => {
    onShown = resolve;
  });
  const work = {
    signal: controller.signal,
    shown,
    onProgress(step, fraction) {
      if (Math.abs(Date.now() - drawnAt) < PROGRESS_EVERY_MS) return;
      drawnAt = Date.now();
      onProgress({ step, percent: Math.floor(fraction * 100) });
    },
    clearScreen() {
      closing ??= shown.then((close) => new Promise(close));
      return closing;
    },
  };
  guardLongWork(title, () => nextTurn().then(() => run(work))).then(async (result) => {
    await work.clearScreen();
    onResult(result);
  });
  return { onShown, abort: () => controller.abort() };
}

export default function ProgressDialog({ title, run, onResult }) {
  const [job] = useState({ title, run, onResult });
  const [progress] = useState(() => createStore(() => ({ step: 'Starting', percent: 0 })));
  const [isStopping, setIsStopping] = useState(false);
  const [isGone, setIsGone] = useState(false);
  const started = useRef(null);

  useEffect(() => {
    started.current = startWork(job, progress.setState);
    return started.current.abort;
  }, [job, progress]);

  const stop = () => {
    started.current.abort();
    setIsStopping(true);
  };

  if (isGone) return null;
  return (
    <Overlay
      kind="dialog"
      title={title}
      holdsInput
      onShown={(close) => started.current.onShown(close)}
      onLeave={stop}
      onClosed={() => setIsGone(true)}
    >
      {() => (
        <>
          <WorkProgress progress={progress} isStopping={isStopping} />
          <PushButton label="Cancel" kind="outline" onPress={stop} />
        </>
      )}
    </Overlay>
  );
}

ProgressDialog.propTypes = {
  title: PropTypes.string.isRequired,
  run: PropTypes.func.isRequired,
  onResult: PropTypes.func.isRequired,
};
