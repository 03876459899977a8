import sharp from 'sharp';
import {MAX_IMAGE_BYTES, MAX_IMAGE_SIDE_PX} from '../../common/limits.js';
import {HttpError} from '../http/HttpError.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const ENCODING_QUALITIES = [90, 75, 50, 25];

const createImageError = expectation =>
  new HttpError(422, 'invalid_image', `body: Expected ${expectation}`);

function rejectUndecodableImage() {
  throw createImageError('a complete JPEG image');
}

async function encodeWithoutMetadata(image) {
  for (const quality of ENCODING_QUALITIES) {
    const data = await image
      .autoOrient()
      .keepIccProfile()
      .jpeg({quality})
      .toBuffer()
      .catch(rejectUndecodableImage);
    if (data.length <= MAX_IMAGE_BYTES) {
      return data;
    }
  }
  throw createImageError(`an image that fits in ${MAX_IMAGE_BYTES} bytes`);
}

/**
 * Validates the upload `data` and returns the bytes to store. A JPEG with EXIF, XMP or IPTC
 * metadata is encoded again without it; any other is returned unchanged.
 */
export async function sanitizeJpeg(data) {
  // Keeps other formats away from their decoders.
  if (!data?.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    rejectUndecodableImage();
  }
  const image = sharp(data);
  const {width, height, exif, xmp, iptc} = await image
    .metadata()
    .catch(rejectUndecodableImage);
  if (Math.max(width, height) > MAX_IMAGE_SIDE_PX) {
    throw createImageError(`at most ${MAX_IMAGE_SIDE_PX} px on each side`);
  }
  if (exif || xmp || iptc) {
    return encodeWithoutMetadata(image);
  }
  await image.raw().toBuffer().catch(rejectUndecodableImage);
  return data;
}
