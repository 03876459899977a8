/** Maximum length of `Entry.text`, in UTF-16 code units. */
export const MAX_ENTRY_LENGTH = 10_000;
export const MAX_TITLE_LENGTH = 60;
export const MAX_TAG_LENGTH = 40;

export const MAX_PASTE_BYTES = 2_000_000;
export const MAX_PASTE_LINE_COUNT = 20_000;

export const MAX_IMAGES_PER_ENTRY = 10;
export const MAX_IMAGE_SIDE_PX = 2048;
export const MAX_IMAGE_BYTES = 700_000;

export const UNDO_TIMEOUT_MS = 5000;
export const TOMBSTONE_RETENTION_DAYS = 30;
