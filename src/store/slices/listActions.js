import { PAGE_SIZE } from '../../services/storage/collection';

/** What History and Templates can each do with their collection. */
export default function listActions(collection) {
  return {
    readMore: () => collection().readFirst(collection().contents().items.length + PAGE_SIZE),
    retryUnreadable: () => collection().retryUnreadable(),
    deleteDamaged: () => collection().removeDamaged(),
  };
}
