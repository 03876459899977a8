/** Opens the JPEG files of one database, in the origin private file system. */
export function openImageStore(databaseName) {
  const objectUrls = new Map();

  async function getDirectory() {
    const root = await navigator.storage.getDirectory();
    const images = await root.getDirectoryHandle('images', {create: true});
    return images.getDirectoryHandle(databaseName, {create: true});
  }

  async function getFile(localPath) {
    const handle = await (await getDirectory()).getFileHandle(localPath);
    return handle.getFile();
  }

  function revokeObjectUrl(localPath) {
    URL.revokeObjectURL(objectUrls.get(localPath));
    objectUrls.delete(localPath);
  }

  return {
    async writeImage(imageId, bytes) {
      const localPath = `${imageId}.jpg`;
      const directory = await getDirectory();
      const handle = await directory.getFileHandle(localPath, {create: true});
      const stream = await handle.createWritable();
      await stream.write(bytes);
      await stream.close();
      revokeObjectUrl(localPath);
      return localPath;
    },
    async readImage(localPath) {
      return new Uint8Array(await (await getFile(localPath)).arrayBuffer());
    },
    async getImageUri(localPath) {
      if (!objectUrls.has(localPath)) {
        objectUrls.set(
          localPath,
          URL.createObjectURL(await getFile(localPath)),
        );
      }
      return objectUrls.get(localPath);
    },
    listImages: async () => Array.fromAsync((await getDirectory()).keys()),
    async removeImages(localPaths) {
      const directory = await getDirectory();
      for (const localPath of localPaths) {
        revokeObjectUrl(localPath);
        await directory.removeEntry(localPath).catch(error => {
          if (error.name !== 'NotFoundError') {
            throw error;
          }
        });
      }
    },
  };
}
