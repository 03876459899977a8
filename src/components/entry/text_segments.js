import {findLinkRanges} from '../../../common/links';
import {findTagRanges} from '../../../common/tags';

/**
 * Covers `start` to `end` with `{start, end, range}` parts, where `range` is the item of `ranges`
 * that the part belongs to, if any. `ranges` are sorted by start and may overlap.
 */
export function splitByRanges(start, end, ranges) {
  const parts = [];
  let offset = start;
  for (const range of ranges) {
    const partStart = Math.max(range.start, offset);
    const partEnd = Math.min(range.end, end);
    if (partStart < partEnd) {
      if (offset < partStart) {
        parts.push({start: offset, end: partStart});
      }
      parts.push({start: partStart, end: partEnd, range});
      offset = partEnd;
    }
  }
  if (offset < end) {
    parts.push({start: offset, end});
  }
  return parts;
}

/** Returns the sorted tag ranges of `text`, with its link ranges unless `isActive`. */
export function findStyledRanges(text, isActive) {
  const tagRanges = findTagRanges(text);
  const linkRanges = isActive ? [] : findLinkRanges(text);
  return linkRanges.length === 0
    ? tagRanges
    : [...tagRanges, ...linkRanges].sort(
        (left, right) => left.start - right.start,
      );
}
