// Runs the production build, `dist/web`, from a static server that each test can stop.
import fs from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import {SERVER_PATH_PATTERN} from '../../common/api_paths.js';
import {expect, getButton, test as baseTest} from './support/app.js';
import {withBrowserProfile} from './support/browser_profile.js';
import {expectRowTexts, getEntryInput, typeLines} from './support/editor.js';

const WEB_DIRECTORY = path.resolve('dist/web');

const test = baseTest.extend({
  serviceWorkers: 'allow',
  async site({browserName: _browserName}, runTest) {
    const server = fastify({forceCloseConnections: true});
    const site = {version: 1, stop: () => server.close()};
    const script = await fs.readFile(
      path.join(WEB_DIRECTORY, 'service_worker.js'),
    );
    server.register(fastifyStatic, {root: WEB_DIRECTORY});
    server.get('/service_worker.js', (request, reply) =>
      reply.type('text/javascript').send(`${script}\n// ${site.version}`),
    );
    site.url = await server.listen({host: '127.0.0.1', port: 0});
    await runTest(site);
    await server.close();
  },
});

async function visitOnce(page, site) {
  await page.goto(site.url);
  await expect(getEntryInput(page)).toBeFocused();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

test('starts, saves, searches and exports with no network after one visit', async ({
  page,
  context,
  site,
}) => {
  await visitOnce(page, site);
  await page.close();
  await site.stop();
  await context.setOffline(true);

  const offlinePage = await context.newPage();
  await offlinePage.goto(site.url);
  await getButton(offlinePage, 'New note').click();
  const lines = Array.from({length: 200}, (_, index) => `n${index}`);
  await typeLines(offlinePage, lines);
  await offlinePage.reload();

  await getButton(offlinePage, 'Export').click();
  await offlinePage.getByRole('radio', {name: 'Text'}).click();
  const downloadPromise = offlinePage.waitForEvent('download');
  await offlinePage.getByTestId('export-submit').click();
  const text = await fs.readFile(await (await downloadPromise).path(), 'utf8');
  expect(text.match(/(?<=^\d\d:\d\d {2}).*/gm)).toEqual(lines);

  await offlinePage.goto(`${site.url}/search`);
  await offlinePage.getByTestId('search-input').fill('n199');
  await expect(offlinePage.getByTestId('result-row')).toHaveCount(1);
});

test('installs an update without interrupting typing', async ({page, site}) => {
  await visitOnce(page, site);
  const timeOrigin = await page.evaluate(() => performance.timeOrigin);
  await page.keyboard.type('before ');
  site.version++;
  await page.evaluate(async () => {
    globalThis.registration = await (
      await navigator.serviceWorker.ready
    ).update();
  });
  await page.waitForFunction(() => globalThis.registration.waiting);
  await page.keyboard.type('and after');
  await expectRowTexts(page, ['before and after']);
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(timeOrigin);
});

test('requests only its own files during free use', async ({
  page,
  context,
  site,
}) => {
  const requests = [];
  context.on('request', request => requests.push(request));
  await visitOnce(page, site);
  await typeLines(page, ['private #note']);
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', {name: 'Dark'}).click();
  await expect(page.getByTestId('note-row')).toBeVisible();
  const isFileRequest = request =>
    request.method() === 'GET' &&
    request.url().startsWith(site.url) &&
    !SERVER_PATH_PATTERN.test(new URL(request.url()).pathname);
  expect(requests.length).toBeGreaterThan(0);
  expect(
    requests
      .filter(request => !isFileRequest(request))
      .map(request => request.url()),
  ).toEqual([]);
});

test('is installable, with shortcuts that end with the cursor ready', ({
  site,
}) =>
  withBrowserProfile(site.url, async launchBrowser => {
    const page = await launchBrowser();
    await visitOnce(page, site);
    const session = await page.context().newCDPSession(page);
    expect(await session.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
    const [newNote, continueNote] = JSON.parse(
      (await session.send('Page.getAppManifest')).data,
    ).shortcuts;

    await page.keyboard.type('first');
    for (const [shortcut, expectedTexts] of [
      [continueNote, ['first', 'captured']],
      [newNote, ['captured']],
    ]) {
      await page.goto(shortcut.url);
      await expect(getEntryInput(page)).toBeFocused();
      await page.keyboard.type('captured');
      await expectRowTexts(page, expectedTexts);
    }
  }));
