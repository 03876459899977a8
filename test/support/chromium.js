import fs from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  }
  return executablePath;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-quic'],
};

export const DESKTOP = {
  viewport: {width: 1280, height: 800},
  locale: 'en-GB',
  timezoneId: 'UTC',
};

export const PHONE = {
  ...DESKTOP,
  viewport: {width: 390, height: 844},
  hasTouch: true,
  isMobile: true,
};
