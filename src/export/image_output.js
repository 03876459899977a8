import {graphemeSegments} from 'unicode-segmenter/grapheme';
import {getGutterWidth} from '../../common/snapshot';
import {takeEntryBatch} from './entry_batches';

/** Sizes in points; an image has `IMAGE_SCALE` pixels per point. */
export const IMAGE_WIDTH = 540;
export const IMAGE_PADDING = 32;
export const IMAGE_SCALE = 2;
const PREFERRED_MAX_HEIGHT = 2048;

// Slightly more than fits in one image, so each entry is laid out a bounded number of times.
const CANDIDATE_LIMITS = {entryCount: 56, textLength: 6000, imageCount: 40};

/** Splits `text` near `targetIndex`: after a space if one is close, else between graphemes. */
function splitText(text, targetIndex) {
  let splitIndex = text.lastIndexOf(' ', targetIndex - 1) + 1;
  if (splitIndex <= targetIndex * 0.9) {
    for (const {index} of graphemeSegments(text)) {
      if (index > targetIndex) {
        break;
      }
      splitIndex = index;
    }
  }
  if (splitIndex === 0) {
    throw new Error(`No grapheme boundary before targetIndex ${targetIndex}`);
  }
  return [text.slice(0, splitIndex), text.slice(splitIndex)];
}

/**
 * Captures `snapshot` as PNG images and calls `onFile` with each. `renderer.measurePage(page)`
 * resolves to the bottom edge of each row; `renderer.capturePage(page, height)` to a file.
 * Images break between entries. Only an entry too tall to capture continues in the next image.
 */
export async function generateImageFiles(
  snapshot,
  {renderer, services, task, onFile},
) {
  const entries = [...snapshot.entries];
  const gutterWidth = getGutterWidth(entries);
  const maxHeight = services.imageCapture.MAX_HEIGHT_PX / IMAGE_SCALE;
  let startIndex = 0;
  let imageCount = 0;

  while (startIndex < entries.length) {
    await task.reportProgress(
      `Preparing image ${imageCount + 1}`,
      startIndex / entries.length,
    );
    const page = {
      header: startIndex === 0 ? snapshot.header : undefined,
      entries: takeEntryBatch(entries, startIndex, CANDIDATE_LIMITS),
      gutterWidth,
    };
    const heights = (await renderer.measurePage(page)).map(
      bottom => bottom + IMAGE_PADDING,
    );
    if (heights[0] > maxHeight) {
      const entry = entries[startIndex];
      const [head, tail] = splitText(
        entry.text,
        Math.floor(entry.text.length / Math.ceil(heights[0] / maxHeight)),
      );
      entries.splice(
        startIndex,
        1,
        {...entry, text: head, images: []},
        {...entry, text: tail},
      );
      continue;
    }
    const entryCount = Math.max(
      1,
      heights.filter(height => height <= PREFERRED_MAX_HEIGHT).length,
    );
    task.throwIfCancelled();
    onFile(
      await renderer.capturePage(
        {...page, entries: page.entries.slice(0, entryCount)},
        heights[entryCount - 1],
      ),
    );
    startIndex += entryCount;
    imageCount++;
  }
}
