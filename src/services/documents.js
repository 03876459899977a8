import {getDocumentAsync} from 'expo-document-picker';
import {File, FileMode, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import {createId} from '../utils/ids';

const getTemporaryFile = () => new File(Paths.cache, `${createId()}.tmp`);

function deleteFile(file) {
  if (file.exists) {
    file.delete();
  }
}

function runWithHandle(file, mode, action) {
  const handle = file.open(mode);
  try {
    return action(handle);
  } finally {
    handle.close();
  }
}

function wrapCopy(name, file) {
  return {
    name,
    size: file.size,
    async readBytes(offset, length) {
      if (length === 0) {
        return new Uint8Array();
      }
      return runWithHandle(file, FileMode.ReadOnly, handle => {
        handle.offset = offset;
        return handle.readBytes(length);
      });
    },
    release: () => deleteFile(file),
  };
}

/** Copies `assets` to the cache directory, because a content URI may not allow random access. */
async function copyAssets(assets) {
  const copies = assets.map(getTemporaryFile);
  try {
    for (const [index, {uri}] of assets.entries()) {
      await new File(uri).copy(copies[index]);
    }
  } catch (error) {
    copies.forEach(deleteFile);
    throw error;
  }
  return copies;
}

/**
 * Opens the system's file picker. Resolves to the chosen `{name, size, readBytes, release}`
 * files, which are none if the user cancels.
 */
export async function pickFiles() {
  // Android's picker copies on the main thread, which a large backup would block for too long.
  const copyToCacheDirectory = Platform.OS !== 'android';
  // No type filter, because Android providers report Markdown under various MIME types.
  const result = await getDocumentAsync({multiple: true, copyToCacheDirectory});
  const assets = result.assets ?? [];
  const copies = copyToCacheDirectory
    ? assets.map(({uri}) => new File(uri))
    : await copyAssets(assets);
  return assets.map(({name}, index) => wrapCopy(name, copies[index]));
}

/** Phones receive files through the picker only. */
export const subscribeToDrops = () => () => {};

/** Collects a file that is too large for memory. `close()` resolves to it, for `shareFiles`. */
export function createFileWriter({name, mimeType}) {
  const file = getTemporaryFile();
  file.create();
  return {
    // On a full iOS disk a handle throws, whereas an appending `File.write` raises an NSException.
    appendBytes: bytes =>
      runWithHandle(file, FileMode.Append, handle => handle.writeBytes(bytes)),
    close: async () => ({name, mimeType, uri: file.uri}),
    discard: () => deleteFile(file),
  };
}
