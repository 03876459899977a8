import {isEqual} from 'es-toolkit/predicate/isEqual';
import {useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {findTagRanges} from '../../../common/tags';
import {useTheme} from '../theme/theme';
import {formatChipPath, getChipRect} from './chip_shape';
import {
  hasRightToLeftText,
  isInsideReversedRun,
  isRightToLeft,
} from './text_direction';
import {splitByRanges} from './text_segments';

export const joinLines = lines => lines.map(line => line.text).join('');

/** Sets `hasSpanBackground` on the `ranges` whose position does not follow from text widths. */
export function markReorderedRanges(text, ranges) {
  if (ranges.length === 0 || !hasRightToLeftText(text)) {
    return ranges;
  }
  return ranges.map(range => ({
    ...range,
    hasSpanBackground:
      isInsideReversedRun(text, range.start) ||
      isInsideReversedRun(text, range.end),
  }));
}

/** Returns each part of a tag on one of `lines`, with the line's text through that part. */
function findChipFragments(text, lines) {
  const ranges = markReorderedRanges(text, findTagRanges(text)).filter(
    range => !range.hasSpanBackground,
  );
  let lineEnd = 0;
  return lines.flatMap(line => {
    const lineStart = lineEnd;
    lineEnd += line.text.length;
    return splitByRanges(lineStart, lineEnd, ranges)
      .filter(part => part.range)
      .map(({start, end}) => ({
        line,
        chipText: text.slice(start, end),
        linePrefix: text.slice(lineStart, end),
      }));
  });
}

/** Returns the rectangle of each of `fragments`, or null if `widths` lacks one of their strings. */
function computeChipRects(fragments, widths) {
  const rects = fragments.map(({line, chipText, linePrefix}) =>
    getChipRect({
      x: widths.get(linePrefix) - widths.get(chipText),
      width: widths.get(chipText),
      centerY: line.y + line.height / 2,
      lineHeight: line.height,
    }),
  );
  return rects.some(rect => Number.isNaN(rect.x)) ? null : rects;
}

/**
 * Draws the chips behind a `Text` whose `onTextLayout` reported `lines`. A nested `Text` has no
 * frame and no corner radius, and an inline `View` would change the line breaks. So a hidden `Text`
 * with one string per line measures each chip and its distance from the start of its line.
 */
export function ChipBackgrounds({lines, textStyle, allowFontScaling}) {
  const theme = useTheme();
  const [widths, setWidths] = useState(() => new Map());
  const [rects, setRects] = useState([]);
  const text = joinLines(lines);
  const fragments = findChipFragments(text, lines);
  const startEdge = isRightToLeft(text) ? 'right' : 'left';

  // The previous rectangles stay until new strings are measured, so typing does not flicker.
  const measuredRects = computeChipRects(fragments, widths);
  if (measuredRects && !isEqual(measuredRects, rects)) {
    setRects(measuredRects);
  }

  const storeWidths = ({nativeEvent}) =>
    setWidths(
      new Map(nativeEvent.lines.map(line => [line.text.trimEnd(), line.width])),
    );

  return (
    <View aria-hidden style={styles.layer}>
      {rects.map((rect, index) => (
        <Svg
          key={index}
          testID="chip-background"
          width={Math.ceil(rect.width)}
          height={Math.ceil(rect.height)}
          style={[styles.chip, {top: rect.y, [startEdge]: rect.x}]}>
          <Path
            d={formatChipPath({...rect, x: 0, y: 0})}
            fill={theme.chipBackground}
          />
        </Svg>
      ))}
      <Text
        testID="chip-measurement"
        allowFontScaling={allowFontScaling}
        onTextLayout={storeWidths}
        style={[textStyle, styles.measurement]}>
        {fragments
          .flatMap(({linePrefix, chipText}) => [linePrefix, chipText])
          .join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, direction: 'ltr', pointerEvents: 'none'},
  chip: {position: 'absolute'},
  // Wider than the entry, so that no measured string wraps.
  measurement: {position: 'absolute', width: '125%', opacity: 0},
});
