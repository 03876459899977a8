// Converts one image to JPEG off the main thread, where scaling a photo would delay keystrokes.
// `createImageBitmap` applies the EXIF orientation, and a canvas carries no metadata.

let bitmap;
let canvas;

function drawOnWhite(width, height) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return context.canvas;
}

async function encodeJpeg({source, maxSidePx, quality}) {
  bitmap ??= await createImageBitmap(source);
  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  if (canvas?.width !== width || canvas.height !== height) {
    canvas = drawOnWhite(width, height);
  }
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: quality / 100,
  });
  return {bytes: new Uint8Array(await blob.arrayBuffer()), width, height};
}

self.onmessage = ({data}) =>
  encodeJpeg(data).then(
    jpeg => self.postMessage({jpeg}, [jpeg.bytes.buffer]),
    error => self.postMessage({errorName: error.name}),
  );
