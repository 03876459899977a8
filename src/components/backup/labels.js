import {formatCount, formatEntryCount} from '../../../common/plural';

/** Formats `count` with thousands separators. */
export const formatNumber = count => formatCount(count, '', '').trimEnd();

/** Formats `12 entries`, `2 images` or `12 entries and 2 images`. */
export function formatContentCounts({entryCount, imageCount}) {
  return [
    (entryCount > 0 || imageCount === 0) && formatEntryCount(entryCount),
    imageCount > 0 && formatCount(imageCount, 'image'),
  ]
    .filter(Boolean)
    .join(' and ');
}
