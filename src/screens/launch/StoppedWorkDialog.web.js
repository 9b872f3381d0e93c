/**
 * After a reload in the middle of Back up, Restore or Rename: says that it stopped.
 */

import { useState } from 'react';
import ReportDialog from '../../components/dialogs/ReportDialog';
import { forgetUnfinishedWork, unfinishedWork } from '../../services/longWork.web';

const LINES = [
  'The page was reloaded before it had finished. A change in another tab can do that.',
  'Nothing was lost. Do it again to finish.',
];

export default function StoppedWorkDialog() {
  const [title, setTitle] = useState(unfinishedWork);
  const dismiss = () => {
    forgetUnfinishedWork();
    setTitle(null);
  };
  return title && <ReportDialog title={`${title} stopped`} lines={LINES} onClosed={dismiss} />;
}
