import { PAGE_SIZE } from '../../services/storage/collection';

export const skippedIn = (list) => list.damagedCount + list.unreadableCount;

/** What History and Templates can each do with their collection. */
export default function listActions(collection) {
  return {
    readMore: (count = PAGE_SIZE) =>
      collection().readFirst(collection().contents().items.length + count),
    retryUnreadable: () => collection().retrySkipped(),
    deleteDamaged: () => collection().removeDamaged(),
  };
}
