/**
 * What the app has to tell, whichever screen is up: the toasts, and that a change is not saved.
 */

import NotSavedNotice from './NotSavedNotice';
import ToastStack from './ToastStack';

export default function Notices() {
  return (
    <>
      <ToastStack />
      <NotSavedNotice />
    </>
  );
}
