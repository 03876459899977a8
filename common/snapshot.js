// A snapshot is what an image, a PDF or a share page shows, as JSON:
// `{theme, header?: {title, subtitle}, entries: [{day, time, text, images, source?}]}`.
// `time` is a finished label or null, so a snapshot without timestamps holds no time at all.
// `source` is the `{id, title}` of the entry's note, if an export of results names the notes.
import {formatNoteTitle} from './text.js';

/** Sizes in CSS pixels that the HTML template and the image renderer share. */
export const LAYOUT = {
  timeFontSize: 13,
  gutterGap: 16,
  photoGap: 8,
  photoRadius: 10,
};

export const MISSING_PHOTO_LABEL = 'Photo not available';

// Advance of the widest tabular digit in the bundled fonts, in em.
const DIGIT_WIDTH_EM = 0.62;
const MIN_PHOTO_SIDE = 24;

export const getFontFamilies = ({textFont, timeFont}) => [
  ...new Set([textFont, timeFont]),
];

/** Titles a range of a note by its own first line, so that no text outside the range is shared. */
export const getRangeTitle = entries =>
  formatNoteTitle(entries.find(({text}) => text.trim())?.text);

/** Pairs each of `entries` with the headings above it: its `day` and its `sourceTitle`, or null. */
export function buildRows(entries) {
  return entries.map((entry, index) => {
    const previous = entries[index - 1];
    const startsDay = entry.day !== previous?.day;
    const startsSource = startsDay || entry.source?.id !== previous.source?.id;
    return {
      entry,
      day: startsDay ? entry.day : null,
      sourceTitle: startsSource && entry.source ? entry.source.title : null,
    };
  });
}

/** Returns the width that the longest time label needs; 0 if `entries` have no times. */
export function getGutterWidth(entries) {
  const labelLength = entries.reduce(
    (length, {time}) => Math.max(length, time?.length ?? 0),
    0,
  );
  return labelLength === 0
    ? 0
    : Math.ceil(labelLength * DIGIT_WIDTH_EM * LAYOUT.timeFontSize) +
        LAYOUT.gutterGap;
}

/** Returns the uncropped size of `image`, one of an entry's `imageCount` photos. */
export function getPhotoSize(image, imageCount, columnWidth) {
  const columnCount = imageCount > 4 ? 3 : Math.min(imageCount, 2);
  const cellWidth =
    (columnWidth + LAYOUT.photoGap) / columnCount - LAYOUT.photoGap;
  const maxHeight = cellWidth * (columnCount === 1 ? 0.6 : 0.75);
  const scale = Math.min(
    1,
    maxHeight / image.height,
    columnWidth / image.width,
  );
  const scaleSide = side => Math.max(MIN_PHOTO_SIDE, Math.floor(side * scale));
  return {width: scaleSide(image.width), height: scaleSide(image.height)};
}
