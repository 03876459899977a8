import {StyleSheet, Text} from 'react-native';
import {ChipBackgrounds} from './chip_backgrounds';
import {findStyledRanges} from './text_segments';
import {renderSpans, useTextStyles} from './text_spans';

const ACTIVE_DATA_SET = {activeEntry: ''};

/** The browser form of `EntryText`. The `textContent` of its element equals `text`. */
export function EntryText({
  text,
  highlightRanges,
  isActive,
  onPressTag,
  style,
  ...textProps
}) {
  const textStyles = useTextStyles();
  const ranges = findStyledRanges(text, isActive);
  return (
    <Text
      testID="entry-text"
      dataSet={isActive ? ACTIVE_DATA_SET : undefined}
      style={[
        textStyles.text,
        styles.stackingContext,
        style,
        isActive && textStyles.activeText,
      ]}
      {...textProps}>
      {ranges.some(range => range.tag) && <ChipBackgrounds />}
      {renderSpans(
        {text, highlightRanges, isActive, onPressTag},
        ranges,
        textStyles,
      )}
    </Text>
  );
}

const styles = StyleSheet.create({stackingContext: {zIndex: 0}});
