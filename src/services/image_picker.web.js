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

/**
 * Decodes the `Blob` `source` with its EXIF orientation applied. `encodeJpeg` draws it on a white
 * canvas, which carries no metadata.
 */
export async function openImage(source) {
  const bitmap = await createImageBitmap(source);
  return {
    async encodeJpeg({maxSidePx, quality}) {
      const scale = Math.min(
        1,
        maxSidePx / Math.max(bitmap.width, bitmap.height),
      );
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      const blob = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: quality / 100,
      });
      return {bytes: new Uint8Array(await blob.arrayBuffer()), width, height};
    },
    close: () => bitmap.close(),
  };
}
