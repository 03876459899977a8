import {getDocumentAsync} from 'expo-document-picker';

const wrapAsset = ({file, uri}) => ({
  name: file.name,
  size: file.size,
  readBytes: async (offset, length) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  release: () => URL.revokeObjectURL(uri),
});

export async function pickFiles() {
  const {assets} = await getDocumentAsync({multiple: true, base64: false});
  return (assets ?? []).map(wrapAsset);
}

/** Calls `listener(files)` when files are dropped on the page. Returns the unsubscribe function. */
export function subscribeToDrops(listener) {
  const controller = new AbortController();
  const options = {signal: controller.signal};
  const handleDrop = event => {
    event.preventDefault();
    listener([...event.dataTransfer.files].map(file => wrapAsset({file})));
  };
  window.addEventListener('dragover', event => event.preventDefault(), options);
  window.addEventListener('drop', handleDrop, options);
  return () => controller.abort();
}

export function createFileWriter({name, mimeType}) {
  // Browsers move blob data out of the JavaScript heap, and to disk when it is large.
  const blobs = [];
  return {
    appendBytes(bytes) {
      blobs.push(new Blob([bytes]));
    },
    async close() {
      const content = new Blob(blobs);
      // A blob past the browser's storage limit is created without an error, but cannot be read.
      await content.slice(-1).arrayBuffer();
      return {name, mimeType, content};
    },
    discard() {
      blobs.length = 0;
    },
  };
}
