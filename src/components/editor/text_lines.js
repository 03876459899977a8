// `lines` are those of a phone's `onTextLayout` event: `{text, x, y, width, height}` each.
import {sumBy} from 'es-toolkit';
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

export function findLineTop(lines, offset) {
  let lineEnd = 0;
  const line = lines.find(({text}) => (lineEnd += text.length) > offset);
  return (line ?? lines.at(-1))?.y ?? 0;
}
