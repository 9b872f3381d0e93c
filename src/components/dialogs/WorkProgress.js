/**
 * The step and the bar of long work. It follows its own store, so the dialog is not drawn again.
 */

import PropTypes from 'prop-types';
import { useStore } from 'zustand';
import AppText from '../../design-system/components/AppText';
import ProgressBar from '../../design-system/components/ProgressBar';
import SplitRow from '../../design-system/components/SplitRow';
import { storeShape } from '../recordShapes';

export default function WorkProgress({ progress, isStopping }) {
  const { step, percent } = useStore(progress);
  return (
    <>
      <SplitRow label={isStopping ? 'Stopping' : step} preset="body">
        <AppText preset="smallFigure">{`${percent}%`}</AppText>
      </SplitRow>
      <ProgressBar label={step} percent={percent} testID="work-progress" />
    </>
  );
}

WorkProgress.propTypes = { progress: storeShape.isRequired, isStopping: PropTypes.bool.isRequired };
