/**
 * Each platform's share sheet.
 */

import { after } from './clock';
import { requireNoModal } from './modals';

export const shareSheet = { shared: [], isDismissed: false };

function present(message) {
  requireNoModal('The share sheet');
  if (!shareSheet.isDismissed) shareSheet.shared.push(message);
}

export const ShareModule = {
  share({ message }) {
    present(message);
    // Android answers as the sheet opens, whatever the user then does.
    return Promise.resolve({ action: 'sharedAction' });
  },
};

export const ActionSheetManager = {
  showShareActionSheetWithOptions({ message }, fail, done) {
    present(message);
    after(0, () => done(!shareSheet.isDismissed, null));
  },
};
