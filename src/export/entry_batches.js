import {sumBy} from 'es-toolkit/math/sumBy';

const ENTRY_MEASURES = {
  entryCount: () => 1,
  textLength: ({text}) => text.length,
  imageCount: ({images}) => images.length,
  imageByteCount: ({images}) => sumBy(images, image => image.bytes),
};

/**
 * Returns the entries from `startIndex` that stay within `limits`, and always at least one.
 * `limits` holds a maximum total for any of the keys of `ENTRY_MEASURES`.
 */
export function takeEntryBatch(entries, startIndex, limits) {
  const remainders = {...limits};
  for (let index = startIndex; index < entries.length; index++) {
    for (const name of Object.keys(limits)) {
      remainders[name] -= ENTRY_MEASURES[name](entries[index]);
      if (remainders[name] < 0) {
        return entries.slice(startIndex, Math.max(index, startIndex + 1));
      }
    }
  }
  return entries.slice(startIndex);
}

export function splitIntoBatches(entries, limits) {
  const batches = [];
  for (let index = 0; index < entries.length; index += batches.at(-1).length) {
    batches.push(takeEntryBatch(entries, index, limits));
  }
  return batches;
}
