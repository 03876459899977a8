import {File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';

const CONVERSION_DURATION_MS = 100;

let fileCount = 0;
let pendingTimer = null;

// Writes the HTML itself as the file's content.
export const generatePDF = jest.fn(
  ({html}) =>
    new Promise((resolve, reject) => {
      if (pendingTimer !== null && Platform.OS === 'android') {
        reject(new Error('Another PDF conversion is currently in progress'));
        return;
      }
      // iOS overwrites the pending promise, which then never settles.
      clearTimeout(pendingTimer);
      pendingTimer = setTimeout(() => {
        const file = new File(Paths.cache, `PDF_${++fileCount}.pdf`);
        file.write(html);
        pendingTimer = null;
        resolve({filePath: file.path, numberOfPages: '1', base64: ''});
      }, CONVERSION_DURATION_MS);
    }),
);
