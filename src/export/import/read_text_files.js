import {sumBy} from 'es-toolkit/math/sumBy';
import {formatCount} from '../../../common/plural';
import {FileError, runWithFileName} from '../backup/FileError';
import {
  formatByteCount,
  MAX_TEXT_BYTES,
  MAX_TEXT_LINE_COUNT,
} from '../backup/limits';
import {findDate, getPossibleDays, inferFieldOrders} from './dates';
import {parseText} from './parse_text';

// jrnl colours the dates and titles that it prints.
// eslint-disable-next-line no-control-regex
const TERMINAL_COLOR_PATTERN = /\x1b\[[\d;]{0,20}m/g;

async function readText(file) {
  const bytes = await file.readBytes(0, file.size);
  if (bytes.includes(0)) {
    throw new FileError(
      'This file has NUL bytes, so it is damaged, encrypted, not text, or not in UTF-8. If it is a text file, save it with the UTF-8 encoding and try again.',
    );
  }
  try {
    return new TextDecoder('utf-8', {fatal: true})
      .decode(bytes)
      .replace(TERMINAL_COLOR_PATTERN, '');
  } catch {
    throw new FileError(
      'This is neither a Minuted backup nor UTF-8 text. If it is a text file, save it with the UTF-8 encoding and try again.',
    );
  }
}

/** Returns the non-blank lines of `content`. Throws once they exceed `maxLineCount`. */
function splitLines(content, maxLineCount) {
  const lines = [];
  const linePattern = /([^\r\n]*)(?:\r\n?|\n|$)/g;
  for (
    let lineNumber = 1;
    linePattern.lastIndex < content.length;
    lineNumber++
  ) {
    const text = linePattern.exec(content)[1].trimEnd();
    if (text !== '' && lines.push({text, lineNumber}) > maxLineCount) {
      throw new FileError(
        `One import takes up to ${formatCount(MAX_TEXT_LINE_COUNT, 'line')} of text, and this has more. Import it in smaller parts.`,
      );
    }
  }
  return lines;
}

/** Returns the date in each name. The names share a field order, so one can settle the others. */
function parseNameDates(files) {
  const dates = files.map(file => findDate(file.name));
  const orders = inferFieldOrders(dates.filter(Boolean));
  return dates.map(
    date => date && {days: getPossibleDays(date, orders), dateText: date.text},
  );
}

/** Resolves to the result of `parseText`, with `fileName`, for each of `files` that is not blank. */
export async function readTextFiles(files, {includeTitles, task}) {
  const byteCount = sumBy(files, file => file.size);
  if (byteCount > MAX_TEXT_BYTES) {
    throw new FileError(
      `One import takes up to ${formatByteCount(MAX_TEXT_BYTES)} of text, and this is ${formatByteCount(byteCount)}. Import it in smaller parts.`,
      {fileName: files.length === 1 ? files[0].name : undefined},
    );
  }

  task.startPhase('Reading', byteCount, 0.1);
  const nameDates = parseNameDates(files);
  const sources = [];
  let lineCount = 0;
  for (const [index, file] of files.entries()) {
    const lines = await runWithFileName(file.name, async () =>
      splitLines(await readText(file), MAX_TEXT_LINE_COUNT - lineCount),
    );
    lineCount += lines.length;
    sources.push({lines, fileName: file.name, nameDate: nameDates[index]});
    await task.advance(file.size);
  }

  task.startPhase('Reading', lineCount, 0.4);
  const documents = [];
  for (const {lines, fileName, nameDate} of sources) {
    if (lines.length > 0) {
      const document = await runWithFileName(fileName, () =>
        parseText(lines, {fileName, nameDate, includeTitles, task}),
      );
      documents.push({...document, fileName});
    }
  }
  return documents;
}
