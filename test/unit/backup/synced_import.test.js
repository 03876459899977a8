import {MINUTE_MS} from '../../../common/time';
import {readDeletedItems} from '../../../src/database/deleted_items';
import {eraseItem} from '../../../src/stores/deleted/item_actions';
import {deleteNote} from '../../../src/stores/repository/note_deletion';
import {LongTask} from '../../../src/utils/LongTask';
import {createBackup, importFiles} from '../../support/import_files';
import {buildImageBytes} from '../../support/sync_device';
import {createSyncFixture} from '../../support/sync_fixture';

async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.syncAll();
  }
}

test('a note that is deleted for good leaves other devices, and a backup returns it to them', async () => {
  const {clock, phone, laptop, entries, noteId} = await createSyncFixture();
  const image = await phone.attachImage(entries[1]);
  const {bytes} = await createBackup(phone.repository);
  await syncInOrder(phone, laptop);

  await deleteNote(phone.repository, noteId);
  const [item] = await readDeletedItems(phone.database, {
    cutoffTime: 0,
    limit: 1,
  });
  await eraseItem(phone.repository, item, new LongTask());
  // Sync holds a deletion back during the undo window.
  clock.now += MINUTE_MS;
  await syncInOrder(phone, laptop);
  expect(await laptop.readRows('entries', "text <> ''")).toEqual([]);
  expect(await laptop.repository.imageFiles.listImages()).toEqual([]);

  await importFiles(phone.repository, {'backup.zip': bytes});
  await syncInOrder(phone, laptop);
  expect(await laptop.readTexts(noteId)).toEqual(['first', 'second']);
  expect(await laptop.repository.imageFiles.readImage(image.localPath)).toEqual(
    buildImageBytes(image.id),
  );
});

test('a file imported on two devices gives one note, which keeps later edits', async () => {
  const {phone, laptop} = await createSyncFixture();
  const files = {'2027-01-06.md': '- 09:00 draft\n- 10:00 lunch'};
  await importFiles(phone.repository, files);
  const [{id, noteId}] = await phone.readRows('entries', "text = 'draft'");
  await phone.updateRecord('entries', id, {text: 'draft, edited'});
  await importFiles(laptop.repository, files);
  await syncInOrder(phone, laptop, phone);
  for (const device of [phone, laptop]) {
    expect(await device.readTexts(noteId)).toEqual(['draft, edited', 'lunch']);
  }
});
