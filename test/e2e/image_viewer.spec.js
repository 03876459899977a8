import AxeBuilder from '@axe-core/playwright';
import {PHONE} from '../support/chromium.js';
import {createPhoto} from '../support/image_samples.js';
import {buildEntries, buildImage} from '../support/records.js';
import {expect, getButton, openAppWithRecords, test} from './support/app.js';
import {getEntryInput, openNewNote} from './support/editor.js';
import {attachImages, expectThumbnailWidths} from './support/images.js';
import {dragFinger} from './support/touch.js';

const WIDTHS = [100, 110, 120];

const getViewer = page => page.getByRole('dialog', {name: 'Image viewer'});

async function openSecondImage(page) {
  await openNewNote(page);
  await attachImages(
    page,
    await Promise.all(WIDTHS.map(width => createPhoto({width}))),
  );
  await getButton(page, 'Image 2 of 3').click();
  await expect(getViewer(page).locator('img')).toHaveJSProperty(
    'naturalWidth',
    110,
  );
}

test('the viewer is operated by keyboard and returns the focus', async ({
  page,
}) => {
  await openSecondImage(page);
  const {violations} = await new AxeBuilder({page})
    .include('[role="dialog"]')
    .analyze();
  expect(violations).toEqual([]);
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('ArrowRight');
  await expect(getViewer(page)).toHaveText('3 of 3');
  await getButton(page, 'Next image').press('Enter');
  await expect(getViewer(page)).toHaveText('1 of 3');
  await page.keyboard.press('Escape');
  await expect(getViewer(page)).toBeHidden();
  await expect(getEntryInput(page)).toBeFocused();

  await getButton(page, 'Image 2 of 3').press('Enter');
  await getButton(getViewer(page), 'Close').press('Enter');
  await expect(getButton(page, 'Image 2 of 3')).toBeFocused();
});

test('a click beside the image closes the viewer, and a click on it does not', async ({
  page,
}) => {
  await openSecondImage(page);
  await page.mouse.click(640, 400);
  await page.keyboard.press('ArrowLeft');
  await expect(getViewer(page)).toHaveText('1 of 3');
  await page.mouse.click(200, 400);
  await expect(getViewer(page)).toBeHidden();
});

test('Undo returns a removed image to its position', async ({page}) => {
  await openSecondImage(page);
  await getButton(page, 'Remove image').click();
  await expectThumbnailWidths(page, [100, 120]);
  await getButton(page, 'Undo').click();
  await expectThumbnailWidths(page, WIDTHS);
  await page.reload();
  await expectThumbnailWidths(page, WIDTHS);
});

test('an image without a file says why it is not shown', async ({page}) => {
  const entries = buildEntries(['photos']);
  const images = [
    buildImage(entries[0], {localPath: null, createdAt: 1}),
    buildImage(entries[0]),
  ];
  await openAppWithRecords(
    page,
    {entries, images},
    `/notes/${entries[0].noteId}`,
  );
  await expect(page.getByTestId('entry-image')).toHaveText([
    'Not synced yet',
    'Can’t be shown',
  ]);
});

async function spreadFingers(page, {x, y}) {
  const session = await page.context().newCDPSession(page);
  for (let distance = 10; distance <= 150; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 10 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((sign, id) => ({id, x: x + sign * distance, y})),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test.describe('with touch', () => {
  test.use(PHONE);

  test('swipes change the image and close the viewer, unless it is zoomed', async ({
    page,
  }) => {
    const readImageWidth = async () =>
      (await getViewer(page).locator('img').boundingBox()).width;
    await openSecondImage(page);
    await dragFinger(page, {x: 300, y: 400}, {x: 100, y: 410});
    await expect(getViewer(page)).toHaveText('3 of 3');

    await spreadFingers(page, {x: 195, y: 422});
    await expect.poll(readImageWidth).toBeGreaterThan(240);
    await dragFinger(page, {x: 100, y: 400}, {x: 300, y: 410});
    await page.mouse.dblclick(195, 422);
    await expect.poll(readImageWidth).toBe(120);
    await expect(getViewer(page)).toHaveText('3 of 3');

    await dragFinger(page, {x: 200, y: 300}, {x: 210, y: 600});
    await expect(getViewer(page)).toBeHidden();
  });
});
