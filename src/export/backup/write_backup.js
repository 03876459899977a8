import {sumBy} from 'es-toolkit/math/sumBy';
import {groupEntriesByDay} from '../../../common/days';
import {formatEntriesAsText} from '../../../common/note_text';
import {getDay} from '../../../common/time';
import {readBackupTotals} from '../../database/backup';
import {createFileName} from '../file_name';
import {collectNotes} from './collect_notes';
import {FileError} from './FileError';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getImagePath,
  getNoteTitle,
  JSON_PATH,
} from './format';
import {
  formatByteCount,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_JSON_BYTES,
} from './limits';
import {ZipWriter} from './ZipWriter';

// Writing this many image bytes takes about as long as writing one entry.
const IMAGE_BYTES_PER_ENTRY = 2000;

/** Refuses to write a backup that the import would refuse. */
function checkLimit(byteCount, limit, subject) {
  if (byteCount > limit) {
    throw new FileError(
      `One backup holds up to ${formatByteCount(limit)} of ${subject}, and yours come to ${formatByteCount(byteCount)}.`,
    );
  }
}

/** Adds the image files, and removes from `entries` the images that have no file on this device. */
async function writeImages(zip, entries, imageFiles, task) {
  const storedPaths = new Set(await imageFiles.listImages());
  for (const entry of entries) {
    entry.images = entry.images.filter(image =>
      storedPaths.has(image.localPath),
    );
    for (const image of entry.images) {
      zip.addBytes(
        getImagePath(image.id),
        await imageFiles.readImage(image.localPath),
      );
      await task.advance(1);
    }
  }
}

/** Returns a function that gives each note a path that is unique on case-insensitive disks. */
function createPathAllocator() {
  const useCounts = new Map();
  return function allocatePath({entries}) {
    const title = getNoteTitle(entries);
    const buildPath = suffix =>
      `notes/${createFileName(`${getDay(entries[0])} ${title}`, 'txt', suffix)}`;
    const countUse = path => {
      const key = path.normalize().toLowerCase();
      useCounts.set(key, (useCounts.get(key) ?? 0) + 1);
      return useCounts.get(key);
    };
    const useCount = countUse(buildPath(''));
    if (useCount === 1) {
      return buildPath('');
    }
    const path = buildPath(` (${useCount})`);
    return countUse(path) === 1 ? path : allocatePath({entries});
  };
}

async function writeTextFiles(zip, notes, task) {
  const allocatePath = createPathAllocator();
  for (const note of notes) {
    const file = zip.openText(allocatePath(note));
    for (const [index, {entries}] of groupEntriesByDay(
      note.entries,
    ).entries()) {
      const text = formatEntriesAsText(entries);
      file.write(`${index > 0 ? '\n' : ''}${text}\n`);
      await task.advance(entries.length);
    }
    file.close();
  }
}

const serializeEntry = entry =>
  JSON.stringify({
    id: entry.id,
    text: entry.text,
    createdAt: entry.createdAt,
    tzOffsetMin: entry.tzOffsetMin,
    sortKey: entry.sortKey,
    updatedAt: entry.updatedAt,
    images:
      entry.images.length > 0
        ? entry.images.map(image => ({...image, localPath: undefined}))
        : undefined,
  });

/** Serializes `object` up to the opening bracket of its last property, an empty array. */
const serializeOpening = object => JSON.stringify(object).slice(0, -2);

/** Writes one record per line, in steps. Resolves to the expanded size. */
async function writeJson(zip, notes, task) {
  const file = zip.openText(JSON_PATH);
  const writeElement = (json, index) =>
    file.write(`${index > 0 ? ',' : ''}\n${json}`);
  file.write(
    serializeOpening({
      format: FORMAT_NAME,
      version: FORMAT_VERSION,
      createdAt: Date.now(),
      notes: [],
    }),
  );
  for (const [noteIndex, note] of notes.entries()) {
    writeElement(serializeOpening({...note, entries: []}), noteIndex);
    await task.forEach(note.entries, (entry, index) =>
      writeElement(serializeEntry(entry), index),
    );
    file.write(']}');
  }
  file.write('\n]}\n');
  return file.close();
}

/**
 * Writes a backup of the displayed notes to `appendBytes`. Resolves to its `byteCount`, its
 * record counts, and what it lacks: `missingImageCount` and `hasUnsavedChanges`.
 */
export async function writeBackup(repository, appendBytes, task) {
  const hasUnsavedChanges = !(await repository.flush());
  const totals = await readBackupTotals(repository.database);
  checkLimit(totals.imageBytes, MAX_BACKUP_BYTES, 'notes and images');
  const imageShare =
    totals.imageBytes /
    (totals.imageBytes + (totals.entryCount + 1) * IMAGE_BYTES_PER_ENTRY);
  const readEnd = (1 - imageShare) / 3;

  task.startPhase('Reading your notes', totals.entryCount, readEnd);
  const notes = await collectNotes(repository, task);
  const entries = notes.flatMap(note => note.entries);
  const countImages = () => sumBy(entries, entry => entry.images.length);
  const attachedImageCount = countImages();
  let byteCount = 0;
  const zip = new ZipWriter(bytes => {
    byteCount += bytes.length;
    appendBytes(bytes);
  });

  task.startPhase('Adding images', attachedImageCount, readEnd + imageShare);
  await writeImages(zip, entries, repository.imageFiles, task);

  task.startPhase('Adding notes', 2 * entries.length);
  checkLimit(
    await writeJson(zip, notes, task),
    MAX_BACKUP_JSON_BYTES,
    'entries',
  );
  await writeTextFiles(zip, notes, task);
  zip.close();
  checkLimit(byteCount, MAX_BACKUP_BYTES, 'notes and images');

  return {
    hasUnsavedChanges,
    byteCount,
    noteCount: notes.length,
    entryCount: entries.length,
    imageCount: countImages(),
    missingImageCount: attachedImageCount - countImages(),
  };
}
