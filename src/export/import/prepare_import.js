import {sum} from 'es-toolkit/math/sum';
import {
  createDamageError,
  FileError,
  runWithFileName,
} from '../backup/FileError';
import {hasZipSignature} from '../backup/zip_reader';
import {planBackupImport} from './plan_backup';
import {planTextImport} from './plan_text';

async function isBackupFile(file) {
  const isZip = await hasZipSignature(file);
  if (!isZip && /\.zip$/i.test(file.name)) {
    throw createDamageError(
      file.size === 0 ? 'it is empty' : 'it is not a zip file',
    );
  }
  return isZip;
}

function planBackup(files, options) {
  if (files.length > 1) {
    throw new FileError(
      'A backup is imported on its own. Choose just this file.',
    );
  }
  return planBackupImport(files[0], options);
}

/**
 * Reads `files` (`{name, size, readBytes}`) and writes nothing. Resolves to the `plan` for
 * `writeImport` and a description of the `source`; rejects with a `FileError` for a bad file.
 * `options` are `repository`, `task`, `getTzOffsetMin` and `includeTitles`.
 */
export async function prepareImport(files, options) {
  await options.repository.flush();
  for (const file of files) {
    if (await runWithFileName(file.name, () => isBackupFile(file))) {
      return runWithFileName(file.name, () => planBackup(files, options));
    }
    await options.task.advance(1);
  }
  const result = await planTextImport(files, options);
  if (sum(Object.values(result.plan.counts)) === 0) {
    throw files.length === 1
      ? new FileError('This file has no entries in it.', {
          fileName: files[0].name,
        })
      : new FileError('These files have no entries in them.');
  }
  return result;
}
