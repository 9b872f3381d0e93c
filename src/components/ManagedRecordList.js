/**
 * History's or Templates' list, with what keeps it tidy: deleting a record after asking, and a
 * line for records that are damaged or could not be read. `renderRow` gets `askToDelete(record)`.
 */

import { useState } from 'react';
import PropTypes from 'prop-types';
import ConfirmDialog from '../design-system/components/ConfirmDialog';
import PushButton from '../design-system/components/PushButton';
import SplitRow from '../design-system/components/SplitRow';
import { countOf } from '../game/words';
import { useAppState } from '../store/StoreContext';
import PagedRecordList from './PagedRecordList';

export default function ManagedRecordList({
  list,
  noun,
  empty,
  renderRow,
  deletionText,
  onDelete,
}) {
  const { damagedCount, unreadableCount } = useAppState((state) => state[list]);
  const { retryUnreadable, deleteDamaged } = useAppState((state) => state[`${list}Actions`]);
  const [deletion, setDeletion] = useState(null);

  const askToDelete = (record) =>
    setDeletion({
      title: `Delete this ${noun}?`,
      message: deletionText(record),
      onConfirm: () => onDelete(record.id),
    });
  const askToDeleteDamaged = () =>
    setDeletion({
      title: `Delete ${countOf(damagedCount, `damaged ${noun}`)}?`,
      message: 'This version of the app cannot open what is deleted. This cannot be undone.',
      onConfirm: deleteDamaged,
    });

  const header =
    damagedCount + unreadableCount > 0 ? (
      <>
        {damagedCount > 0 && (
          <SplitRow label={`${countOf(damagedCount, `saved ${noun}`)} could not be read`}>
            <PushButton
              label="Delete"
              testID="delete-damaged"
              kind="dangerLink"
              onPress={askToDeleteDamaged}
            />
          </SplitRow>
        )}
        {unreadableCount > 0 && (
          <SplitRow label="The device could not read everything. Nothing was deleted.">
            <PushButton label="Try again" kind="link" onPress={retryUnreadable} />
          </SplitRow>
        )}
      </>
    ) : null;

  return (
    <>
      <PagedRecordList
        list={list}
        empty={empty}
        header={header}
        renderItem={({ item, index }) => renderRow(item, index, askToDelete)}
      />
      {deletion && (
        <ConfirmDialog {...deletion} confirmLabel="Delete" onClosed={() => setDeletion(null)} />
      )}
    </>
  );
}

ManagedRecordList.propTypes = {
  list: PropTypes.string.isRequired,
  noun: PropTypes.string.isRequired,
  empty: PropTypes.node.isRequired,
  renderRow: PropTypes.func.isRequired,
  deletionText: PropTypes.func.isRequired,
  onDelete: PropTypes.func.isRequired,
};
