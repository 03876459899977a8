/** Limits of the snapshot of one share link. */
export const MAX_SNAPSHOT_ENTRY_COUNT = 10_000;
export const MAX_SNAPSHOT_TEXT_LENGTH = 1_000_000;
export const MAX_SNAPSHOT_IMAGE_COUNT = 200;

export function isWithinSnapshotLimits({entries}) {
  const sumLengths = key =>
    entries.reduce((sum, entry) => sum + entry[key].length, 0);
  return (
    entries.length <= MAX_SNAPSHOT_ENTRY_COUNT &&
    sumLengths('text') <= MAX_SNAPSHOT_TEXT_LENGTH &&
    sumLengths('images') <= MAX_SNAPSHOT_IMAGE_COUNT
  );
}
