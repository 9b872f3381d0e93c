/**
 * Runs long work and shows its progress. It stays up until the work has stopped, so that nothing
 * else changes the games meanwhile: Cancel and Back only ask the work to stop.
 *
 * `run` gets `{ signal, onProgress(step, fraction), clearScreen }`. `clearScreen()` closes the
 * dialog early, and resolves once it has gone. `onResult` is called after both have ended.
 */

import { useEffect, useRef, useState } from 'react';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import Overlay from '../../design-system/components/Overlay';
import ProgressBar from '../../design-system/components/ProgressBar';
import PushButton from '../../design-system/components/PushButton';
import SplitRow from '../../design-system/components/SplitRow';
import { guardLongWork } from '../../services/longWork';

export default function ProgressDialog({ title, run, onResult }) {
  const [controller] = useState(() => new AbortController());
  const [step, setStep] = useState('Starting');
  const [percent, setPercent] = useState(0);
  const [isStopping, setIsStopping] = useState(false);
  const [isGone, setIsGone] = useState(false);
  const closing = useRef(null);

  useEffect(() => () => controller.abort(), [controller]);

  const onProgress = (nextStep, fraction) => {
    setStep(nextStep);
    setPercent(Math.floor(fraction * 100));
  };

  const start = async (close) => {
    const clearScreen = () => {
      if (!closing.current) closing.current = new Promise(close);
      return closing.current;
    };
    const result = await guardLongWork(title, () =>
      run({ signal: controller.signal, onProgress, clearScreen }),
    );
    await clearScreen();
    onResult(result);
  };

  const stop = () => {
    controller.abort();
    setIsStopping(true);
  };

  if (isGone) return null;
  return (
    <Overlay
      kind="dialog"
      title={title}
      holdsInput
      onShown={start}
      onLeave={stop}
      onClosed={() => setIsGone(true)}
    >
      {() => (
        <>
          <SplitRow label={isStopping ? 'Stopping' : step} preset="body">
            <AppText preset="smallFigure">{`${percent}%`}</AppText>
          </SplitRow>
          <ProgressBar label={step} percent={percent} testID="work-progress" />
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
