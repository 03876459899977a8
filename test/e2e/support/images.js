import {describeImage} from '../../support/image_samples.js';
import {expect, getButton} from './app.js';

/** Chooses files with the contents `buffers` through the Attach image button. */
export async function attachImages(page, buffers) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Attach image').click();
  const chooser = await chooserPromise;
  await chooser.setFiles(
    buffers.map((buffer, index) => ({
      name: `photo${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}

/** Waits until the thumbnails have loaded files of `expectedWidths`, in page order. */
export function expectThumbnailWidths(page, expectedWidths) {
  const images = page.getByTestId('entry-image').locator('img');
  return expect
    .poll(() =>
      images.evaluateAll(elements => elements.map(image => image.naturalWidth)),
    )
    .toEqual(expectedWidths);
}

/** Returns `{record, byteCount, description}` for each stored image, oldest first. */
export async function readStoredImages(page) {
  const images = await page.evaluate(async () => {
    const {repository} = globalThis.minuted.store;
    await repository.flush();
    const records = await repository.database.executeQuery(
      'SELECT * FROM images WHERE deletedAt IS NULL ORDER BY createdAt, id',
    );
    return Promise.all(
      records.map(async record => ({
        record,
        bytes: await repository.imageFiles.readImage(record.localPath),
      })),
    );
  });
  return Promise.all(
    images.map(async ({record, bytes}) => ({
      record,
      byteCount: bytes.length,
      description: await describeImage(bytes),
    })),
  );
}
