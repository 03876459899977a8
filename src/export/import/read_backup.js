import {sumBy} from 'es-toolkit/math/sumBy';
import {generateKeyBetween} from 'fractional-indexing';
import * as z from 'zod';
import {MAX_IMAGE_BYTES} from '../../../common/limits';
import {RECORD_SCHEMAS} from '../../../common/sync_schemas';
import {createDamageError, FileError} from '../backup/FileError';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getImagePath,
  JSON_PATH,
} from '../backup/format';
import {
  formatByteCount,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_JSON_BYTES,
} from '../backup/limits';
import {readZipDirectory, readZipMember} from '../backup/zip_reader';

const RECORD_FIELDS = {id: true, createdAt: true, updatedAt: true};

/** The editor cannot insert an entry beside a key that `fractional-indexing` rejects. */
function isValidSortKey(sortKey) {
  try {
    return Boolean(generateKeyBetween(null, sortKey));
  } catch {
    return false;
  }
}

const imageSchema = RECORD_SCHEMAS.images.pick({
  ...RECORD_FIELDS,
  width: true,
  height: true,
});
const entrySchema = RECORD_SCHEMAS.entries
  .pick({...RECORD_FIELDS, text: true, tzOffsetMin: true})
  .extend({
    sortKey: RECORD_SCHEMAS.entries.shape.sortKey.refine(isValidSortKey),
    images: z.array(imageSchema).default([]),
  });
// Entries are validated one at a time, between which other work can run.
const unparsedArray = z.custom(Array.isArray);
const noteSchema = RECORD_SCHEMAS.notes
  .pick(RECORD_FIELDS)
  .extend({entries: unparsedArray});
const backupSchema = noteSchema
  .pick({createdAt: true})
  .extend({version: z.int().positive(), notes: unparsedArray});

function parseRecord(schema, value, getLabel) {
  const {data, error} = schema.safeParse(value);
  if (error) {
    throw createDamageError(
      `${getLabel()} has an invalid ${error.issues[0].path.join('.') || 'value'}`,
    );
  }
  return data;
}

function checkSize(byteCount, limit, subject) {
  if (byteCount > limit) {
    throw new FileError(
      `${subject} ${formatByteCount(byteCount)}, which is over the limit of ${formatByteCount(limit)}.`,
    );
  }
}

const createForeignFileError = () =>
  new FileError(
    'This zip file is not a Minuted backup. If it holds text or Markdown files, unzip it and choose those.',
  );

async function readJson(file, member, task) {
  checkSize(
    member.size,
    MAX_BACKUP_JSON_BYTES,
    'The entries in this backup expand to',
  );
  task.startPhase('Reading', member.size, 0.25);
  const decoder = new TextDecoder();
  const parts = [];
  await readZipMember(file, member, bytes => {
    parts.push(decoder.decode(bytes, {stream: true}));
    return task.advance(bytes.length);
  });
  let json;
  try {
    // Emptying `parts` frees one copy of the text before the parse.
    json = JSON.parse(parts.splice(0).join(''));
  } catch {
    throw createDamageError(`${JSON_PATH} is not valid JSON`);
  }
  if (json?.format !== FORMAT_NAME) {
    throw createForeignFileError();
  }
  if (json.version > FORMAT_VERSION) {
    throw new FileError(
      'This backup was made by a newer version of Minuted. Update the app, then import it again.',
    );
  }
  return parseRecord(backupSchema, json, () => JSON_PATH);
}

async function parseNotes(values, task) {
  const ids = new Set();
  function registerId({id}) {
    if (ids.has(id)) {
      throw createDamageError(`the id ${id} is used twice`);
    }
    ids.add(id);
  }
  const notes = values.map((value, index) =>
    parseRecord(noteSchema, value, () => `note ${index + 1}`),
  );
  task.startPhase(
    'Reading',
    sumBy(notes, note => note.entries.length),
    0.4,
  );
  for (const [noteIndex, note] of notes.entries()) {
    registerId(note);
    await task.forEach(note.entries, (value, index) => {
      const entry = parseRecord(
        entrySchema,
        value,
        () => `entry ${index + 1} of note ${noteIndex + 1}`,
      );
      registerId(entry);
      entry.images.forEach(registerId);
      note.entries[index] = Object.assign(entry, {noteId: note.id});
    });
  }
  return notes;
}

/**
 * Validates the backup `file`. Resolves to its `createdAt`, its `notes` and `readImage(imageId)`,
 * which verifies and returns the bytes of one image.
 */
export async function readBackup(file, task) {
  checkSize(file.size, MAX_BACKUP_BYTES, 'This backup is');
  const members = await readZipDirectory(file);
  checkSize(
    sumBy([...members.values()], member => member.size),
    MAX_BACKUP_BYTES,
    'This backup expands to',
  );
  // Safari unzips downloads, and zipping that directory again adds its name to every path.
  const jsonPath = [...members.keys()].find(path =>
    `/${path}`.endsWith(`/${JSON_PATH}`),
  );
  if (!jsonPath) {
    throw createForeignFileError();
  }
  const {createdAt, notes} = await readJson(file, members.get(jsonPath), task);

  async function readImage(imageId) {
    const path = jsonPath.slice(0, -JSON_PATH.length) + getImagePath(imageId);
    const member = members.get(path);
    if (!member) {
      throw createDamageError(`${path} is missing`);
    }
    checkSize(member.size, MAX_IMAGE_BYTES, `${path} in this backup is`);
    const bytes = new Uint8Array(member.size);
    let offset = 0;
    await readZipMember(file, member, chunk => {
      bytes.set(chunk, offset);
      offset += chunk.length;
    });
    return bytes;
  }

  return {createdAt, notes: await parseNotes(notes, task), readImage};
}
