// Generates image files, and reads back what the import made of them.
import {createHash} from 'node:crypto';
import sharp from 'sharp';

/** The colours of a sample's quadrants when it is upright, in reading order. */
export const UPRIGHT_COLORS = ['red', 'lime', 'blue', 'yellow'];

export const LOCATION_MARKER = 'LocationMarker';

// Indexed by one bit each for red, green and blue.
const COLOR_NAMES = [
  'black',
  'blue',
  'lime',
  'cyan',
  'red',
  'magenta',
  'yellow',
  'white',
];

// For EXIF orientations 1 to 8: the upright quadrant that each stored quadrant holds.
const STORED_QUADRANTS = [
  '0123',
  '1032',
  '3210',
  '2301',
  '0213',
  '1302',
  '3120',
  '2031',
];

export const ORIENTATIONS = STORED_QUADRANTS.map((_, index) => index + 1);

function drawQuadrants(colors, width, height) {
  const rects = colors.map(
    (color, index) =>
      `<rect x="${index % 2}" y="${Math.floor(index / 2)}" width="1" height="1" fill="${color}"/>`,
  );
  return sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none">${rects.join('')}</svg>`,
    ),
  );
}

/** Returns a JPEG with GPS data that is `width` by `height` once `orientation` is applied. */
export function createPhoto({orientation = 1, width = 120, height = 80} = {}) {
  const colors = [...STORED_QUADRANTS[orientation - 1]].map(
    index => UPRIGHT_COLORS[index],
  );
  const storedSize = orientation > 4 ? [height, width] : [width, height];
  return drawQuadrants(colors, ...storedSize)
    .withMetadata({orientation})
    .withExifMerge({
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '51/1 30/1 0/1',
        GPSMapDatum: LOCATION_MARKER,
      },
    })
    .jpeg()
    .toBuffer();
}

/** Returns a PNG whose first quadrant is red, whose last is black, and whose others are transparent. */
export const createTransparentPng = () =>
  drawQuadrants(['red', 'none', 'none', 'black'], 120, 80).png().toBuffer();

/** Returns a JPEG of reproducible noise, the content that compresses worst. */
export function createNoisePhoto(width, height) {
  const pixels = createHash('shake128', {
    outputLength: width * height * 3,
  }).digest();
  return sharp(pixels, {raw: {width, height, channels: 3}})
    .jpeg()
    .toBuffer();
}

/** Describes the stored pixels of `bytes`, ignoring any orientation tag. */
export async function describeImage(bytes) {
  const buffer = Buffer.from(bytes);
  const {format, width, height, exif} = await sharp(buffer).metadata();
  const pixels = await sharp(buffer)
    .resize(2, 2, {fit: 'fill'})
    .raw()
    .toBuffer();
  const readBit = offset => Number(pixels[offset] > 127);
  const colors = [0, 3, 6, 9].map(
    offset =>
      COLOR_NAMES[
        4 * readBit(offset) + 2 * readBit(offset + 1) + readBit(offset + 2)
      ],
  );
  const hasMetadata = exif !== undefined || buffer.includes(LOCATION_MARKER);
  return {format, width, height, colors, hasMetadata};
}

/** The result of `describeImage` for a correctly imported `createPhoto` of the default size. */
export const IMPORTED_PHOTO = {
  format: 'jpeg',
  width: 120,
  height: 80,
  colors: UPRIGHT_COLORS,
  hasMetadata: false,
};
