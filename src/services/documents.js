import {getDocumentAsync} from 'expo-document-picker';
import {File, FileMode} from 'expo-file-system';

function wrapAsset({name, uri}) {
  const file = new File(uri);
  return {
    name,
    size: file.size,
    async readBytes(offset, length) {
      if (length === 0) {
        return new Uint8Array();
      }
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    /** Deletes the picker's copy in the cache directory. */
    release() {
      if (file.exists) {
        file.delete();
      }
    },
  };
}

/**
 * Opens the system's file picker. Resolves to the chosen `{name, size, readBytes, release}`
 * files, which are none if the user cancels.
 */
export async function pickFiles() {
  // No type filter, because Android providers report Markdown under various MIME types.
  const {assets} = await getDocumentAsync({
    multiple: true,
    copyToCacheDirectory: true,
  });
  return (assets ?? []).map(wrapAsset);
}

/** Phones receive files through the picker only. */
export const subscribeToDrops = () => () => {};
