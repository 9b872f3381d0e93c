import { PAGE_SIZE } from '../../services/storage/collection';

/** What History and Templates can each do with their collection. */
export default function listActions(collection) {
  return {
    readMore: (count = PAGE_SIZE) =>
      collection().readFirst(collection().contents().items.length + count),
    retryUnreadable: () => collection().retryUnreadable(),
    deleteDamaged: () => collection().removeDamaged(),
  };
}
