import {MAX_IMAGES_PER_ENTRY} from '../../../common/limits';
import {compareImages} from '../../utils/sort_keys';
import {reviseRow} from './edit_builders';
import {createDraft, reviseEntry} from './entry_values';

function buildAttachment(editor, row, records) {
  const {window, noteId} = editor;
  const {getTimestamp} = editor.store.clock;
  const addRecords = ({id, images}) => ({
    images: [
      ...images,
      ...records.map(record => ({...record, entryId: id})),
    ].sort(compareImages),
  });
  if (row.entry.images.length + records.length <= MAX_IMAGES_PER_ENTRY) {
    return reviseRow(window, row, addRecords(row.entry), getTimestamp);
  }
  const [sortKey] = window.createSortKeysAt(window.getIndex(row) + 1, 1);
  const draft = createDraft(noteId, sortKey);
  return reviseEntry(draft, addRecords(draft), getTimestamp);
}

/**
 * Attaches the image records that `loadRecords({existingCount})` resolves to, to the entry that is
 * active now. If that is gone by then, the active one takes them; if it is full, a new one does.
 */
export async function attachImages(editor, loadRecords) {
  const {id, images} = editor.activeRow.entry;
  const records = await loadRecords({existingCount: images.length});
  if (records.length > 0) {
    const row = editor.window.getRow(id) ?? editor.activeRow;
    editor.undoToasts.dismissStepToast();
    editor.applyEdit({
      entries: [buildAttachment(editor, row, records)],
      caret: editor.caret,
    });
  }
}

export function removeImage(editor, {id, entryId}) {
  const row = editor.window.getRow(entryId);
  const images = row.entry.images.filter(image => image.id !== id);
  const {getTimestamp} = editor.store.clock;
  const step = editor.applyEdit({
    entries: [reviseRow(editor.window, row, {images}, getTimestamp)],
    caret: editor.caret,
    deletionReason: 'user',
  });
  editor.undoToasts.showStepToast('Image removed', step);
}
