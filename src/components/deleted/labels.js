import {TOMBSTONE_RETENTION_DAYS} from '../../../common/limits';
import {formatCount, formatEntryCount} from '../../../common/plural';
import {formatNoteTitle} from '../../../common/text';
import {DAY_MS} from '../../../common/time';
import {formatContentCounts} from '../backup/labels';

export function getItemTitle({kind, text, imageCount}) {
  if (kind === 'note') {
    return formatNoteTitle(text);
  }
  return text?.trim() ?? formatCount(imageCount, 'image');
}

/** Says what `item` holds and where it comes from, such as `2 entries from “Standup”`. */
export function describeItem(item) {
  const contents = formatContentCounts(item);
  if (item.kind === 'note') {
    return `Note with ${contents}`;
  }
  const subject = item.kind === 'conflict' ? 'Other version' : contents;
  return item.noteTitle ? `${subject} from “${item.noteTitle}”` : subject;
}

export function formatDaysLeft({deletedAt}) {
  const ageInDays = Math.floor(Math.max(0, Date.now() - deletedAt) / DAY_MS);
  return `${formatCount(Math.max(1, TOMBSTONE_RETENTION_DAYS - ageInDays), 'day')} left`;
}

export const describeConflicts = count =>
  `${formatEntryCount(count)} ${count === 1 ? 'was' : 'were'} edited in two places`;
