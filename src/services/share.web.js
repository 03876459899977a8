import {delay} from 'es-toolkit/promise/delay';

// Chromium drops downloads beyond ten in a burst, and Safari all but the last of one task.
const MAX_DOWNLOAD_COUNT = 10;
const DOWNLOAD_INTERVAL_MS = 200;
const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadFile(file) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

async function createArchive(files, name) {
  const {zipSync} = await import('fflate');
  const contents = {};
  for (const file of files) {
    contents[file.name] = new Uint8Array(await file.arrayBuffer());
  }
  return new File([zipSync(contents, {level: 0})], name, {
    type: 'application/zip',
  });
}

async function downloadFiles(files, archiveName) {
  if (files.length > MAX_DOWNLOAD_COUNT) {
    downloadFile(await createArchive(files, archiveName));
    return;
  }
  for (const [index, file] of files.entries()) {
    if (index > 0) {
      await delay(DOWNLOAD_INTERVAL_MS);
    }
    downloadFile(file);
  }
}

async function openShareSheet(data) {
  if (!navigator.canShare?.(data)) {
    return 'unavailable';
  }
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    if (error.name === 'AbortError') {
      return 'cancelled';
    }
    // The user activation has expired, or the browser refuses this file type, count or size.
    if (error.name === 'NotAllowedError') {
      return 'unavailable';
    }
    throw error;
  }
}

export const hasShareSheet = () => 'canShare' in navigator;

/**
 * Shares `files` (`{name, mimeType, content}`), or downloads them if the browser cannot; many
 * files download as the zip `archiveName`. Resolves to `shared`, `cancelled` or `downloaded`.
 */
export async function shareFiles(files, {archiveName, prefersDownload} = {}) {
  const browserFiles = files.map(
    ({name, mimeType, content}) => new File([content], name, {type: mimeType}),
  );
  const outcome = prefersDownload
    ? 'unavailable'
    : await openShareSheet({files: browserFiles});
  if (outcome !== 'unavailable') {
    return outcome;
  }
  await downloadFiles(browserFiles, archiveName);
  return 'downloaded';
}

/** Shares `text` as a message. Resolves to `shared`, `cancelled` or `unavailable`. */
export const shareText = text => openShareSheet({text});
