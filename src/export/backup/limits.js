export const MAX_BACKUP_BYTES = 4e9;
/** Limit of the expanded JSON file, which is parsed as one string. */
export const MAX_BACKUP_JSON_BYTES = 100e6;

/** Limits of all the text files of one import together. */
export const MAX_TEXT_BYTES = 25e6;
export const MAX_TEXT_LINE_COUNT = 250_000;

const SIZE_UNITS = [
  ['GB', 1e9],
  ['MB', 1e6],
];

/** Formats `byteCount` as `4 KB`, `1.5 MB` or `4 GB`, rounded up. */
export function formatByteCount(byteCount) {
  const [unit, size] = SIZE_UNITS.find(([, bytes]) => byteCount >= bytes) ?? [];
  return unit
    ? `${Math.ceil((10 * byteCount) / size) / 10} ${unit}`
    : `${Math.ceil(byteCount / 1e3)} KB`;
}
