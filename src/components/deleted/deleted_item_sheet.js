import {useEffect, useState} from 'react';
import {Platform, View} from 'react-native';
import {formatCount} from '../../../common/plural';
import {readDeletedEntries} from '../../database/deleted_items';
import {AppText} from '../app_text';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {Button} from '../controls/button';
import {Sheet} from '../sheets/sheet';
import {useStore} from '../store_context';
import {EntryExcerpt} from './entry_excerpt';
import {describeItem, formatDaysLeft} from './labels';

const PAGE_SIZE = 20;

function getSheetTitle({kind, entryCount}) {
  if (kind === 'entries') {
    return entryCount === 1 ? 'Deleted entry' : 'Deleted entries';
  }
  return kind === 'note' ? 'Deleted note' : 'Edited in two places';
}

/** Returns `{entries}` or `{hasFailed}` once the first `limit` entries of `item` are read. */
function useDeletedEntries(item, limit) {
  const {repository} = useStore();
  const [state, setState] = useState(null);
  useEffect(() => {
    readDeletedEntries(repository.database, item, limit).then(
      entries => setState({entries}),
      () => setState({entries: [], hasFailed: true}),
    );
  }, [repository, item, limit]);
  return state;
}

/** Shows the entries of `item`, and restores it or, after a confirmation, deletes it for good. */
export function DeletedItemSheet({item, onClose}) {
  const {recentlyDeleted} = useStore();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [isConfirming, setIsConfirming] = useState(false);
  const state = useDeletedEntries(item, limit);
  if (!state) {
    return null;
  }
  const isConflict = item.kind === 'conflict';
  const currentText = state.entries[0]?.currentText;
  const closeAndRun = action => () => {
    onClose();
    action(item);
  };

  // The confirmation replaces the buttons, because iOS cannot present a modal while one closes.
  // The lower button stays mounted, which keeps the focus and makes a double press harmless.
  const footer = (
    <>
      {isConfirming && (
        <AppText role="alert" variant="strong" isCentered>
          This cannot be undone.
        </AppText>
      )}
      {isConfirming ? (
        <Button
          variant="danger"
          label="Delete for good"
          onPress={closeAndRun(recentlyDeleted.eraseItem)}
        />
      ) : (
        <Button
          label={currentText ? 'Keep both' : 'Restore'}
          onPress={closeAndRun(recentlyDeleted.restoreItem)}
        />
      )}
      {isConfirming ? (
        <Button
          variant="secondary"
          label="Cancel"
          onPress={() => setIsConfirming(false)}
        />
      ) : (
        <Button
          variant="secondary"
          label={isConflict ? 'Discard this version' : 'Delete for good'}
          onPress={() => setIsConfirming(true)}
        />
      )}
    </>
  );

  return (
    <Sheet title={getSheetTitle(item)} footer={footer} onClose={onClose}>
      <AppText variant="detail" color="secondaryText">
        {isConflict
          ? describeItem(item)
          : `${describeItem(item)} · ${formatDaysLeft(item)}`}
      </AppText>
      {state.hasFailed && (
        <AppText color="danger">
          The entries could not be read. Close this and try again.
        </AppText>
      )}
      {/* The tab stop lets a keyboard scroll the entries. */}
      <View tabIndex={Platform.select({web: 0})}>
        <EntryExcerpt entries={state.entries} />
      </View>
      {item.entryCount > limit && (
        <Button
          variant="plain"
          label={`Show ${formatCount(Math.min(limit, item.entryCount - limit), 'more entry', 'more entries')}`}
          onPress={() => setLimit(2 * limit)}
        />
      )}
      {Boolean(currentText) && (
        <CellGroup>
          <Cell
            label={currentText}
            description="The version that is in the note now"
          />
        </CellGroup>
      )}
    </Sheet>
  );
}
