/**
 * Returns the entries from `startIndex` that stay within `limits` (`{entryCount, textLength,
 * imageCount}`), and always at least one.
 */
export function takeEntryBatch(entries, startIndex, limits) {
  const batch = [];
  let textLength = 0;
  let imageCount = 0;
  for (const entry of entries.slice(
    startIndex,
    startIndex + limits.entryCount,
  )) {
    textLength += entry.text.length;
    imageCount += entry.images.length;
    if (
      batch.length > 0 &&
      (textLength > limits.textLength || imageCount > limits.imageCount)
    ) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}

export function splitIntoBatches(entries, limits) {
  const batches = [];
  for (let index = 0; index < entries.length; index += batches.at(-1).length) {
    batches.push(takeEntryBatch(entries, index, limits));
  }
  return batches;
}
