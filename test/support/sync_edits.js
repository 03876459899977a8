// A writer's actions in the sync property test. Every typed word and attached image is unique.
// `expected` holds those that no action has deliberately removed.
import {
  deleteNote,
  undoNoteDeletion,
} from '../../src/stores/repository/note_deletion';
import {createId} from '../../src/utils/ids';
import {createAdjacentSortKey} from '../../src/utils/sort_keys';
import {
  assignFields,
  createTombstoneFields,
  LIVE_FIELDS,
} from '../../src/utils/tombstones';
import {buildEntries} from './records';

export const splitWords = text => text.split(' ').filter(Boolean);

function createWord({expected}) {
  const word = `<${++expected.wordCount}>`;
  expected.words.add(word);
  return word;
}

function releaseContent({expected}, {entries = [], images = []}) {
  entries
    .flatMap(({text}) => splitWords(text))
    .forEach(word => expected.words.delete(word));
  images.forEach(({id}) => expected.imageIds.delete(id));
}

const setWords = (entry, words) => ({
  ...entry,
  ...LIVE_FIELDS,
  text: words.join(' '),
});

const saveEntries = ({device}, ...entries) =>
  device.repository.saveChanges({entries});

function saveTombstones(context, records, fields) {
  releaseContent(context, records);
  return context.device.repository.saveChanges(assignFields(records, fields));
}

/** Actions on `entry`, as the editor displayed it; a pull may have replaced it since. */
export const ENTRY_ACTIONS = {
  appendWord: (context, entry) =>
    saveEntries(
      context,
      setWords(entry, [...splitWords(entry.text), createWord(context)]),
    ),
  replaceWord(context, entry) {
    const [removedWord, ...words] = splitWords(entry.text);
    context.expected.words.delete(removedWord);
    return saveEntries(
      context,
      setWords(entry, [createWord(context), ...words]),
    );
  },
  splitEntry(context, entry) {
    const words = splitWords(entry.text);
    return saveEntries(context, setWords(entry, words.slice(0, 1)), {
      ...setWords(entry, words.slice(1)),
      id: createId(),
      sortKey: createAdjacentSortKey(entry.sortKey),
    });
  },
  mergeEntry({device}, entry) {
    const upper =
      device.displayedEntries[device.displayedEntries.indexOf(entry) - 1];
    return (
      upper?.noteId === entry.noteId &&
      device.repository.saveChanges({
        entries: [
          setWords(upper, splitWords(`${upper.text} ${entry.text}`)),
          {...entry, ...createTombstoneFields('merge')},
        ],
        images: entry.images.map(image => ({...image, entryId: upper.id})),
      })
    );
  },
  deleteEntry: (context, entry) =>
    saveTombstones(
      context,
      {entries: [entry], images: entry.images},
      createTombstoneFields('user'),
    ),
  async attachImage({device, expected}, entry) {
    expected.imageIds.add((await device.attachImage(entry)).id);
  },
  removeImage: (context, entry) =>
    saveTombstones(
      context,
      {images: entry.images.slice(0, 1)},
      createTombstoneFields('user'),
    ),
};

async function pickTombstone({device, pickItem}) {
  return pickItem(
    await device.readRows(
      'entries',
      "NOT isVisible AND deletionReason IN ('user', 'conflict')",
    ),
  );
}

export const NOTE_ACTIONS = {
  addEntry: context =>
    saveEntries(
      context,
      ...buildEntries([createWord(context)], {
        noteId: context.pickItem(context.noteIds),
      }),
    ),
  async deleteNote(context) {
    const {device, pickItem, noteIds} = context;
    device.deletedRecords = await deleteNote(
      device.repository,
      pickItem(noteIds),
    );
    releaseContent(context, device.deletedRecords);
  },
  async undoNoteDeletion({device}) {
    if (device.deletedRecords) {
      await undoNoteDeletion(device.repository, device.deletedRecords);
      device.deletedRecords = null;
    }
  },
  async restoreEntry(context) {
    const entry = await pickTombstone(context);
    return entry && saveEntries(context, {...entry, ...LIVE_FIELDS});
  },
  async deletePermanently(context) {
    const entry = await pickTombstone(context);
    if (entry) {
      const images = await context.device.readRows(
        'images',
        `entryId = '${entry.id}'`,
      );
      await saveTombstones(
        context,
        {entries: [entry], images},
        {
          ...createTombstoneFields('permanent'),
          text: '',
          conflictSourceId: null,
        },
      );
    }
  },
};
