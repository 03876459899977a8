import {Directory, File, Paths} from 'expo-file-system';

/**
 * Opens the JPEG files of one database. A `localPath` is relative, because the path of the iOS
 * container changes between installs.
 */
export function openImageStore(databaseName) {
  const directory = new Directory(Paths.document, 'images', databaseName);
  const getFile = localPath => new File(directory, localPath);
  return {
    /** Stores the `Uint8Array` `bytes` and resolves to their `localPath`. */
    async writeImage(imageId, bytes) {
      const localPath = `${imageId}.jpg`;
      directory.create({intermediates: true, idempotent: true});
      getFile(localPath).write(bytes);
      return localPath;
    },
    readImage: localPath => getFile(localPath).bytes(),
    getImageUri: async localPath => getFile(localPath).uri,
    listImages: async () =>
      directory.exists ? directory.list().map(file => file.name) : [],
    async removeImages(localPaths) {
      localPaths
        .map(getFile)
        .filter(file => file.exists)
        .forEach(file => file.delete());
    },
  };
}
