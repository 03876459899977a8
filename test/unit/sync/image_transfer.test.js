import {createTombstoneFields} from '../../../src/utils/tombstones';
import {buildImageBytes} from '../../support/sync_device';
import {createSyncFixture} from '../../support/sync_fixture';

async function createImageFixture() {
  const fixture = await createSyncFixture();
  const image = await fixture.phone.attachImage(fixture.entries[1]);
  const readImageRow = async device =>
    (await device.readRows('images', `id = '${image.id}'`))[0];
  const deletePermanently = device =>
    device.updateRecord('images', image.id, createTombstoneFields('permanent'));
  return {...fixture, image, readImageRow, deletePermanently};
}

test('an image has no localPath on other devices until its bytes are uploaded', async () => {
  const {server, phone, laptop, image, readImageRow} =
    await createImageFixture();

  await phone.syncRecords();
  await laptop.syncAll();
  expect(await readImageRow(laptop)).toMatchObject({localPath: null});
  expect(JSON.stringify(server.requests)).not.toMatch(
    /localPath|remoteState|images\//,
  );

  await phone.transferImages('upload');
  await laptop.syncAll();
  const {localPath} = await readImageRow(laptop);
  expect(await laptop.repository.imageFiles.readImage(localPath)).toEqual(
    buildImageBytes(image.id),
  );
});

test('remoteState moves through failed and uploading to synced', async () => {
  const {server, phone, readImageRow, delayResponse} =
    await createImageFixture();
  const states = [];
  const recordState = async () =>
    states.push((await readImageRow(phone)).remoteState);
  await phone.syncRecords();
  await recordState();

  server.refusalStatus = 500;
  await phone.transferImages('upload').catch(recordState);
  server.refusalStatus = null;
  delayResponse('/images/', recordState);
  await phone.transferImages('upload');
  await recordState();

  expect(states).toEqual(['local', 'failed', 'uploading', 'synced']);
});

test('a merge on a device that lacks the bytes keeps the image attached', async () => {
  const {phone, laptop, image, noteId} = await createImageFixture();
  await phone.syncRecords();
  await laptop.syncRecords();
  const [upper, lower] = await laptop.readEntries(noteId);
  await laptop.repository.saveChanges({
    entries: [
      {...upper, text: 'first second'},
      {...lower, ...createTombstoneFields('merge')},
    ],
    images: [{...lower.images[0], entryId: upper.id}],
  });

  for (const device of [laptop, phone, laptop]) {
    await device.syncAll();
  }

  for (const device of [phone, laptop]) {
    expect(await device.readEntries(noteId)).toMatchObject([
      {text: 'first second', images: [{localPath: image.localPath}]},
    ]);
  }
});

test('an invalid or missing file blocks no other upload, and is listed until it is removed', async () => {
  const {account, phone, image, entries} = await createImageFixture();
  const {imageFiles} = phone.repository;
  const invalidImage = await phone.attachImage(entries[0]);
  const missingImage = await phone.attachImage(entries[0]);
  await imageFiles.writeImage(invalidImage.id, new Uint8Array(4));
  await imageFiles.removeImages([missingImage.localPath]);

  await phone.syncAll();

  expect([...account.data.imageFiles.keys()]).toEqual([image.id]);
  const {rejections} = await phone.readSummary();
  expect(rejections.map(({reason}) => reason).sort()).toEqual([
    'invalid_image',
    'unreadable_file',
  ]);

  for (const {id} of [invalidImage, missingImage]) {
    await phone.updateRecord('images', id, createTombstoneFields('user'));
  }
  await phone.syncAll();
  expect(await phone.readSummary()).toMatchObject({
    pendingCount: 0,
    rejectedCount: 0,
  });
});

test('bytes that the server has lost are uploaded again by a device that has them', async () => {
  const {account, phone, laptop, image, readImageRow} =
    await createImageFixture();
  await phone.syncAll();
  await laptop.syncRecords();
  account.data.imageFiles.clear();
  account.data.records.images.get(image.id).uploadRequired = true;

  for (const device of [laptop, laptop, phone, laptop]) {
    await device.syncAll();
  }

  expect(await readImageRow(laptop)).toMatchObject({
    localPath: image.localPath,
  });
});

test('permanent deletion removes the bytes from the server and other devices', async () => {
  const {account, phone, laptop, deletePermanently} =
    await createImageFixture();
  await phone.syncAll();
  await laptop.syncAll();
  expect(await laptop.repository.imageFiles.listImages()).toHaveLength(1);

  await deletePermanently(phone);
  await phone.syncAll();
  await laptop.syncAll();

  expect(account.data.imageFiles.size).toBe(0);
  expect(await laptop.repository.imageFiles.listImages()).toEqual([]);
});

test('a download leaves no file if the image is deleted permanently meanwhile', async () => {
  const {phone, laptop, deletePermanently, delayResponse} =
    await createImageFixture();
  await phone.syncAll();
  delayResponse('/images/', () => deletePermanently(laptop));

  await laptop.syncAll();

  expect(await laptop.repository.imageFiles.listImages()).toEqual([]);
});
