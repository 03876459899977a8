import {act, fireEvent, screen, within} from '@testing-library/react-native';
import Clipboard from '@react-native-clipboard/clipboard';
import {Asset} from 'expo-asset';
import {File, Paths} from 'expo-file-system';
import {Children} from 'react';
import {PixelRatio, Platform, View} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {getCountry} from 'react-native-localize';
import {mockShareSheet} from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {MAX_IMAGE_BYTES} from '../../common/limits';
import {THEMES} from '../../common/themes';
import {buildSession} from '../fakes/account_services';
import {createMemoryLinks} from '../fakes/memory_links';
import {buildEntries, buildImage} from '../support/records';
import {
  advanceTime,
  pressButton,
  renderApp,
  seedRecords,
} from '../support/render_app';

const ROW_HEIGHT = 900;
const DATE = 'Thursday, 7 January 2027';

// The test renderer lays nothing out, so every row of an image gets the same height.
Object.defineProperty(View.prototype, 'children', {
  get() {
    return Children.toArray(this.props.children).map((_, index) => ({
      offsetTop: index * ROW_HEIGHT,
      offsetHeight: ROW_HEIGHT,
    }));
  },
});

beforeEach(() => {
  jest.clearAllMocks();
  const fontFile = new File(Paths.document, 'font.ttf');
  fontFile.write('font');
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({downloadAsync: async () => ({localUri: fontFile.uri})});
});

async function openSheet(texts, {hasPhoto, services} = {}) {
  const entries = buildEntries(texts);
  await seedRecords({
    entries,
    images: hasPhoto ? [buildImage(entries[0])] : [],
  });
  const store = await renderApp(services);
  act(() => store.exporter.openSheet({noteId: entries[0].noteId}));
  await advanceTime(100);
  await screen.findByTestId('export-preview');
  return store;
}

// React commits between `act` scopes, and each step of an export waits for a commit.
async function advanceSteps() {
  for (let index = 0; index < 12; index++) {
    await advanceTime(100);
  }
}

async function submitExport(label) {
  await pressButton(label);
  await advanceSteps();
}

const getSharedFiles = () =>
  mockShareSheet.mock.lastCall[0].urls.map(url => new File(url));
const listTemporaryFiles = () =>
  Paths.cache.list().filter(item => item instanceof File);

test('shares short text as a message, then closes', async () => {
  await openSheet(['Standup', 'Done']);
  await pressButton('Text', 'radio');
  await submitExport('Share text');
  expect(mockShareSheet).toHaveBeenCalledWith({
    message: `${DATE}\n09:00  Standup\n09:01  Done`,
  });
  expect(screen.queryByTestId('export-submit')).toBeNull();
});

test('shares long text as a file', async () => {
  await openSheet(['Log', ...Array(3).fill('x'.repeat(10_000))]);
  await pressButton('Text', 'radio');
  await submitExport('Share text');
  const [file] = getSharedFiles();
  expect(file.name).toBe('Log.txt');
  expect((await file.text()).match(/x/g)).toHaveLength(30_000);
});

test('converts a self-contained page in the theme and paper of the device', async () => {
  const store = await openSheet(['Visit: 1/2 #knee'], {hasPhoto: true});
  act(() => store.settings.updateValues({theme: 'dark'}));
  await pressButton('Include timestamps', 'switch');
  getCountry.mockReturnValueOnce('US');
  await submitExport('Share PDF');

  const [{html, ...options}] = generatePDF.mock.lastCall;
  expect(options).toMatchObject({
    width: 612,
    height: 792,
    bgColor: THEMES.dark.background,
    shouldPrintBackgrounds: true,
  });
  expect(html).toContain(DATE);
  expect(html).toMatch(
    /data:font\/ttf;base64,.*src="data:image\/jpeg;base64,/s,
  );
  expect(html).not.toMatch(/09:00|file:/);
  expect(html.includes('@page')).toBe(Platform.OS === 'android');
  expect(getSharedFiles().map(file => file.name)).toEqual([
    'Visit 1 2 knee.pdf',
  ]);
  expect(mockShareSheet.mock.lastCall[0]).toMatchObject({
    url: getSharedFiles()[0].uri,
    type: 'application/pdf',
  });
  expect([store.settings.includeTsPdf, store.settings.includeTsText]).toEqual([
    false,
    true,
  ]);
});

test('splits a very long PDF into files that each start with a date', async () => {
  const store = await openSheet(['Journal']);
  const [{id: noteId}] = store.noteList.notes;
  await pressButton('Close');
  const entries = buildEntries(
    Array(35).fill({text: 'é'.repeat(10_000), images: []}),
    {noteId},
  );
  act(() =>
    store.exporter.openSheet({title: '#log', loadEntries: async () => entries}),
  );
  await submitExport('Share PDF');

  const files = getSharedFiles();
  const contents = await Promise.all(files.map(file => file.text()));
  expect(files.map(file => file.name)).toEqual([
    'log (1 of 2).pdf',
    'log (2 of 2).pdf',
  ]);
  expect(contents.every(html => html.includes(DATE))).toBe(true);
  expect(contents.join('').split('é')).toHaveLength(350_001);
});

test('keeps each page of photos within the data URL limit of the Android WebView', async () => {
  const store = await renderApp();
  const localPath = await store.repository.imageFiles.writeImage(
    'photo',
    new Uint8Array(MAX_IMAGE_BYTES),
  );
  const entries = buildEntries(Array(20).fill('Slide')).map(entry => ({
    ...entry,
    images: [buildImage(entry, {localPath, bytes: MAX_IMAGE_BYTES})],
  }));
  act(() =>
    store.exporter.openSheet({title: '#log', loadEntries: async () => entries}),
  );
  await advanceTime(100);
  await submitExport('Share PDF');

  const urlLengths = getSharedFiles().map(file => (file.size * 4) / 3);
  expect(urlLengths.map(length => length < 20 * 2 ** 20)).toEqual(
    Platform.OS === 'android' ? [true, true] : [false],
  );
});

test('stays open without a message when the share sheet is cancelled', async () => {
  await openSheet(['Standup']);
  mockShareSheet.mockResolvedValueOnce({success: false});
  await submitExport('Share PDF');
  expect(mockShareSheet).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('toast')).toBeNull();
  expect(screen.getByTestId('export-submit')).toBeEnabled();
});

test('opens one share sheet for a double tap', async () => {
  await openSheet(['Standup']);
  await pressButton('Text', 'radio');
  fireEvent.press(screen.getByTestId('export-submit'));
  fireEvent.press(screen.getByTestId('export-submit'));
  await advanceSteps();
  expect(mockShareSheet).toHaveBeenCalledTimes(1);
});

test('reports a conversion that never settles, and succeeds on the next try', async () => {
  await openSheet(['Standup']);
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  await submitExport('Share PDF');
  await advanceTime(45_000);
  expect(screen.getByTestId('toast')).toHaveTextContent(
    'Export failed, try again',
  );
  await submitExport('Share PDF');
  expect(getSharedFiles()).toHaveLength(1);
});

test('waits for a cancelled conversion before the next, and deletes its file', async () => {
  await openSheet(['Standup']);
  fireEvent.press(screen.getByTestId('export-submit'));
  await advanceTime(50);
  fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));
  await submitExport('Share PDF');
  expect(generatePDF).toHaveBeenCalledTimes(2);
  expect(mockShareSheet).toHaveBeenCalledTimes(1);
  expect(listTemporaryFiles()).toEqual([]);
});

test('captures images at 2x after their photos load, each with its date', async () => {
  await openSheet(['one', 'two', 'three'], {hasPhoto: true});
  const hidden = {includeHiddenElements: true};
  const getPage = () => screen.getByTestId('export-image-page', hidden);
  await pressButton('Image', 'radio');
  await submitExport('Share image');
  const readPageTexts = () =>
    ['one', 'two', 'three', DATE].filter(text =>
      within(getPage()).queryByText(text, hidden),
    );

  expect(captureRef).not.toHaveBeenCalled();
  expect(readPageTexts()).toEqual(['one', 'two', DATE]);
  expect(getPage()).toHaveStyle({
    width: 1080 / PixelRatio.get(),
    backgroundColor: THEMES.light.background,
  });
  mockShareSheet.mockResolvedValueOnce({success: false});
  fireEvent(within(getPage()).getByTestId('export-photo', hidden), 'load', {
    nativeEvent: {},
  });
  await advanceSteps();

  expect(readPageTexts()).toEqual(['three', DATE]);
  expect(captureRef.mock.lastCall[1]).toMatchObject({useRenderInContext: true});
  expect(getSharedFiles().map(file => file.name)).toEqual([
    'one (1 of 2).png',
    'one (2 of 2).png',
  ]);
});

test('shares a link, then copies and revokes it in Settings', async () => {
  const server = createMemoryLinks();
  jest.spyOn(globalThis, 'fetch').mockImplementation(server.fetch);
  const store = await openSheet(['Minutes'], {
    services: {config: {apiUrl: 'https://minuted.example'}},
  });
  await act(() => store.account.startSession(buildSession()));
  await pressButton('Link', 'radio');
  await submitExport('Create link');
  const [{url}] = server.links;
  expect(mockShareSheet).toHaveBeenCalledWith({message: url});

  await pressButton('Settings');
  await pressButton(/Share links/);
  await pressButton('Copy link');
  expect(Clipboard.setString).toHaveBeenCalledWith(url);
  await pressButton('Revoke');
  await pressButton('Revoke link');
  expect(server.links).toEqual([]);
  expect(screen.getByText('No share links')).toBeVisible();
});
