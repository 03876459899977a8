import {writeBackup} from '../../src/export/backup/write_backup';
import {prepareImport} from '../../src/export/import/prepare_import';
import {writeImport} from '../../src/export/import/write_import';
import {LongTask} from '../../src/utils/LongTask';

/** Builds what `services.documents.pickFiles` resolves to, from strings or bytes by file name. */
export function buildFiles(contentsByName) {
  return Object.entries(contentsByName).map(([name, content]) => {
    const bytes = new Uint8Array(Buffer.from(content));
    return {
      name,
      size: bytes.length,
      readBytes: async (offset, length) => bytes.slice(offset, offset + length),
      release() {},
    };
  });
}

export function previewImport(repository, contentsByName, options) {
  return prepareImport(buildFiles(contentsByName), {
    repository,
    task: new LongTask(),
    getTzOffsetMin: () => 0,
    ...options,
  });
}

/** Imports the files, and resolves to the preview's `source` and its non-zero `counts`. */
export async function importFiles(repository, contentsByName, options) {
  const {plan, source} = await previewImport(
    repository,
    contentsByName,
    options,
  );
  await writeImport(plan, {repository, task: new LongTask(), onWrite() {}});
  const counts = Object.entries(plan.counts).filter(([, count]) => count > 0);
  return {counts: Object.fromEntries(counts), source};
}

/** Resolves to the result of `writeBackup`, with the `bytes` of the file. */
export async function createBackup(repository, task = new LongTask()) {
  const chunks = [];
  const result = await writeBackup(
    repository,
    chunk => chunks.push(chunk),
    task,
  );
  return {...result, bytes: new Uint8Array(Buffer.concat(chunks))};
}
