import {uniq} from 'es-toolkit/array/uniq';
import {sumBy} from 'es-toolkit/math/sumBy';
import {readRowsById} from '../../database/backup';

// Autosave waits for at most one transaction. A weight of 1 is a short entry.
const SHORT_BATCH_WEIGHT = 700;
// Takes about 40% less time per entry, because each commit rewrites many index pages.
const LONG_BATCH_WEIGHT = 3500;
const CHARACTERS_PER_WEIGHT = 200;
const IMAGE_WEIGHT = 70;

const getWeight = ({entries, images}) =>
  sumBy(entries, entry => 1 + entry.text.length / CHARACTERS_PER_WEIGHT) +
  images.length * IMAGE_WEIGHT;

function takeBatch(changes, startIndex, maxWeight) {
  let endIndex = startIndex;
  for (
    let weight = 0;
    endIndex < changes.length && weight < maxWeight;
    endIndex++
  ) {
    weight += getWeight(changes[endIndex]);
  }
  return changes.slice(startIndex, endIndex);
}

/** Writes the image files of `changes`, and resolves to a map from each image to its record. */
async function storeImageFiles(imageFiles, changes) {
  const storeImage = async (image, entryId) => {
    const bytes = await image.readBytes();
    const localPath = await imageFiles.writeImage(image.record.id, bytes);
    return [image, {entryId, ...image.record, bytes: bytes.length, localPath}];
  };
  return new Map(
    await Promise.all(
      changes.flatMap(({images, entryId}) =>
        images.map(image => storeImage(image, entryId)),
      ),
    ),
  );
}

/** Returns the records that create or revive the notes of `changes`. */
function buildNoteRecords(changes, noteRows) {
  return uniq(changes.map(change => change.note.record)).flatMap(record => {
    const row = noteRows.get(record.id);
    if (!row) {
      return [record];
    }
    return row.deletedAt === null
      ? []
      : [{id: row.id, createdAt: row.createdAt, updatedAt: Date.now()}];
  });
}

/** Writes `changes`, except those whose entry changed after the preview. Resolves to the written. */
async function writeBatch(repository, changes) {
  const {database, imageFiles} = repository;
  const imageRecords = await storeImageFiles(imageFiles, changes);
  const [noteRows, entryRows] = await Promise.all([
    readRowsById(
      database,
      'notes',
      uniq(changes.map(change => change.note.record.id)),
    ),
    readRowsById(
      database,
      'entries',
      changes.map(change => change.entryId),
    ),
  ]);
  const currentChanges = changes.filter(
    ({entryId, readVersionId}) =>
      entryRows.get(entryId)?.versionId === readVersionId &&
      !repository.isPending(entryId),
  );
  await repository.saveChanges(
    {
      notes: buildNoteRecords(currentChanges, noteRows),
      entries: currentChanges.flatMap(change => change.entries),
      images: currentChanges.flatMap(change =>
        change.images.map(image => imageRecords.get(image)),
      ),
    },
    {preserveUpdatedAt: true},
  );
  return currentChanges;
}

/**
 * Writes `plan` in short transactions, each of which leaves whole entries with their images.
 * `onWrite({entryCount, imageCount, noteCount})` receives the totals after each one. Transactions
 * are longer while `isIdle()` says that nobody is typing.
 */
export async function writeImport(
  plan,
  {repository, task, onWrite, isIdle = () => false},
) {
  const writtenNotes = new Set();
  let entryCount = 0;
  let imageCount = 0;
  let batch = [];
  task.startPhase('Importing', sumBy(plan.changes, getWeight));
  for (let index = 0; index < plan.changes.length; index += batch.length) {
    await task.advance(sumBy(batch, getWeight));
    batch = takeBatch(
      plan.changes,
      index,
      isIdle() ? LONG_BATCH_WEIGHT : SHORT_BATCH_WEIGHT,
    );
    for (const change of await writeBatch(repository, batch)) {
      writtenNotes.add(change.note);
      entryCount += Math.min(1, change.entries.length);
      imageCount += change.images.length;
    }
    onWrite({entryCount, imageCount, noteCount: writtenNotes.size});
  }
}
