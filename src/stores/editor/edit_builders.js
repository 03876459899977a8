// Each builder describes an edit without applying it: `{entries, removedIds, caret,
// deletionReason}`, `{refusal}` with a message for the user, or null if nothing would change.
import {
  MAX_ENTRY_LENGTH,
  MAX_IMAGES_PER_ENTRY,
  MAX_PASTE_BYTES,
  MAX_PASTE_LINE_COUNT,
} from '../../../common/limits';
import {formatCount} from '../../../common/plural';
import {splitAtEntryLimit} from '../../../common/text';
import {compareImages} from '../../utils/sort_keys';
import {
  createCaret,
  createDraft,
  getTimestamp,
  isEmpty,
  isEndDraft,
  reviseEntry,
} from './entry_values';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const PASTE_REFUSAL = `That is too much to paste. The limit is ${MAX_PASTE_BYTES / 1e6} MB or ${formatCount(MAX_PASTE_LINE_COUNT, 'line')}`;
const buildMergeRefusal = (limit, noun) => ({
  refusal: `Not merged. An entry holds at most ${formatCount(limit, noun)}`,
});

function exceedsPasteSize(text) {
  return (
    text.length > MAX_PASTE_BYTES ||
    (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_PASTE_BYTES &&
      new TextEncoder().encode(text).length > MAX_PASTE_BYTES)
  );
}

/** Returns the entry texts of `head + lines + tail`, and the caret's place after `lines`. */
function splitIntoTexts(head, lines, tail) {
  const lastIndex = lines.length - 1;
  const texts = lines.flatMap((line, index) => {
    const isDropped = lastIndex > 0 && line.trim() === '';
    if (index === 0 && head !== '') {
      return splitAtEntryLimit(head + line);
    }
    if (!isDropped || (index === lastIndex && tail !== '')) {
      return splitAtEntryLimit(line);
    }
    return index === lastIndex ? [''] : [];
  });
  const caret = {index: texts.length - 1, offset: texts.at(-1).length};
  if (caret.offset + tail.length > MAX_ENTRY_LENGTH) {
    texts.push(tail);
  } else {
    texts[caret.index] += tail;
  }
  return {texts, caret};
}

/** Returns the entry of `row` with `content`. The draft that ends the note gets its sort key. */
export function reviseRow(window, row, content, getNow) {
  const entry = reviseEntry(row.entry, content, getNow);
  if (!isEndDraft(entry) || isEmpty(entry)) {
    return entry;
  }
  const [sortKey] = window.createSortKeysAt(window.getIndex(row), 1);
  return {...entry, sortKey};
}

/** Returns an empty line for `index`: the draft that ends the note, or a new one. */
export function getDraftAt(window, index, noteId) {
  const next = window.rows[index]?.entry ?? window.laterEntry;
  if (isEndDraft(next)) {
    return next;
  }
  return next
    ? createDraft(noteId, window.createSortKeysAt(index, 1)[0])
    : createDraft(noteId);
}

/** Builds the edit for Enter at offset 0, after which `text` remains in the entry. */
function buildLeadingBreak(window, row, text, getNow) {
  const entry = reviseRow(window, row, {text}, getNow);
  const caret = createCaret(entry, 0);
  if (isEmpty(entry)) {
    return entry === row.entry ? null : {entries: [entry], caret};
  }
  // Below an entry that has only images, the new line follows the images.
  const isBelow = text === '';
  const index = window.getIndex(row) + Number(isBelow);
  const draft = getDraftAt(window, index, entry.noteId);
  return {
    entries: [entry, draft],
    caret: isBelow ? createCaret(draft, 0) : caret,
  };
}

/** Builds one entry per element of `texts`. That at `ownIndex` continues the entry of `row`. */
function spreadEntry(window, row, texts, ownIndex, getNow) {
  const {noteId, sortKey} = row.entry;
  const rowIndex = window.getIndex(row);
  const sortKeys = isEndDraft(row.entry)
    ? window.createSortKeysAt(rowIndex, texts.length)
    : [
        ...window.createSortKeysAt(rowIndex, ownIndex),
        sortKey,
        ...window.createSortKeysAt(rowIndex + 1, texts.length - ownIndex - 1),
      ];
  const next = window.rows[rowIndex + 1]?.entry ?? window.laterEntry;
  return texts.map((text, index) => {
    if (text === '' && (!next || isEndDraft(next))) {
      return next ?? createDraft(noteId);
    }
    const entry = index === ownIndex ? row.entry : createDraft(noteId);
    return {...reviseEntry(entry, {text}, getNow), sortKey: sortKeys[index]};
  });
}

/** Builds the replacement of a range of `row` with `text`: typing, deletion, Enter or paste. */
export function buildReplacement(window, row, {start, end, text}, getNow) {
  if (start === end && text === '') {
    return null;
  }
  const head = row.entry.text.slice(0, start);
  const tail = row.entry.text.slice(end);
  if (
    head.length + text.length + tail.length <= MAX_ENTRY_LENGTH &&
    !LINE_BREAK_PATTERN.test(text)
  ) {
    const entry = reviseRow(window, row, {text: head + text + tail}, getNow);
    const caret = createCaret(entry, start + text.length);
    return {entries: [entry], caret, isWithinEntry: true};
  }
  if (exceedsPasteSize(text)) {
    return {refusal: PASTE_REFUSAL};
  }
  const lines = text.split(LINE_BREAK_PATTERN);
  if (lines.length - Number(lines.at(-1) === '') > MAX_PASTE_LINE_COUNT) {
    return {refusal: PASTE_REFUSAL};
  }
  const {texts, caret} = splitIntoTexts(head, lines, tail);
  if (texts.length === 1 && lines.length > 1 && text.trim() === '') {
    return buildLeadingBreak(window, row, tail, getNow);
  }
  if (texts.length === 1) {
    const entry = reviseRow(window, row, {text: texts[0]}, getNow);
    return {entries: [entry], caret: createCaret(entry, caret.offset)};
  }
  const ownIndex = head === '' && tail !== '' ? texts.length - 1 : 0;
  const entries = spreadEntry(window, row, texts, ownIndex, getNow);
  if (tail !== '') {
    Object.assign(entries.at(-1), getTimestamp(row.entry));
  }
  return {entries, caret: createCaret(entries[caret.index], caret.offset)};
}

/** Builds the merge of two adjacent entries by Backspace (`direction` -1) or Delete (1). */
export function buildMerge(upper, lower, direction) {
  if (isEmpty(upper)) {
    return {entries: [], removedIds: [upper.id], caret: createCaret(lower, 0)};
  }
  const text = [upper.text, lower.text].filter(Boolean).join(' ');
  const images = [
    ...upper.images,
    ...lower.images.map(image => ({...image, entryId: upper.id})),
  ].sort(compareImages);
  if (text.length > MAX_ENTRY_LENGTH) {
    return buildMergeRefusal(MAX_ENTRY_LENGTH, 'character');
  }
  if (lower.images.length > 0 && images.length > MAX_IMAGES_PER_ENTRY) {
    return buildMergeRefusal(MAX_IMAGES_PER_ENTRY, 'image');
  }
  const offset =
    direction < 0 ? text.length - lower.text.length : upper.text.length;
  return {
    entries: isEmpty(lower) ? [] : [{...upper, text, images, deletedAt: null}],
    removedIds: [lower.id],
    caret: createCaret(upper, offset),
    deletionReason: 'merge',
  };
}

/** Builds the deletion of `entries`. A caret inside them moves to the start of the next line. */
export function buildDeletion(window, entries, caret) {
  const removedIds = entries.map(({id}) => id);
  const edit = {entries: [], removedIds, caret, deletionReason: 'user'};
  const removedIdSet = new Set(removedIds);
  if (!removedIdSet.has(caret.entryId)) {
    return edit;
  }
  let index = window.getIndex(window.getRow(caret.entryId));
  while (removedIdSet.has(window.rows[index]?.id)) {
    index++;
  }
  const next =
    window.rows[index]?.entry ?? getDraftAt(window, index, entries[0].noteId);
  return {...edit, entries: [next], caret: createCaret(next, 0)};
}
