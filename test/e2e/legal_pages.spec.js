import {AxeBuilder} from '@axe-core/playwright';
import {expect, test} from './support/app.js';

for (const colorScheme of ['light', 'dark']) {
  test(`shows accessible terms and privacy pages at 320 px in ${colorScheme} mode`, async ({
    page,
  }) => {
    const consoleMessages = [];
    page.on('console', message => consoleMessages.push(message.text()));
    await page.emulateMedia({colorScheme});
    await page.setViewportSize({width: 320, height: 640});
    await page.goto('/terms');

    for (const [name, title] of [
      ['Privacy', 'Privacy policy'],
      ['Terms', 'Terms of use'],
    ]) {
      await page.getByRole('link', {name, exact: true}).click();
      await expect(page.getByRole('heading', {level: 1})).toHaveText(title);
      await expect(
        page.getByRole('link', {name: 'hello@minuted.example'}),
      ).toBeVisible();
      expect(
        await page.evaluate(() => document.documentElement.scrollWidth),
      ).toBe(320);
      const {violations} = await new AxeBuilder({page}).analyze();
      expect(violations).toEqual([]);
    }
    expect(consoleMessages).toEqual([]);
  });
}
