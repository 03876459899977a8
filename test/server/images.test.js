import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, describe, test} from 'node:test';
import sharp from 'sharp';
import {MAX_IMAGE_BYTES, MAX_IMAGE_SIDE_PX} from '../../common/limits.js';
import {IMAGE_QUOTA_BYTES} from '../../server/images/files.js';
import {describeContract, startRealBackend} from './support/sync_backends.js';
import {
  buildEntry,
  createJpeg,
  deleteRecord,
  editRecord,
} from './support/sync_records.js';

const JPEG = await createJpeg().toBuffer();
const PERMANENT = {deletionReason: 'permanent'};

const formatError = ({status, body}) => `${status} ${body.error}`;

describeContract('/images/:id', backend => {
  test('an upload clears uploadRequired and makes devices pull the record', async () => {
    const user = await backend.signIn();
    const {image, response, cursor} = await user.pushNote();
    assert.equal(response.results.images[0].uploadRequired, true);
    assert.equal((await user.pullRecords()).images[0].uploadRequired, true);
    assert.equal((await user.downloadImage(image.id)).status, 404);

    assert.equal((await user.uploadImage(image.id, JPEG)).status, 204);

    const {images} = await user.pullRecords(cursor);
    assert.equal(images[0].uploadRequired, false);
    assert.deepEqual((await user.downloadImage(image.id)).body, JPEG);
  });

  test('a second upload succeeds and changes nothing', async () => {
    const user = await backend.signIn();
    const {image} = await user.pushNote();
    const otherJpeg = await createJpeg({background: 'red'}).toBuffer();

    const responses = await Promise.all(
      [JPEG, JPEG].map(body => user.uploadImage(image.id, body)),
    );
    responses.push(await user.uploadImage(image.id, otherJpeg));

    assert.deepEqual(
      responses.map(({status}) => status),
      [204, 204, 204],
    );
    assert.deepEqual((await user.downloadImage(image.id)).body, JPEG);
  });

  test('the bytes stay through a merge and a deletion', async () => {
    const user = await backend.signIn();
    const {note, image} = await user.pushNote();
    await user.uploadImage(image.id, JPEG);
    const upperEntry = buildEntry(note);
    const movedImage = editRecord(image, 'phone', {entryId: upperEntry.id});

    const {results} = await user.pushRecords({
      entries: [upperEntry],
      images: [movedImage],
    });
    await user.pushRecords({images: [deleteRecord(movedImage, 'phone')]});

    assert.equal(results.images[0].uploadRequired, false);
    assert.deepEqual((await user.downloadImage(image.id)).body, JPEG);
  });

  test('permanent deletion removes the bytes, and a late upload stores none', async () => {
    const user = await backend.signIn();
    const {image} = await user.pushNote();
    await user.uploadImage(image.id, JPEG);

    const {results} = await user.pushRecords({
      images: [deleteRecord(image, 'phone', PERMANENT)],
    });
    await user.uploadImage(image.id, JPEG);

    assert.equal(results.images[0].uploadRequired, false);
    assert.equal((await user.downloadImage(image.id)).status, 404);
  });

  test('refuses an invalid id, an unknown record, other data and excess size', async () => {
    const user = await backend.signIn();
    const {image} = await user.pushNote();
    const responses = [
      await user.uploadImage('photo.jpg', JPEG),
      await user.uploadImage(randomUUID(), JPEG),
      await user.uploadImage(image.id, await createJpeg().png().toBuffer()),
      await user.uploadImage(image.id, Buffer.alloc(0)),
      await user.uploadImage(image.id, Buffer.alloc(MAX_IMAGE_BYTES + 1)),
      await user.downloadImage(image.id),
    ];
    assert.deepEqual(responses.map(formatError), [
      '400 invalid_request',
      '404 not_found',
      '422 invalid_image',
      '422 invalid_image',
      '413 payload_too_large',
      '404 not_found',
    ]);
  });
});

describe('image validation and quota', () => {
  let backend;
  before(async () => (backend = await startRealBackend()));
  after(() => backend.close());

  test('refuses a truncated JPEG and one above 2048 px', async () => {
    const user = await backend.signIn();
    const {image} = await user.pushNote();
    const largest = await createJpeg({width: MAX_IMAGE_SIDE_PX}).toBuffer();
    const tooTall = await createJpeg({
      height: MAX_IMAGE_SIDE_PX + 1,
    }).toBuffer();

    for (const body of [largest.subarray(0, -100), tooTall]) {
      const response = await user.uploadImage(image.id, body);
      assert.equal(formatError(response), '422 invalid_image');
    }
    assert.equal((await user.uploadImage(image.id, largest)).status, 204);
  });

  test('strips EXIF and applies its orientation to the pixels', async () => {
    const user = await backend.signIn();
    const {image} = await user.pushNote();
    const photo = await createJpeg()
      .withMetadata({orientation: 6})
      .withExifMerge({
        IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'},
      })
      .toBuffer();
    assert.ok((await sharp(photo).metadata()).exif);

    await user.uploadImage(image.id, photo);

    const {body, headers} = await user.downloadImage(image.id);
    const {width, height, exif} = await sharp(body).metadata();
    assert.deepEqual([width, height, exif], [48, 64, undefined]);
    assert.equal(headers.get('content-type'), 'image/jpeg');
    assert.equal(headers.get('cache-control'), 'no-store');
  });

  test('refuses bytes above the quota until a permanent deletion frees some', async () => {
    const user = await backend.signIn();
    const [first, second] = [await user.pushNote(), await user.pushNote()];
    await backend.pool.query(
      'UPDATE users SET image_byte_count = $2 WHERE id = $1',
      [user.userId, IMAGE_QUOTA_BYTES - JPEG.length],
    );
    assert.equal((await user.uploadImage(first.image.id, JPEG)).status, 204);

    const response = await user.uploadImage(second.image.id, JPEG);
    assert.equal(formatError(response), '413 quota_exceeded');

    await user.pushRecords({
      images: [deleteRecord(first.image, 'a', PERMANENT)],
    });
    assert.equal((await user.uploadImage(second.image.id, JPEG)).status, 204);
  });
});
