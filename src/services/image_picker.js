import ImageResizer from '@bam.tech/react-native-image-resizer';
import {attempt} from 'es-toolkit/util/attempt';
import {File, Paths} from 'expo-file-system';
import {Linking, Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {MAX_IMAGE_SIDE_PX} from '../../common/limits';

export const openPermissionSettings = () => Linking.openSettings();

// A failure is ignored, because the system also clears temporary directories.
const removeTemporaryFile = ({uri}) => attempt(() => new File(uri).delete());

// Android returns the user's own file, not a copy, if a provider gives a `file:` URI.
const isTemporaryCopy = ({uri}) =>
  Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri);

/**
 * Opens the photo library for up to `limit` images and resolves to the result of
 * `importSources(assets)`. Then it removes the picker's copies, which hold the original metadata.
 * Denied access rejects with the `code` `permission`.
 */
export async function withPickedImages(importSources, {limit}) {
  const {assets = [], errorCode} = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    assetRepresentationMode: 'current',
  });
  if (errorCode) {
    const error = new Error(`launchImageLibrary returned ${errorCode}`);
    throw Object.assign(error, {code: errorCode});
  }
  try {
    return await importSources(assets);
  } finally {
    assets.filter(isTemporaryCopy).forEach(removeTemporaryFile);
  }
}

/** Writes an upright copy of `image`, without metadata, to a temporary file. */
function resizeImage({uri, width, height}, {format, maxSidePx, quality}) {
  // The resizer ends the process if a side rounds to 0 px.
  if (Math.max(width, height) > Math.min(width, height) * maxSidePx) {
    throw new RangeError(`Aspect ratio ${width}:${height} exceeds maxSidePx`);
  }
  const rotation = 0;
  const outputPath = null;
  const keepMeta = false;
  return ImageResizer.createResizedImage(
    uri,
    maxSidePx,
    maxSidePx,
    format,
    quality,
    rotation,
    outputPath,
    keepMeta,
    {onlyScaleDown: true},
  );
}

async function createOpaqueCopy(asset, flattenImage) {
  const png = await resizeImage(asset, {
    format: 'PNG',
    maxSidePx: MAX_IMAGE_SIDE_PX,
    quality: 100,
  });
  try {
    return {...png, uri: await flattenImage(png)};
  } finally {
    removeTemporaryFile(png);
  }
}

/**
 * Opens a picked `asset` for `encodeJpeg`. The iOS encoder turns transparent pixels white. Android's
 * turns them black and the resizer paints no background, so `flattenImage` has to add one.
 */
export async function openImage(asset, {flattenImage}) {
  const opaqueCopy =
    Platform.OS === 'android' && asset.type !== 'image/jpeg'
      ? await createOpaqueCopy(asset, flattenImage)
      : null;
  return {
    async encodeJpeg(options) {
      const jpeg = await resizeImage(opaqueCopy ?? asset, {
        format: 'JPEG',
        ...options,
      });
      try {
        const bytes = await new File(jpeg.uri).bytes();
        return {bytes, width: jpeg.width, height: jpeg.height};
      } finally {
        removeTemporaryFile(jpeg);
      }
    },
    close: () => opaqueCopy && removeTemporaryFile(opaqueCopy),
  };
}
