import {Directory, File, Paths} from 'expo-file-system';
import Share from 'react-native-share';

const openShareSheet = async options =>
  (await Share.open({...options, failOnCancel: false})).success
    ? 'shared'
    : 'cancelled';

export const hasShareSheet = () => true;

/** Deletes temporary `files` that will not be shared. */
export function discardFiles(files) {
  files
    .map(({uri}) => new File(uri))
    .filter(file => file.exists)
    .forEach(file => file.delete());
}

/**
 * Opens the share sheet for `files`: `{name, mimeType}` with either `content` (a string or a
 * `Uint8Array`) or the `uri` of a temporary file. Resolves to `shared` or `cancelled`.
 */
export async function shareFiles(files) {
  // The receiving app can read after the sheet closes, so files stay until the next share.
  // Android's FileProvider covers only the cache directory.
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  const urls = [];
  for (const {name, content, uri} of files) {
    const file = new File(directory, name);
    if (uri) {
      await new File(uri).move(file);
    } else {
      file.write(content);
    }
    urls.push(file.uri);
  }
  // On Android, `urls` always sends ACTION_SEND_MULTIPLE, which fewer apps accept.
  return openShareSheet({
    ...(urls.length === 1 ? {url: urls[0]} : {urls}),
    type: files[0].mimeType,
  });
}

/** Opens the share sheet for `text` as a message. Resolves to `shared` or `cancelled`. */
export const shareText = text => openShareSheet({message: text});
