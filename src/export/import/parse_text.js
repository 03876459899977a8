import {intersection} from 'es-toolkit/array/intersection';
import {splitAtEntryLimit} from '../../../common/text';
import {FileError} from '../backup/FileError';
import {
  findDate,
  getPossibleDays,
  inferFieldOrders,
  requireOneDay,
} from './dates';
import {isTimed, tokenizeText} from './tokenize_text';

/** Returns the date in the `date:` property of the front matter. */
function findPropertyDate(tokens) {
  const token = tokens.find(
    ({isTitle, text}) => isTitle && /^date:/i.test(text),
  );
  const date = token && findDate(token.text);
  return date && {date, lineNumber: token.line.lineNumber};
}

/**
 * Sets `date` on headings that hold more than a date, such as `## 2027-01-08 Standup`: on those
 * above the content, and on later ones at a level where headings are dates.
 */
function assignHeadingDates(tokens, propertyDate) {
  const datedLevels = new Set();
  for (const token of tokens.filter(({headingLevel}) => headingLevel)) {
    const {headingLevel, isTitle, text} = token;
    const canStartDay =
      datedLevels.has(headingLevel) ||
      (isTitle && (headingLevel > 1 || !propertyDate));
    const date = canStartDay && !token.date && findDate(text);
    if (date) {
      Object.assign(token, {date, hasTextAfterDate: true, isTitle: true});
    }
    if (token.date) {
      datedLevels.add(headingLevel);
    }
  }
}

/**
 * Splits `tokens` into `{days, dateText, lineNumber, tokens}` at each date, where `days` are the
 * possible meanings of `dateText`. Tokens above the first date join the first section.
 */
function splitAtDates(tokens, propertyDate) {
  assignHeadingDates(tokens, propertyDate);
  const orders = inferFieldOrders(
    tokens.map(token => token.date).filter(Boolean),
  );
  const sections = [];
  let lastDate;
  function startSection({date, lineNumber}) {
    lastDate = date;
    sections.push({
      days: getPossibleDays(date, orders),
      dateText: date.text,
      lineNumber,
      tokens: [],
    });
  }
  if (propertyDate) {
    startSection(propertyDate);
  }
  const leadingTokens = [];
  for (const token of tokens) {
    const {date, line} = token;
    if (date && (date !== lastDate || !isTimed(token))) {
      startSection({date, lineNumber: line.lineNumber});
    }
    if (sections.length === 0 && isTimed(token)) {
      throw new FileError(
        'This line has a time but no date. Name the file after its day, like 2027-01-07.md, or put the date on a line above.',
        line,
      );
    }
    if (!date || isTimed(token) || token.hasTextAfterDate) {
      (sections.at(-1)?.tokens ?? leadingTokens).push(token);
    }
  }
  if (sections.length === 0) {
    throw new FileError(
      'No dates or times were found. Minuted imports its own backups and text exports, jrnl journals without encryption, and Markdown notes named like 2027-01-07.md.',
    );
  }
  sections[0].tokens = leadingTokens.concat(sections[0].tokens);
  return sections;
}

/** Builds the one section of a daily note that is named after its day. */
function buildNamedSection(tokens, nameDate) {
  const section = {...nameDate, tokens: []};
  let otherDateToken;
  for (const token of tokens) {
    if (isTimed(token) && otherDateToken) {
      throw new FileError(
        `The date is ambiguous: this line says “${otherDateToken.date.text}”, but the file name says “${nameDate.dateText}”. Change one of them and try again.`,
        otherDateToken.line,
      );
    }
    if (
      token.date &&
      (token.headingLevel || token.isTitle) &&
      section.days.length > 0
    ) {
      const days = intersection(
        section.days,
        getPossibleDays(token.date, inferFieldOrders([token.date])),
      );
      otherDateToken = days.length > 0 ? null : token;
      if (days.length > 0) {
        section.days = days;
        continue;
      }
    }
    section.tokens.push(token);
  }
  return section;
}

function checkToken(token) {
  if (token.invalidTime) {
    throw new FileError(
      `“${token.invalidTime}” is not a real time. Correct it and try again.`,
      token.line,
    );
  }
  if (token.hasUnreadableDate) {
    throw new FileError(
      'The date on this line cannot be read. Write it like 2027-01-07 and try again.',
      token.line,
    );
  }
}

function appendSection(
  result,
  {days, dateText, lineNumber, tokens},
  includeTitles,
) {
  const midnightMs = Date.parse(requireOneDay(days, dateText, lineNumber));
  let timeToken = tokens.find(isTimed);
  tokens.forEach((token, index) => {
    timeToken = isTimed(token) ? token : timeToken;
    const nextToken = tokens[index + 1];
    if (token.text.trim() === '') {
      // A time on its own line belongs to the text below it.
      const isTimeHeading =
        isTimed(token) &&
        nextToken?.text &&
        !isTimed(nextToken) &&
        !nextToken.isTitle;
      if (!isTimeHeading) {
        result.emptyLines.push(token.line);
      }
      return;
    }
    if (token.isTitle) {
      result.titleLines.push(token.line);
    } else if (!timeToken) {
      result.midnightLineCount++;
    } else if (!isTimed(token)) {
      result.untimedLineCount++;
    }
    for (const text of token.isTitle && !includeTitles
      ? []
      : splitAtEntryLimit(token.text)) {
      result.entries.push({
        text,
        wallClockMs: midnightMs + (timeToken?.timeMs ?? 0),
        tzOffsetMin: timeToken?.tzOffsetMin,
        hasTime: Boolean(timeToken),
        // The body of a jrnl entry belongs to its time; a Markdown line is only near one.
        hasStableTime: isTimed(token) || result.format === 'jrnl',
      });
    }
  });
}

/**
 * Parses the non-blank `lines` of a text file into `entries` of `{text, wallClockMs, tzOffsetMin,
 * hasTime, hasStableTime}`. Every line becomes an entry, gives entries their date or time, or is
 * listed in `titleLines` or `emptyLines`. `nameDate` is `{days, dateText}` if `fileName` contains
 * a date.
 */
export async function parseText(
  lines,
  {fileName, nameDate, includeTitles, task},
) {
  const {format, resultsHeader, tokens} = await tokenizeText(lines, {
    fileName,
    nameDate,
    task,
  });
  tokens.forEach(checkToken);
  const isMarkdown = format === 'markdown';
  const sections =
    isMarkdown && nameDate
      ? [buildNamedSection(tokens, nameDate)]
      : splitAtDates(tokens, isMarkdown && findPropertyDate(tokens));
  const result = {
    format,
    resultsHeader,
    entries: [],
    titleLines: [],
    emptyLines: [],
    untimedLineCount: 0,
    midnightLineCount: 0,
  };
  for (const section of sections) {
    appendSection(result, section, includeTitles);
    await task.advance();
  }
  return result;
}
