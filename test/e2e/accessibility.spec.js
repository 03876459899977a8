import AxeBuilder from '@axe-core/playwright';
import {expect, openApp, test} from './support/app.js';

const TEXT_BY_PATH = {
  '/': 'Between tasks',
  '/continue': 'Today · Thursday, 7 January',
  '/search': '#action',
  '/tags/action': 'Alert when the pool',
  '/days/2027-01-07': 'Alert when the pool',
  '/settings': 'Your notes',
  '/settings/deleted': 'Nothing deleted',
  '/settings/backup': 'Back up',
  '/settings/import': 'Import',
  '/settings/links': 'Share links',
  '/upgrade': 'Yearly',
  '/sign-in': 'Sign in',
};

for (const [colorScheme, viewport] of [
  ['light', {width: 320, height: 640}],
  ['dark', {width: 1280, height: 800}],
]) {
  test.describe(`${colorScheme} theme at ${viewport.width} px`, () => {
    test.use({colorScheme, viewport});

    test('no screen has a serious accessibility violation', async ({page}) => {
      test.slow();
      await page.clock.setSystemTime('2027-01-07T12:00:00Z');
      await openApp(page, '/settings');
      await page.evaluate(() => globalThis.minuted.loadSampleNotes());
      for (const [path, text] of Object.entries(TEXT_BY_PATH)) {
        await openApp(page, path);
        await expect(
          page.getByText(text).filter({visible: true}).first(),
        ).toBeVisible();
        const {violations} = await new AxeBuilder({page}).analyze();
        expect
          .soft(
            violations
              .filter(({impact}) => ['serious', 'critical'].includes(impact))
              .map(({id, nodes}) => `${path}: ${id} in ${nodes[0].html}`),
          )
          .toEqual([]);
      }
    });
  });
}
