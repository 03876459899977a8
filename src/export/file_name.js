import {splitGraphemes} from 'unicode-segmenter/grapheme';

// In UTF-16 code units, each of at most 3 UTF-8 bytes; file systems allow 255 bytes.
const MAX_BASE_NAME_LENGTH = 70;
// Path syntax, characters that Windows rejects, URL syntax, controls and bidirectional overrides.
// expo-file-system does not encode square brackets, and `java.net.URI` rejects them in a path.
const UNSAFE_CHARACTER_PATTERN =
  /[/\\:*?"<>|#%^[\]\p{Cc}\p{Cs}\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Turns the user's `title` into a file name, without extension, that is valid everywhere. */
export function createBaseName(title) {
  const safeTitle = title
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .~-]+/, '');
  let baseName = '';
  for (const grapheme of splitGraphemes(safeTitle)) {
    if (baseName.length + grapheme.length > MAX_BASE_NAME_LENGTH) {
      break;
    }
    baseName += grapheme;
  }
  baseName = baseName.replace(/[ .]+$/, '') || 'Note';
  return WINDOWS_DEVICE_PATTERN.test(baseName) ? `Note ${baseName}` : baseName;
}

export const createFileName = (title, extension, suffix = '') =>
  `${createBaseName(title)}${suffix}.${extension}`;

/** Gives each of `files` a `name`; several files are numbered so that they sort in order. */
export function assignFileNames(files, title, extension) {
  const fileCount = String(files.length);
  const getSuffix = index =>
    files.length > 1
      ? ` (${String(index + 1).padStart(fileCount.length, '0')} of ${fileCount})`
      : '';
  return files.map((file, index) => ({
    ...file,
    name: createFileName(title, extension, getSuffix(index)),
  }));
}
