const WORKER_URL = '/image_worker.js';

/** Opens the file chooser and resolves to the result of `importSources(files)`. */
export async function withPickedImages(importSources) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: true,
    hidden: true,
  });
  // Safari fires no `change` event on a detached input.
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return importSources([...input.files]);
}

/** Opens the `Blob` `source` in a worker, for one `encodeJpeg` call at a time. */
export async function openImage(source) {
  const worker = new Worker(WORKER_URL);
  return {
    encodeJpeg: options =>
      new Promise((resolve, reject) => {
        worker.onmessage = ({data: {jpeg, errorName}}) =>
          jpeg
            ? resolve(jpeg)
            : reject(new Error(`encodeJpeg failed with ${errorName}`));
        worker.onerror = () =>
          reject(new Error(`${WORKER_URL} failed to load`));
        worker.postMessage({source, ...options});
      }),
    close: () => worker.terminate(),
  };
}
