import {MAX_IMAGE_BYTES, MAX_IMAGE_SIDE_PX} from '../../../common/limits';
import {flattenImage} from './flatten_image';

const QUALITIES = [85, 72, 60];
const SIZE_MARGIN = 0.95;

/**
 * Converts `source` to `{bytes, width, height}`, a JPEG within the image limits. It lowers the
 * quality first, and the dimensions only if that is not enough.
 */
export async function compressImage(imagePicker, source) {
  const image = await imagePicker.openImage(source, {flattenImage});
  try {
    let jpeg;
    for (const quality of QUALITIES) {
      jpeg = await image.encodeJpeg({maxSidePx: MAX_IMAGE_SIDE_PX, quality});
      if (jpeg.bytes.length <= MAX_IMAGE_BYTES) {
        return jpeg;
      }
    }
    while (jpeg.bytes.length > MAX_IMAGE_BYTES) {
      const scale =
        Math.sqrt(MAX_IMAGE_BYTES / jpeg.bytes.length) * SIZE_MARGIN;
      jpeg = await image.encodeJpeg({
        maxSidePx: Math.floor(Math.max(jpeg.width, jpeg.height) * scale),
        quality: QUALITIES.at(-1),
      });
    }
    return jpeg;
  } finally {
    image.close();
  }
}
