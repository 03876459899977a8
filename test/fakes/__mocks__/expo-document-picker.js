import {File, Paths} from 'expo-file-system';

let fileCount = 0;

export const getDocumentAsync = jest.fn(async () => ({
  canceled: true,
  assets: null,
}));

/** Makes the next pick return `contentsByName`. Neither a copy's URI nor an original's has the name. */
export function mockPickFiles(contentsByName) {
  getDocumentAsync.mockImplementationOnce(async ({copyToCacheDirectory}) => {
    const assets = Object.entries(contentsByName).map(([name, content]) => {
      const file = new File(
        copyToCacheDirectory ? Paths.cache : Paths.document,
        `picked-${++fileCount}`,
      );
      file.write(content);
      return {name, uri: file.uri, lastModified: Date.now()};
    });
    return {canceled: false, assets};
  });
}
