import {withTimeout} from 'es-toolkit/promise/withTimeout';
import {File} from 'expo-file-system';
import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {PAGE_MARGIN_PT} from '../../common/note_html_styles';
import {createTaskQueue} from '../utils/task_queue';

// Android's converter rejects after 30 s; the one on iOS never settles if the page fails to load.
const CONVERSION_TIMEOUT_MS = 45_000;

/** The content of one file, chosen to convert well within Android's timeout. */
export const FILE_LIMITS = {
  entryCount: 2000,
  textLength: 300_000,
  imageCount: 30,
  // Android's WebView loads the page as a base64 URL of at most 20 MiB, so photos are encoded
  // twice. This leaves room for the fonts and the markup of `textLength` characters.
  imageByteCount: Platform.OS === 'android' ? 7_500_000 : Infinity,
};

// Android rejects a concurrent conversion, and iOS drops the promise of the earlier one.
const enqueueConversion = createTaskQueue();

export const getMarginMode = () =>
  Platform.OS === 'ios' ? 'converter' : 'marginBoxes';

export const loadFontCss = async fontFamilies =>
  (await import('./font_css')).loadFontCss(fontFamilies);

/** Returns a data URI, because the converter's web view cannot read local files on iOS. */
export const embedImage = async uri =>
  `data:image/jpeg;base64,${await new File(uri).base64()}`;

/** Converts `html` to a temporary PDF file for `shareFiles`. */
export async function convertHtml(html, {paper, background, task}) {
  const options = {
    html,
    width: paper.width,
    height: paper.height,
    // Only iOS reads the options below.
    bgColor: background,
    shouldPrintBackgrounds: true,
    paddingTop: PAGE_MARGIN_PT,
    paddingBottom: PAGE_MARGIN_PT,
    paddingLeft: 0,
    paddingRight: 0,
  };
  const {filePath} = await enqueueConversion(() => {
    task.throwIfCancelled();
    return withTimeout(() => generatePDF(options), CONVERSION_TIMEOUT_MS);
  });
  return {uri: `file://${encodeURI(filePath)}`, mimeType: 'application/pdf'};
}
