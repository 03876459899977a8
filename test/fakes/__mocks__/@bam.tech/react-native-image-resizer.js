// Implements ImageResizer.mm and ImageResizer.java with sharp, on the files of the file system mock.
import {randomUUID} from 'node:crypto';
import {File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';

async function createResizedImage(
  uri,
  maxWidth,
  maxHeight,
  format,
  quality,
  _rotation,
  _outputPath,
  keepMeta = false,
  {onlyScaleDown = false} = {},
) {
  // Required here, so that tests without images do not load it.
  const sharp = require('sharp');
  const image = sharp(new File(uri).path)
    .autoOrient()
    .resize(maxWidth, maxHeight, {
      fit: 'inside',
      withoutEnlargement: onlyScaleDown,
    });
  if (keepMeta) {
    image.keepExif();
  }
  if (format === 'JPEG') {
    const background = Platform.OS === 'ios' ? 'white' : 'black';
    image.flatten({background}).jpeg({quality});
  }
  const file = new File(Paths.cache, `${randomUUID()}.${format}`);
  const {width, height, size} = await image.toFile(file.path);
  return {uri: file.uri, path: file.path, name: file.name, width, height, size};
}

export default {createResizedImage: jest.fn(createResizedImage)};
