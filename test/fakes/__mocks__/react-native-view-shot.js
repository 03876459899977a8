import {File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';

let fileCount = 0;

export const captureRef = jest.fn(async (view, {format}) => {
  if (!view) {
    throw new Error(`findNodeHandle failed to resolve view=${view}`);
  }
  const file = new File(Paths.cache, `snapshot-${++fileCount}.${format}`);
  file.write(format);
  return Platform.OS === 'ios' ? file.path : file.uri;
});
