import {getNoteTitle} from '../backup/format';
import {ImportPlan} from './ImportPlan';
import {readBackup} from './read_backup';
import {readStoredRows} from './stored_rows';

/** Returns the record that makes `image` displayed, given its stored `row`. */
function buildImageRecord(image, row) {
  if (!row) {
    return image;
  }
  // A live row only lacks its file, and stays with the entry that a merge moved it to.
  return row.deletedAt === null
    ? {...image, entryId: row.entryId, createdAt: row.createdAt}
    : {...image, updatedAt: Date.now()};
}

/** Compares the backup `file` with the database, and verifies each image that it would add. */
export async function planBackupImport(file, {repository, task}) {
  const {createdAt, notes, readImage} = await readBackup(file, task);
  const {database, imageFiles} = repository;
  const entries = notes.flatMap(note => note.entries);
  const images = entries.flatMap(entry => entry.images);

  task.startPhase(
    'Comparing with your notes',
    2 * entries.length + images.length,
    images.length > 0 ? 0.6 : 1,
  );
  const entryRows = await readStoredRows(database, 'entries', entries, task);
  const imageRows = await readStoredRows(database, 'images', images, task);
  const storedPaths = new Set(await imageFiles.listImages());
  const isDisplayed = row =>
    row?.deletedAt === null && storedPaths.has(row.localPath);
  const planImages = entry =>
    entry.images
      .filter(({id}) => !isDisplayed(imageRows.get(id)))
      .map(image => ({
        record: buildImageRecord(image, imageRows.get(image.id)),
        readBytes: () => readImage(image.id),
      }));

  const plan = new ImportPlan();
  for (const {entries: noteEntries, ...record} of notes) {
    const note = {record, title: getNoteTitle(noteEntries)};
    plan.startNote();
    await task.forEach(noteEntries, entry =>
      plan.addEntry(entry, entryRows.get(entry.id), {
        note,
        images: planImages(entry),
      }),
    );
  }

  task.startPhase('Checking images', plan.imageCount);
  for (const image of plan.changes.flatMap(change => change.images)) {
    await image.readBytes();
    await task.advance(1);
  }
  return {plan, source: {formats: ['backup'], createdAt}};
}
