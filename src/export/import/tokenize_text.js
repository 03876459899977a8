import {memoize} from 'es-toolkit/function/memoize';
import {FileError} from '../backup/FileError';
import {parseDate} from './dates';
import {
  parseExportLine,
  parseJrnlLine,
  parseMarkdownLine,
} from './line_formats';

const MAX_TITLE_LINE_LENGTH = 80;
const MAX_DETECTION_LINE_COUNT = 2000;

export const isTimed = token => token.timeMs !== undefined;

const isMarkdownFile = fileName => /\.(md|markdown)$/i.test(fileName);

function countFrontMatterLines(lines) {
  const hasFrontMatter =
    lines[0].text === '---' && /^\w[\w -]*:(\s|$)/.test(lines[1]?.text);
  return hasFrontMatter
    ? lines.findIndex(({text}, index) => index > 0 && text === '---') + 1
    : 0;
}

/** The first line with a time decides, so that later lines cannot be mistaken for another format. */
function detectFormat(lines, fileName) {
  const isMarkdown = isMarkdownFile(fileName);
  let hasDateLine = false;
  for (const {text} of lines.slice(0, MAX_DETECTION_LINE_COUNT)) {
    const exportToken = parseExportLine(text);
    const allowsBareDate = !isMarkdown && !hasDateLine;
    if (isTimed(parseJrnlLine(text, {parseDate, allowsBareDate}))) {
      return {
        format: 'jrnl',
        allowsBareDate: !text.trimStart().startsWith('['),
      };
    }
    if (hasDateLine && (isTimed(exportToken) || exportToken.hasElapsedTime)) {
      return {
        format:
          isMarkdown && !exportToken.hasExportSeparator ? 'markdown' : 'export',
      };
    }
    if (isTimed(parseMarkdownLine(text))) {
      return {format: 'markdown'};
    }
    hasDateLine ||= Boolean(exportToken.date);
  }
  return {format: hasDateLine && !isMarkdown ? 'export' : 'markdown'};
}

function createLineParser({format, allowsBareDate}) {
  if (format === 'export') {
    return parseExportLine;
  }
  if (format === 'jrnl') {
    const options = {parseDate: memoize(parseDate), allowsBareDate};
    return line => parseJrnlLine(line, options);
  }
  let isInCodeBlock = false;
  return line => {
    if (/^\s*(```[^`]*|~~~[^~]*)$/.test(line)) {
      isInCodeBlock = !isInCodeBlock;
    }
    return isInCodeBlock ? {text: line} : parseMarkdownLine(line);
  };
}

/** An export without clock times can still have an entry whose own text starts with a time. */
function checkExportHasClockTimes(tokens) {
  const entryTokens = tokens.filter(token => !token.date && !token.isTitle);
  if (
    entryTokens.every(isTimed) ||
    entryTokens.some(token => token.hasExportSeparator)
  ) {
    return;
  }
  throw new FileError(
    entryTokens.some(token => token.hasElapsedTime)
      ? 'This export has elapsed times instead of clock times, so the original times are not in it. Export the note again with clock time.'
      : 'This export has no timestamps, so the original times are not in it. Export the note again with “Include timestamps” on, or paste the text into a note.',
  );
}

/** Sets `isTitle` on the lines above the content, and on the note labels of an export. */
function markTitleTokens(tokens, format) {
  const hasTimes = tokens.some(isTimed);
  for (const [index, token] of tokens.entries()) {
    const isShortFirstLine =
      index === 0 &&
      hasTimes &&
      !token.isListItem &&
      token.text.length <= MAX_TITLE_LINE_LENGTH;
    const isAboveContent =
      format === 'markdown'
        ? token.isHeading || token.date || token.text === '' || isShortFirstLine
        : !token.date;
    if (isTimed(token) || !isAboveContent) {
      break;
    }
    token.isTitle = token.text !== '';
  }
  tokens
    .filter(token => token.isNoteLabel)
    .forEach(token => (token.isTitle = true));
}

/**
 * Resolves to the `format` of a file (`export`, `jrnl` or `markdown`) and one token for each of
 * its non-blank `lines`, which are `{text, lineNumber}`. A token refers to its `line`.
 */
export async function tokenizeText(lines, fileName, task) {
  const frontMatterLength = countFrontMatterLines(lines);
  const bodyLines = lines.slice(frontMatterLength);
  const {format, allowsBareDate} = detectFormat(bodyLines, fileName);
  const parseLine = createLineParser({format, allowsBareDate});
  const tokens = [];
  await task.forEach(bodyLines, line =>
    tokens.push(Object.assign(parseLine(line.text), {line})),
  );
  markTitleTokens(tokens, format);
  if (format === 'export') {
    checkExportHasClockTimes(tokens);
  }
  const frontMatterTokens = lines
    .slice(0, frontMatterLength)
    .map(line => ({line, text: line.text.replace(/^---$/, ''), isTitle: true}));
  return {format, tokens: frontMatterTokens.concat(tokens)};
}
