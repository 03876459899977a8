// `lines` are those of a phone's `onTextLayout` event: `{text, x, y, width, height}` each.
import {sumBy} from 'es-toolkit/math/sumBy';
import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {isRightToLeft} from '../entry/text_direction';

// Approximate advance widths in em, by class of character.
const GLYPH_WIDTHS = [
  [/^[ijlI.,:;'’|! ]/, 0.27],
  [/^[frt()[\]\-/]/, 0.37],
  [/^[mwMW@%]/, 0.87],
  [/^\p{Lu}/u, 0.68],
  [/^[\u2600-\u27bf\u2e80-\udbff\uf900-\ufaff\uff00-\uff60]/, 1],
];
const DEFAULT_GLYPH_WIDTH = 0.58;
const DEFAULT_FONT_SIZE = 17;

const linesRefsByRow = new WeakMap();

const estimateWidth = grapheme =>
  GLYPH_WIDTHS.find(([pattern]) => pattern.test(grapheme))?.[1] ??
  DEFAULT_GLYPH_WIDTH;

/** Estimates the text offset at `{x, y}`; phones report no positions of single characters. */
export function estimateOffsetAtPoint(lines, {x, y}, {isMonospace} = {}) {
  const lineIndex = Math.max(
    0,
    lines.findLastIndex(line => line.y <= y),
  );
  const line = lines[lineIndex];
  const getWidth = isMonospace ? () => 1 : estimateWidth;
  // A caret after the space at which a line wraps would be drawn on the next line.
  const isWrapped = lineIndex < lines.length - 1;
  const graphemes = [
    ...splitGraphemes(isWrapped ? line.text.trimEnd() : line.text),
  ];
  const distance = isRightToLeft(lines[0].text)
    ? line.x + line.width - x
    : x - line.x;
  let remainingWidth = (distance / line.width) * sumBy(graphemes, getWidth);
  let offset = sumBy(lines.slice(0, lineIndex), ({text}) => text.length);
  for (const grapheme of graphemes) {
    if (remainingWidth < getWidth(grapheme) / 2) {
      break;
    }
    remainingWidth -= getWidth(grapheme);
    offset += grapheme.length;
  }
  return offset;
}

/** Estimates the caret's `x`, the top `y` of its line, the `lineHeight` and the text's `height`. */
export function estimateCaretPosition(lines, offset, {isMonospace} = {}) {
  let lineIndex = 0;
  let column = offset;
  while (
    lineIndex < lines.length - 1 &&
    column >= lines[lineIndex].text.length
  ) {
    column -= lines[lineIndex++].text.length;
  }
  const {text, x, y, width, height} = lines[lineIndex];
  const sumWidths = part =>
    sumBy([...splitGraphemes(part)], isMonospace ? () => 1 : estimateWidth);
  const visibleText = lineIndex < lines.length - 1 ? text.trimEnd() : text;
  const distance =
    (width * sumWidths(text.slice(0, column))) / (sumWidths(visibleText) || 1);
  return {
    x: x + (isRightToLeft(lines[0].text) ? width - distance : distance),
    y,
    lineHeight: height,
    height: lines.at(-1).y + lines.at(-1).height,
  };
}

export function registerRowLines(row, linesRef) {
  linesRefsByRow.set(row, linesRef);
}

/** Returns the line boxes of `row`, or one estimated line if its text has not been laid out. */
export function getRowLines(row) {
  const {text} = row.entry;
  const lines = linesRefsByRow.get(row)?.current ?? [];
  const width = text.length * DEFAULT_GLYPH_WIDTH * DEFAULT_FONT_SIZE;
  return lines.length > 0 && lines.map(line => line.text).join('') === text
    ? lines
    : [{text, x: 0, y: 0, width, height: DEFAULT_FONT_SIZE}];
}

export function findLineTop(lines, offset) {
  let lineEnd = 0;
  const line = lines.find(({text}) => (lineEnd += text.length) > offset);
  return (line ?? lines.at(-1))?.y ?? 0;
}
