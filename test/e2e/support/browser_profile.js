import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {chromium} from '@playwright/test';
import {DESKTOP, LAUNCH_OPTIONS} from '../../support/chromium.js';
import {expect, openApp} from './app.js';
import {getEntryInput} from './editor.js';

/** Runs `action(launchBrowser)` on a profile that is stored on disk, unlike a test context. */
export async function withBrowserProfile(baseURL, action) {
  const profileDirectory = await fs.mkdtemp(
    path.join(os.tmpdir(), 'minuted-profile-'),
  );
  let context;
  async function launchBrowser(options) {
    context = await chromium.launchPersistentContext(profileDirectory, {
      ...LAUNCH_OPTIONS,
      ...DESKTOP,
      baseURL,
      ...options,
    });
    return context.pages()[0];
  }
  try {
    return await action(launchBrowser);
  } finally {
    await context?.close();
    await fs.rm(profileDirectory, {recursive: true, maxRetries: 5});
  }
}

/** Returns a function that sends SIGKILL to every process of the browser that shows `page`. */
async function createBrowserKiller(page) {
  const session = await page.context().browser().newBrowserCDPSession();
  const {processInfo} = await session.send('SystemInfo.getProcessInfo');
  const {id: processGroupId} = processInfo.find(({type}) => type === 'browser');
  return () => {
    process.kill(-processGroupId, 'SIGKILL');
    return page.context().waitForEvent('close');
  };
}

async function readStoredState(page) {
  const [[check], entries] = await page.evaluate(() =>
    globalThis.minuted.store.repository.database.executeBatch([
      {sql: 'PRAGMA integrity_check'},
      {sql: 'SELECT text FROM entries WHERE isVisible ORDER BY sortKey'},
    ]),
  );
  return {
    integrity: check.integrity_check,
    text: entries.map(({text}) => text).join(''),
  };
}

/**
 * Types for each of `typingDurationsMs`, kills the browser and relaunches it. Asserts that the
 * database is intact and holds a prefix of what was typed. Resolves, per kill, to how long
 * before it the oldest lost keystroke was typed, in milliseconds, and to `storedLength`.
 */
export function killBrowserWhileTyping(baseURL, typingDurationsMs) {
  return withBrowserProfile(baseURL, async launchBrowser => {
    const lossWindowsMs = [];
    let storedText = '';
    let keystrokes = [];
    let killTime;
    for (const durationMs of [...typingDurationsMs, null]) {
      const page = await launchBrowser({serviceWorkers: 'block'});
      await openApp(page, '/continue');
      const {integrity, text} = await readStoredState(page);
      const savedCount = Math.max(0, text.length - storedText.length);
      const savedKeys = keystrokes.slice(0, savedCount).map(({key}) => key);
      expect(integrity).toBe('ok');
      expect(text).toBe(storedText + savedKeys.join(''));
      if (killTime) {
        lossWindowsMs.push(
          killTime - (keystrokes[savedCount]?.time ?? killTime),
        );
      }
      storedText = text;
      keystrokes = [];
      if (durationMs === null) {
        break;
      }
      const killBrowser = await createBrowserKiller(page);
      await expect(getEntryInput(page)).toBeFocused();
      for (
        const endTime = performance.now() + durationMs;
        performance.now() < endTime;
      ) {
        const key = (keystrokes.length % 36).toString(36);
        await page.keyboard.type(key === 'j' ? `\n${key}` : key, {delay: 20});
        keystrokes.push({key, time: performance.now()});
      }
      killTime = performance.now();
      await killBrowser();
    }
    return {lossWindowsMs, storedLength: storedText.length};
  });
}
