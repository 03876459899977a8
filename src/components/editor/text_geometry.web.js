// A textarea exposes no caret coordinates, and the entry that an arrow key leads to may not be
// rendered. So text is measured in a hidden element that copies the font and width of `element`.
// Points are relative to the top left corner of the text.
import {minBy} from 'es-toolkit/array/minBy';
import {graphemeSegments} from 'unicode-segmenter/grapheme';
import {findPartitionIndex} from '../../utils/binary_search';

const COPIED_PROPERTIES = ['fontFamily', 'fontSize', 'lineHeight', 'width'];

function withMirror(element, text, measure) {
  const mirror = document.createElement('div');
  const style = getComputedStyle(element);
  COPIED_PROPERTIES.forEach(name => (mirror.style[name] = style[name]));
  Object.assign(mirror.style, {
    position: 'fixed',
    top: 0,
    left: 0,
    visibility: 'hidden',
    whiteSpace: 'pre-wrap',
    overflowWrap: 'break-word',
  });
  mirror.dir = 'auto';
  mirror.textContent = text || ' ';
  const lineHeight = parseFloat(style.lineHeight);
  document.body.append(mirror);

  const range = new Range();
  // An offset at which the text wraps has two boxes; the upstream one ends the upper line.
  const locateOffset = (offset, isUpstream) => {
    range.setStart(mirror.firstChild, offset);
    range.collapse(true);
    const box = [...range.getClientRects()].at(isUpstream ? 0 : -1);
    const lineIndex = box
      ? Math.floor((box.top + box.bottom) / 2 / lineHeight)
      : 0;
    return {x: box?.left ?? 0, y: lineIndex * lineHeight};
  };
  try {
    return measure({locateOffset, lineHeight, height: mirror.offsetHeight});
  } finally {
    mirror.remove();
  }
}

/** Returns the caret's `x`, the top `y` of its line, the `lineHeight` and the text's `height`. */
export function measureCaret(element, text, offset, isUpstream = false) {
  return withMirror(element, text, ({locateOffset, lineHeight, height}) => ({
    ...locateOffset(offset, isUpstream),
    lineHeight,
    height,
  }));
}

/** Returns the grapheme boundary of `text` that is nearest to `{x, y}`. */
export function findOffsetAtPoint(element, text, {x, y}) {
  const offsets = Array.from(graphemeSegments(text), ({index}) => index);
  offsets.push(text.length);
  return withMirror(element, text, ({locateOffset, lineHeight, height}) => {
    const countOffsetsAbove = top =>
      findPartitionIndex(
        offsets.length,
        index => locateOffset(offsets[index]).y < top,
      );
    const lineIndex = Math.floor(
      Math.max(0, Math.min(y, height - lineHeight / 2)) / lineHeight,
    );
    const lineOffsets = offsets.slice(
      countOffsetsAbove(lineIndex * lineHeight),
      countOffsetsAbove((lineIndex + 1) * lineHeight),
    );
    return (
      minBy(lineOffsets, offset => Math.abs(locateOffset(offset).x - x)) ??
      text.length
    );
  });
}

/** Returns the top of the line at `offset` in the rendered `element`, without a hidden copy. */
export function measureLineTop(element, offset) {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  let nodeOffset = offset;
  while (walker.nextNode()) {
    if (nodeOffset <= walker.currentNode.length) {
      const range = new Range();
      range.setStart(walker.currentNode, nodeOffset);
      const box = [...range.getClientRects()].at(-1);
      return box ? box.top - element.getBoundingClientRect().top : 0;
    }
    nodeOffset -= walker.currentNode.length;
  }
  return 0;
}
