import {Directory, File, Paths} from 'expo-file-system';

let copyCount = 0;

export const getDocumentAsync = jest.fn(async () => ({
  canceled: true,
  assets: null,
}));

/** Makes the next pick return `contentsByName`, as renamed copies in the cache directory. */
export function mockPickFiles(contentsByName) {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create({idempotent: true});
  const assets = Object.entries(contentsByName).map(([name, content]) => {
    const file = new File(directory, `copy-${++copyCount}`);
    file.write(content);
    return {name, uri: file.uri, lastModified: Date.now()};
  });
  getDocumentAsync.mockResolvedValueOnce({canceled: false, assets});
  return assets;
}
