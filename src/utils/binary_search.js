/** Returns the first index below `length` for which `isBefore(index)` is false, or `length`. */
export function findPartitionIndex(length, isBefore) {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
