import {memoize} from 'es-toolkit/function/memoize';
import {MONTH_NAMES} from '../../../common/time';
import {FileError} from '../backup/FileError';
import {parseDate} from './dates';
import {
  parseExportLine,
  parseJrnlLine,
  parseMarkdownLine,
} from './line_formats';

const MAX_TITLE_LINE_LENGTH = 80;
const MAX_DETECTION_LINE_COUNT = 2000;

const RESULTS_HEADER_PATTERN =
  /^(.+) \([\d,]+ entr(?:y|ies) from ([\d,]+) notes?\)$/;
// In an outline, a fence can follow a bullet or a time.
const OPENING_FENCE_PATTERN = /^(?:[^`]*(`{3,})[^`]*|[\s*+-]*(~{3,})[^~]*)$/;
// Lines near the top of jrnl's boxed, XML, JSON and YAML output.
const UNSUPPORTED_JRNL_PATTERN = /^(┎─|<\?xml |\s*"(tags|title)": |body: \|$)/;
const UNSUPPORTED_JRNL_LINE_COUNT = 6;

export const isTimed = token => token.timeMs !== undefined;

const isMarkdownFile = fileName => /\.(md|markdown)$/i.test(fileName);

function countFrontMatterLines(lines) {
  const hasFrontMatter =
    lines[0].text === '---' &&
    /^"?[\p{L}\p{N}_][^:]*:(\s|$)/u.test(lines[1]?.text);
  return hasFrontMatter
    ? lines.findIndex(({text}, index) => index > 0 && text === '---') + 1
    : 0;
}

/** Returns the set of `lines` that are inside a fenced code block. An unclosed fence has none. */
function findCodeLines(lines) {
  const codeLines = new Set();
  let fence, startIndex;
  lines.forEach(({text}, index) => {
    if (!fence) {
      const match = OPENING_FENCE_PATTERN.exec(text);
      fence = match?.[1] ?? match?.[2];
      startIndex = index + 1;
    } else if (text.endsWith(fence)) {
      lines.slice(startIndex, index + 1).forEach(line => codeLines.add(line));
      fence = null;
    }
  });
  return codeLines;
}

/** The first line with a time decides, so that later lines cannot be mistaken for another format. */
function detectFormat(lines, fileName, nameDate) {
  const isMarkdown = isMarkdownFile(fileName);
  // A daily note can quote a log line above its own first time.
  const allowsJrnl = !(
    isMarkdown &&
    nameDate &&
    lines.some(({text}) => isTimed(parseMarkdownLine(text)))
  );
  let hasDateLine = false;
  for (const {text} of lines.slice(0, MAX_DETECTION_LINE_COUNT)) {
    const exportToken = parseExportLine(text);
    const allowsBareDate = !isMarkdown && !hasDateLine;
    if (
      allowsJrnl &&
      isTimed(parseJrnlLine(text, {parseDate, allowsBareDate}))
    ) {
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

/** Parses a heading such as `### 2027-01-07 09:15 text`, which jrnl's Markdown format has. */
function parseDatedHeading({text, headingLevel}, nameDate) {
  const token = parseJrnlLine(text, {parseDate, allowsBareDate: true});
  if (!isTimed(token)) {
    return null;
  }
  if (!nameDate) {
    return {...token, headingLevel};
  }
  // In a daily note, a time on another day is a plan and not the time of writing.
  const days = Object.values(token.date.daysByOrder);
  return days.some(day => nameDate.days.includes(day))
    ? {...token, date: null}
    : null;
}

function createLineParser({format, allowsBareDate, codeLines, nameDate}) {
  if (format === 'export') {
    return ({text}) => parseExportLine(text);
  }
  if (format === 'jrnl') {
    const options = {parseDate: memoize(parseDate), allowsBareDate};
    // Where entries start without brackets, a date in brackets is quoted text.
    return ({text}) =>
      allowsBareDate && /^\s*\[/.test(text)
        ? {text}
        : parseJrnlLine(text, options);
  }
  return line => {
    if (codeLines.has(line)) {
      return {text: line.text, isCode: true};
    }
    const token = parseMarkdownLine(line.text);
    return (token.headingLevel && parseDatedHeading(token, nameDate)) || token;
  };
}

/** Named after its day, such a file would otherwise be read as a daily note without times. */
function checkJrnlFormat(tokens) {
  const isUnsupported =
    tokens
      .slice(0, UNSUPPORTED_JRNL_LINE_COUNT)
      .some(
        token => !token.isCode && UNSUPPORTED_JRNL_PATTERN.test(token.text),
      ) && !tokens.some(isTimed);
  if (isUnsupported) {
    throw new FileError(
      'Minuted cannot read this format. If it comes from jrnl, choose the journal file itself, or export it with “jrnl --format text”.',
    );
  }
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

const isPeriodHeading = ({headingLevel, text}) =>
  headingLevel && (/^(19|20)\d\d$/.test(text) || MONTH_NAMES.includes(text));

/** Sets `isTitle` on the lines above the content, on note labels and on year and month headings. */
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
        ? token.headingLevel ||
          token.date ||
          token.text === '' ||
          isShortFirstLine
        : !token.date;
    if (isTimed(token) || !isAboveContent) {
      break;
    }
    token.isTitle = token.text !== '';
  }
  tokens
    .filter(token => token.isNoteLabel || isPeriodHeading(token))
    .forEach(token => (token.isTitle = true));
}

/** Parses the first line of an export of results into `{title, hasSeveralNotes}`, or null. */
function parseResultsHeader(line) {
  const match = RESULTS_HEADER_PATTERN.exec(line.text);
  return match && {title: match[1], hasSeveralNotes: match[2] !== '1'};
}

/**
 * Resolves to the `format` of a file (`export`, `jrnl` or `markdown`), its `resultsHeader`, and one
 * token for each of its non-blank `lines`, which are `{text, lineNumber}`. A token refers to its
 * `line`.
 */
export async function tokenizeText(lines, {fileName, nameDate, task}) {
  const frontMatterLength = countFrontMatterLines(lines);
  const bodyLines = lines.slice(frontMatterLength);
  const codeLines = findCodeLines(bodyLines);
  const resultsHeader = parseResultsHeader(lines[0]);
  const {format, allowsBareDate} = resultsHeader
    ? {format: 'export'}
    : detectFormat(
        bodyLines.filter(line => !codeLines.has(line)),
        fileName,
        nameDate,
      );
  const parseLine = createLineParser({
    format,
    allowsBareDate,
    codeLines,
    nameDate,
  });
  const tokens = [];
  await task.forEach(bodyLines, line =>
    tokens.push(Object.assign(parseLine(line), {line})),
  );
  checkJrnlFormat(tokens);
  markTitleTokens(tokens, format);
  if (format === 'export') {
    checkExportHasClockTimes(tokens);
  }
  const frontMatterTokens = lines
    .slice(0, frontMatterLength)
    .map(line => ({line, text: line.text.replace(/^---$/, ''), isTitle: true}));
  return {format, resultsHeader, tokens: frontMatterTokens.concat(tokens)};
}
