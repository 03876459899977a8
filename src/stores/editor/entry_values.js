// The editor treats entries as immutable values. A draft is an empty line that has no time yet.
import {MINUTE_MS} from '../../../common/time';
import {createId} from '../../utils/ids';

/** Sort key of the draft that ends a note. It is above every stored key. */
export const END_SORT_KEY = '~';

// Text typed into an emptied entry within this time is a correction and keeps the entry's time.
const CORRECTION_TIMEOUT_MS = MINUTE_MS;

export function createDraft(noteId, sortKey = END_SORT_KEY) {
  return {
    id: createId(),
    noteId,
    text: '',
    createdAt: null,
    tzOffsetMin: null,
    sortKey,
    deletedAt: null,
    images: [],
  };
}

export const isDraft = entry => entry.createdAt === null;

export const isEndDraft = entry => entry?.sortKey === END_SORT_KEY;

export const isEmpty = entry => entry.text === '' && entry.images.length === 0;

export const isBlank = entry =>
  entry.images.length === 0 && !/\S/.test(entry.text);

export const getTimestamp = ({createdAt, tzOffsetMin}) => ({
  createdAt,
  tzOffsetMin,
});

/** Returns `entry` with `content` (`text`, `images` or both), written at the timestamp `getNow()`. */
export function reviseEntry(entry, content, getNow) {
  const revised = {...entry, ...content, deletedAt: null};
  if (isEmpty(revised)) {
    return isEmpty(entry) ? entry : {...revised, emptiedAt: getNow().createdAt};
  }
  const keepsTime =
    !isEmpty(entry) ||
    getNow().createdAt - entry.emptiedAt < CORRECTION_TIMEOUT_MS;
  return keepsTime ? revised : {...revised, ...getNow()};
}

export const createCaret = (entry, start, end = start) => ({
  entryId: entry.id,
  start,
  end,
});

/** Tells whether `entry` and `other` (absent for a new entry) look the same on the page. */
export function hasSameContent(entry, other) {
  return (
    other !== undefined &&
    hasSameColumns(entry, other) &&
    entry.images.length === other.images.length &&
    entry.images.every(({id}, index) => id === other.images[index].id)
  );
}

export function hasSameColumns(entry, other) {
  return (
    entry.text === other.text &&
    entry.createdAt === other.createdAt &&
    entry.sortKey === other.sortKey
  );
}
