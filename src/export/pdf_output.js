import {renderNoteHtml} from '../../common/note_html';
import {getPaper} from '../../common/note_html_styles';
import {getFontFamilies} from '../../common/snapshot';
import {THEMES} from '../../common/themes';
import {splitIntoBatches} from './entry_batches';
import {createBaseName} from './file_name';

/**
 * Converts `snapshot` to PDF and calls `onFile` with each file. A browser has none: its print
 * dialog saves the file.
 */
export async function generatePdfFiles(
  snapshot,
  {title, services: {locale, pdf}, imageFiles, task, onFile},
) {
  const theme = THEMES[snapshot.theme];
  const paper = getPaper(locale.getCountry());
  const fontCss = await pdf.loadFontCss(
    getFontFamilies(theme),
    JSON.stringify(snapshot),
  );
  const headHtml = `<style>${fontCss}</style>`;
  const batches = splitIntoBatches(snapshot.entries, pdf.FILE_LIMITS);
  // Each file takes one step to render and one to convert.
  const stepCount = snapshot.entries.reduce(
    (count, entry) => count + entry.images.length,
    2 * batches.length,
  );
  let stepIndex = 0;
  // An unreadable file gets a labelled placeholder, like a photo that is not downloaded yet.
  const embedImage = localPath =>
    imageFiles
      .getImageUri(localPath)
      .then(pdf.embedImage)
      .catch(() => null);

  for (const [index, entries] of batches.entries()) {
    const reportStep = () =>
      task.reportProgress(
        batches.length > 1
          ? `Preparing PDF ${index + 1} of ${batches.length}`
          : 'Preparing PDF',
        ++stepIndex / (stepCount + 1),
      );
    const imageUris = new Map();
    for (const {id, localPath} of entries.flatMap(entry => entry.images)) {
      await reportStep();
      imageUris.set(id, localPath && (await embedImage(localPath)));
    }
    await reportStep();
    const html = renderNoteHtml(
      {...snapshot, entries},
      {
        title: createBaseName(title),
        getImageUri: image => imageUris.get(image.id),
        marginMode: pdf.getMarginMode(),
        paper,
        headHtml,
      },
    );
    await reportStep();
    const file = await pdf.convertHtml(html, {
      paper,
      background: theme.background,
      task,
    });
    if (file) {
      onFile(file);
    }
  }
}
