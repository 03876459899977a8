import {fireEvent, screen} from '@testing-library/react-native';
import {mockPickFiles} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import {AccessibilityInfo} from 'react-native';
import {mockShareSheet} from 'react-native-share';
import {readNoteEntries} from '../../src/database/entries';
import {createId} from '../../src/utils/ids';
import {createTombstoneFields} from '../../src/utils/tombstones';
import {buildEntries, buildImage} from '../support/records';
import {pressButton, renderApp, seedRecords} from '../support/render_app';

let entries, image;

const readEntries = store =>
  readNoteEntries(store.repository.database, entries[0].noteId);

const getLastAnnouncement = () =>
  AccessibilityInfo.announceForAccessibility.mock.lastCall[0];

beforeEach(async () => {
  entries = buildEntries(['Standup', 'whiteboard']);
  image = buildImage(entries[1]);
  await seedRecords({entries, images: [image]});
});

test('shares a backup that brings back a note deleted for good', async () => {
  const store = await renderApp();
  await pressButton('Settings');
  await pressButton('Back up to a file');
  await pressButton('Back up now');
  await screen.findByText('Backup created');
  expect(getLastAnnouncement()).toContain('Backup created');
  const [{urls, type}] = mockShareSheet.mock.lastCall;
  const backupFile = new File(urls[0]);
  expect([backupFile.name, type]).toEqual([
    'Minuted backup 2027-01-07.zip',
    'application/zip',
  ]);

  await pressButton('Back');
  await pressButton('Back');
  fireEvent(await screen.findByText('Standup'), 'swipeableOpenStartDrag');
  await pressButton('Delete');
  await pressButton('Settings');
  await pressButton(/Recently deleted/);
  await pressButton(/Note with 2 entries and 1 image/);
  await pressButton('Delete for good');
  expect(screen.getByText('This cannot be undone.')).toBeOnTheScreen();
  await pressButton('Delete for good');
  await screen.findByText('Nothing deleted');
  expect(await store.repository.imageFiles.listImages()).toEqual([]);

  await pressButton('Back');
  await pressButton('Import');
  mockPickFiles({[backupFile.name]: await backupFile.bytes()});
  await pressButton('Choose files');
  await screen.findByText('2 entries and 1 image to import');
  expect(getLastAnnouncement()).toContain('to import');
  await pressButton('Import');
  await screen.findByText('Import complete');
  expect(getLastAnnouncement()).toContain('Import complete');
  expect(await readEntries(store)).toMatchObject([
    entries[0],
    {...entries[1], images: [image]},
  ]);
  expect(
    await store.repository.imageFiles.readImage(image.localPath),
  ).toHaveLength(image.bytes);
  expect(Paths.cache.list().map(({name}) => name)).toEqual(['exports']);
});

test('does not count a backup whose share sheet was dismissed', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Back up to a file');
  mockShareSheet.mockResolvedValueOnce({success: false});
  await pressButton('Back up now');
  expect(
    await screen.findByRole('button', {name: 'Back up now', busy: false}),
  ).toBeEnabled();
  expect(screen.getByText('Never')).toBeOnTheScreen();
});

test('stays on the first step if the picker is cancelled or a file is refused', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Import');
  await pressButton('Choose files');
  mockPickFiles({'empty.txt': ''});
  await pressButton('Choose files');
  expect(
    await screen.findByText('This file has no entries in it.'),
  ).toBeOnTheScreen();
  expect(getLastAnnouncement()).toContain('This file has no entries in it.');
});

test('leads from the conflict notice to both versions, and keeps both', async () => {
  await seedRecords({
    entries: [
      {
        ...entries[0],
        ...createTombstoneFields('conflict'),
        id: createId(),
        conflictSourceId: entries[0].id,
        text: 'Retro',
      },
    ],
  });
  const store = await renderApp();
  await pressButton(/1 entry was edited in two places/);
  await pressButton(/Other version from “Standup”/);
  await screen.findByText('The version that is in the note now');
  await pressButton('Keep both');
  await screen.findByText('1 entry restored');
  expect((await readEntries(store)).map(({text}) => text)).toEqual([
    'Standup',
    'Retro',
    'whiteboard',
  ]);
});
