// Opens `NoteEditor`s on real SQLite without rendering. Importing this module gives each test
// fake timers that start at `BASE_TIME`.
import {formatClockTime} from '../../common/time';
import {readNoteEntries} from '../../src/database/entries';
import {NoteEditor} from '../../src/stores/editor/NoteEditor';
import {findPreviousBoundary} from '../../src/stores/editor/text_diff';
import {Toasts} from '../../src/stores/Toasts';
import {createId} from '../../src/utils/ids';
import {createMemoryDevice} from '../fakes/memory_device';
import {openSqliteConnection} from '../fakes/sqlite';
import {BASE_TIME, buildEntries, buildImage} from './records';

/** Returns the part of the root store that an editor uses, as a new app instance on `device`. */
export async function openStore(device = createMemoryDevice()) {
  const {repository} = await device.openRepository();
  return {
    device,
    repository,
    toasts: Toasts.create(),
    clock: {getTimestamp: () => ({createdAt: Date.now(), tzOffsetMin: 0})},
    services: {clipboard: {writeText: jest.fn()}},
  };
}

/** Stores a note. An item is as for `buildEntries`, with an optional `imageCount`. */
export async function saveNote(store, items) {
  const noteId = createId();
  const entries = buildEntries(items, {noteId});
  const images = entries.flatMap(entry =>
    Array.from({length: entry.imageCount ?? 0}, () => buildImage(entry)),
  );
  await store.repository.saveChanges({entries, images});
  return {noteId, entries, images};
}

export async function openEditor(store, options) {
  const editor = new NoteEditor(store, options);
  await editor.open();
  return editor;
}

export async function openNote(items, options) {
  const store = await openStore();
  const note = await saveNote(store, items);
  const editor = await openEditor(store, {noteId: note.noteId, ...options});
  return {...note, store, editor};
}

export const buildLines = count =>
  Array.from({length: count}, (_, index) => `line ${index}`);

export const getEntries = editor => editor.window.rows.map(row => row.entry);

export const getTexts = editor => getEntries(editor).map(({text}) => text);

/** Describes each line as `HH:mm text`, with `|` at the caret and `*` for each image. */
export function describePage(editor) {
  return getEntries(editor).map(entry => {
    const {entryId, end} = editor.caret;
    const text =
      entry.id === entryId
        ? `${entry.text.slice(0, end)}|${entry.text.slice(end)}`
        : entry.text;
    const images = '*'.repeat(entry.images.length);
    const time = entry.text + images ? `${formatClockTime(entry)} ` : '';
    return time + text + images;
  });
}

export function placeCaret(editor, rowIndex, start, end) {
  editor.moveCaret(editor.window.rows[rowIndex], start, end);
}

export const insertText = (editor, text) =>
  editor.replaceText({...editor.caret, text});

export function typeText(editor, text) {
  [...text].forEach(character => insertText(editor, character));
}

export function pressBackspace(editor) {
  const {end} = editor.caret;
  if (end === 0) {
    editor.mergeEntries(-1);
  } else {
    const start = findPreviousBoundary(editor.activeRow.entry.text, end);
    editor.replaceText({start, end, text: ''});
  }
}

export async function readStoredEntries({store, noteId}) {
  await store.repository.flush();
  return readNoteEntries(store.repository.database, noteId);
}

export const readStoredTexts = async editor =>
  (await readStoredEntries(editor)).map(({text}) => text);

beforeAll(() => openSqliteConnection());
beforeEach(() => jest.useFakeTimers({now: BASE_TIME}));
afterEach(() => jest.useRealTimers());
