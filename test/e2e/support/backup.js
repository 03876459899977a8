import {CONTENT_STATEMENTS} from '../../support/database_content.js';
import {getButton} from './app.js';

/** On the Import screen, chooses `files`: paths, or `{name, mimeType, buffer}` objects. */
export async function chooseImportFiles(page, files) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose files').click();
  await (await chooserPromise).setFiles(files);
}

/** On the backup screen, creates a backup and resolves to its download. */
export async function downloadBackup(page) {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Back up now').click();
  return downloadPromise;
}

/** Resolves to the counts and SHA-256 digests of the live rows, and the digest of each image. */
export function readContentDigests(page) {
  return page.evaluate(async statements => {
    const {database, imageFiles} = globalThis.minuted.store.repository;
    const computeDigest = async bytes =>
      new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join();
    const tables = await database.executeBatch(statements);
    const imageDigests = [];
    for (const {localPath} of tables.flat().filter(row => row.localPath)) {
      imageDigests.push(
        await computeDigest(await imageFiles.readImage(localPath)),
      );
    }
    return {
      rowCounts: tables.map(rows => rows.length),
      rowDigest: await computeDigest(
        new TextEncoder().encode(JSON.stringify(tables)),
      ),
      imageDigests,
    };
  }, CONTENT_STATEMENTS);
}
