import {useState} from 'react';
import {Text, View} from 'react-native';
import {
  ChipBackgrounds,
  joinLines,
  markReorderedRanges,
} from './chip_backgrounds';
import {getDirectionStyle} from './text_direction';
import {findStyledRanges} from './text_segments';
import {renderSpans, useTextStyles} from './text_spans';

/**
 * The text of an entry, with tag chips, links and the sorted `highlightRanges`. Tags and links
 * respond to presses only if `onPressTag` is given. With `isActive` the glyphs are transparent,
 * because the text input draws them.
 */
export function EntryText({
  text,
  highlightRanges,
  isActive,
  onPressTag,
  onTextLayout,
  style,
  ...textProps
}) {
  const styles = useTextStyles();
  const [lines, setLines] = useState(null);
  const {allowFontScaling, numberOfLines, onLongPress} = textProps;
  const ranges = markReorderedRanges(text, findStyledRanges(text, isActive));
  // `lines` lag one layout behind `text`. That suits typing, but not a recycled row.
  const hasChips =
    lines !== null &&
    ranges.some(range => range.tag) &&
    (isActive || text.startsWith(joinLines(lines)));

  const storeLines = event => {
    onTextLayout?.(event);
    // A line with an ellipsis also reports the text that is cut off.
    const measuredLines = event.nativeEvent.lines.filter(
      (_, index) => index + 1 !== numberOfLines,
    );
    setLines(joinLines(measuredLines).includes('#') ? measuredLines : null);
  };

  return (
    <View>
      {hasChips && (
        <ChipBackgrounds
          lines={lines}
          textStyle={[styles.text, style]}
          allowFontScaling={allowFontScaling}
        />
      )}
      <Text
        testID="entry-text"
        // The strategy of Android's text input; `Text` defaults to `highQuality`.
        textBreakStrategy="simple"
        suppressHighlighting
        onTextLayout={storeLines}
        style={[
          styles.text,
          getDirectionStyle(text),
          style,
          isActive && styles.activeText,
        ]}
        {...textProps}>
        {renderSpans(
          {text, highlightRanges, isActive, onPressTag, onLongPress},
          ranges,
          styles,
        ) || ' '}
      </Text>
    </View>
  );
}
