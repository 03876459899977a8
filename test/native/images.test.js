import {randomUUID} from 'node:crypto';
import {setTimeout as waitRealTime} from 'node:timers/promises';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {File, Paths} from 'expo-file-system';
import {Linking, PixelRatio, StyleSheet} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import sharp from 'sharp';
import {MAX_IMAGE_BYTES} from '../../common/limits';
import {
  createNoisePhoto,
  createPhoto,
  createTransparentPng,
  describeImage,
  IMPORTED_PHOTO,
} from '../support/image_samples';
import {
  changeInput,
  getEntryInput,
  readRows,
  typeLines,
  typeText,
} from '../support/native_editor';
import {
  advanceTime,
  closeApp,
  pressButton,
  renderApp,
} from '../support/render_app';

const HIDDEN = {includeHiddenElements: true};

/** Draws the flattening view from its props, as react-native-view-shot draws it on a device. */
async function captureView() {
  const {source} = screen.getByTestId('flattening-image', HIDDEN).props;
  const {backgroundColor, width, height} = StyleSheet.flatten(
    screen.getByTestId('flattening-view', HIDDEN).props.style,
  );
  const file = new File(Paths.cache, `${randomUUID()}.png`);
  await sharp(new File(source[0].uri).path)
    .resize(width * PixelRatio.get(), height * PixelRatio.get())
    .flatten({background: backgroundColor})
    .toFile(file.path);
  return file;
}

async function createAsset(bytes) {
  const file = new File(Paths.cache, randomUUID());
  file.write(bytes);
  const {
    format = 'jpeg',
    width = 0,
    height = 0,
  } = await sharp(file.path)
    .metadata()
    .catch(() => ({}));
  return {uri: file.uri, type: `image/${format}`, width, height};
}

let store;

beforeEach(async () => {
  store = await renderApp({imageCapture: {captureView}});
});

async function attachImages(buffers) {
  const assets = await Promise.all(buffers.map(createAsset));
  launchImageLibrary.mockResolvedValueOnce({assets});
  await pressButton('Attach image');
  let displayedImage;
  while (store.toasts.toast?.message.startsWith('Adding')) {
    const image = screen.queryByTestId('flattening-image', HIDDEN);
    if (image && image !== displayedImage) {
      displayedImage = image;
      image.props.onDisplay();
    }
    await act(() => waitRealTime(10));
  }
  await advanceTime(300);
}

async function readStoredFiles() {
  const {imageFiles} = store.repository;
  return Promise.all((await imageFiles.listImages()).map(imageFiles.readImage));
}

test('a photo is stored upright and without location data, and no temporary file remains', async () => {
  await attachImages([await createPhoto({orientation: 5})]);
  const [bytes] = await readStoredFiles();
  expect(await describeImage(bytes)).toEqual(IMPORTED_PHOTO);
  expect(Paths.cache.list()).toEqual([]);
});

test('a transparent PNG is flattened onto white', async () => {
  await attachImages([await createTransparentPng()]);
  const [bytes] = await readStoredFiles();
  expect(await describeImage(bytes)).toEqual({
    ...IMPORTED_PHOTO,
    colors: ['red', 'white', 'white', 'black'],
  });
  expect(Paths.cache.list()).toEqual([]);
});

test('a large photo is reduced to 2048 px and 700 KB', async () => {
  await attachImages([await createNoisePhoto(2100, 700)]);
  const [bytes] = await readStoredFiles();
  expect(bytes.length).toBeLessThanOrEqual(MAX_IMAGE_BYTES);
  expect((await describeImage(bytes)).width).toBe(2048);
});

test('unusable files are reported, and the picker offers only the remaining capacity', async () => {
  await attachImages([
    Buffer.from('not an image'),
    await createPhoto({width: 5000, height: 1}),
    await createPhoto(),
  ]);
  expect(screen.getByText('2 files could not be read as images')).toBeVisible();
  expect(readRows()).toEqual([{time: '09:00', text: '', imageCount: 1}]);
  await pressButton('Attach image');
  expect(launchImageLibrary.mock.lastCall[0].selectionLimit).toBe(9);
});

test('full storage is reported and attaches nothing', async () => {
  jest
    .spyOn(store.repository.imageFiles, 'writeImage')
    .mockRejectedValue(new Error('ENOSPC'));
  await attachImages([await createPhoto()]);
  expect(screen.getByText(/1 image could not be saved/)).toBeVisible();
  expect(readRows()).toEqual([]);
});

test('denied permission offers a link to Settings', async () => {
  launchImageLibrary.mockResolvedValueOnce({errorCode: 'permission'});
  await pressButton('Attach image');
  expect(
    screen.getByText('Allow access to your photos to attach images'),
  ).toBeVisible();
  await pressButton('Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('an image survives a merge, removal with Undo and a restart', async () => {
  await typeLines(['upper']);
  await typeText('lower');
  await attachImages([await createPhoto()]);
  const {value} = getEntryInput().props;
  changeInput(value.replace('\nlower', 'lower'), value.lastIndexOf('\n'));
  await advanceTime();
  const expectedRows = [{time: '09:00', text: 'upper lower', imageCount: 1}];
  expect(readRows()).toEqual(expectedRows);

  await pressButton('Image 1 of 1');
  await pressButton('Remove image');
  expect(readRows()[0].imageCount).toBe(0);
  await pressButton('Undo');

  await closeApp();
  await renderApp();
  fireEvent.press(screen.getByText('upper lower'));
  await advanceTime(500);
  expect(readRows()).toEqual(expectedRows);
});
